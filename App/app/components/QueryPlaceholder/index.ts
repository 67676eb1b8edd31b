export * from './QueryPlaceholder';
