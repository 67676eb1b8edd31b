export * from './BleCentral';
export { createTagClient } from './createTagClient';
export * from './protocol';
export { SIGHTING_STALE_AFTER_MS } from './scanner/SightingStore';
export { TagError, type TagErrorCode } from './TagError';
export type * from './types';
