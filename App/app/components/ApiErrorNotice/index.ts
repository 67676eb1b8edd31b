export * from './ApiErrorNotice';
