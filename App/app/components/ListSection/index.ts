export * from './ListSection';
