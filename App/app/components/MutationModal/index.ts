export * from './MutationModal';
