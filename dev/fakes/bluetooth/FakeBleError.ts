import { BLE_ERROR_CODES } from '@haulfinch/tag-client';

export type BleErrorName = keyof typeof BLE_ERROR_CODES;

export class FakeBleError extends Error {
  override readonly name = 'BleError';
  readonly errorCode: number;

  constructor(
    errorName: BleErrorName,
    readonly androidErrorCode: number | null = null,
  ) {
    super(errorName);
    this.errorCode = BLE_ERROR_CODES[errorName];
  }
}
