export * from './EqualColumns';
