export * from './FormTextField';
