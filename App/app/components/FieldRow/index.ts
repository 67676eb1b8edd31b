export * from './FieldRow';
