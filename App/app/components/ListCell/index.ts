export * from './ListCell';
