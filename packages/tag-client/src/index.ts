export * from './BleCentral';
export { createTagClient } from './createTagClient';
export type { Logger, TagClientOptions } from './dependencies';
export { parseAdvertisement } from './payloads/parseAdvertisement';
export * from './protocol';
export { SIGHTING_STALE_AFTER_MS } from './scanner/SightingStore';
export { TagError, type TagErrorCode } from './TagError';
export type * from './types';
