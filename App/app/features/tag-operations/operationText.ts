import type { OperationProgress } from '@haulfinch/tag-client';

import { SAVE_FAILED_MESSAGE } from '@app/api/describeApiError';
import { formatCount } from '@app/utils/formatCount';

import type { OperationFailure } from './types';

export const FAILURE_MESSAGES: Record<OperationFailure, string> = {
  tagLost: 'Tag lost, move closer',
  cancelled: 'Cancelled',
  bluetoothOff: 'Bluetooth is off. Turn it on and try again.',
  bluetoothDenied: 'Allow Haulfinch to use Bluetooth and try again.',
  invalidData: 'The tag sent damaged data. Move closer and try again.',
  configurationMismatch: "The tag didn't accept the new settings. Try again.",
  calibrationUnsupported: "This tag's firmware doesn't support calibration.",
  movementDetected: 'movement detected, retry',
  tooFewSamples: 'Too few measurements arrived. Move closer and retry.',
  implausibleSample:
    "The tag's motion sensor gives impossible values. Use another tag.",
  interrupted: 'Stopped because you left the app.',
  saveFailed: SAVE_FAILED_MESSAGE,
};

export function describeProgress(progress: OperationProgress): string {
  switch (progress.step) {
    case 'waiting':
      return 'Waiting for another tag to finish…';
    case 'connecting':
      return 'Connecting…';
    case 'reading':
      return `Reading… ${formatCount(progress.receivedCount, 'reading')}`;
    case 'sampling':
      return 'Measuring…';
    case 'writing':
      return 'Writing to the tag…';
    case 'confirming':
      return 'Confirming…';
  }
}
