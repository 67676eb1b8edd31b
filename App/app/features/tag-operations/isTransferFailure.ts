import type { OperationFailure } from './types';

/** The link was lost or carried invalid data, as a weak signal causes. */
export function isTransferFailure(failure: OperationFailure | null): boolean {
  return failure === 'tagLost' || failure === 'invalidData';
}
