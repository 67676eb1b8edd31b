import type { TagErrorCode } from '@haulfinch/tag-client';

export type OperationFailure =
  | TagErrorCode
  | 'saveFailed'
  /** The app went to the background. */
  | 'interrupted';

export type OperationResult<Value> =
  | { value: Value; failure?: undefined }
  | { value?: undefined; failure: OperationFailure };

export interface OperationRequest {
  deviceId: string;
  /** Started without a tap. A user's request aborts it. */
  isAutomatic?: boolean;
}

export interface RunningOperation extends OperationRequest {
  controller: AbortController;
  /** Resolves when the operation has ended and left the store. */
  completion: Promise<unknown>;
}
