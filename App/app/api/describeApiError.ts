import type { SerializedError } from '@reduxjs/toolkit';

import type { ApiError } from './createApiClient';

export type QueryError = ApiError | SerializedError;

export const SAVE_FAILED_MESSAGE =
  "Couldn't save on this phone. Free up some space and try again.";

export function describeApiError(error: QueryError): string {
  // Requests never throw; the phone's storage and keystore do.
  if (!('kind' in error)) return SAVE_FAILED_MESSAGE;
  if (error.kind === 'rejected') return error.message;
  return "You're offline, or the server can't be reached.";
}
