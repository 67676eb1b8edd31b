import type { SerializedError } from '@reduxjs/toolkit';

import type { ApiError } from './createApiClient';

export type QueryError = ApiError | SerializedError;

export function describeApiError(error: QueryError): string {
  if (!('kind' in error)) return 'Something went wrong. Try again.';
  if (error.kind === 'rejected') return error.message;
  return "You're offline, or the server can't be reached.";
}
