export * from './DestructiveRow';
