import type { CalibrationFailure } from '@haulfinch/data';

import { BLE_ERROR_CODES } from './BleCentral';

export type TagErrorCode =
  | 'tagLost'
  | 'cancelled'
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'invalidData'
  | 'configurationMismatch'
  | 'calibrationUnsupported'
  | CalibrationFailure;

/** `message` is for the log. The app chooses the user's text by `code`. */
export class TagError extends Error {
  override readonly name = 'TagError';
  readonly code: TagErrorCode;

  constructor(code: TagErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function isTagLost(error: unknown): boolean {
  return error instanceof TagError && error.code === 'tagLost';
}

/**
 * ble-plx's "operation cancelled" maps to `tagLost`, because Android reports a
 * connect timeout with it. Only an `AbortSignal` results in `cancelled`.
 */
export function mapBleError(error: unknown): TagError {
  if (error instanceof TagError) return error;
  const errorCode =
    error instanceof Error && 'errorCode' in error ? error.errorCode : null;
  const message = `${String(error)} (errorCode ${String(errorCode)})`;
  switch (errorCode) {
    case BLE_ERROR_CODES.bluetoothUnauthorized:
      return new TagError('bluetoothDenied', message);
    case BLE_ERROR_CODES.bluetoothUnsupported:
    case BLE_ERROR_CODES.bluetoothPoweredOff:
      return new TagError('bluetoothOff', message);
    default:
      return new TagError('tagLost', message);
  }
}
