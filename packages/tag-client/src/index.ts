export * from './BleCentral';
export * from './protocol';
export type * from './types';
