import {
  type OperationOptions,
  type OperationProgress,
  TagError,
  type TagErrorCode,
} from '@haulfinch/tag-client';

import type { AppThunk } from '@app/redux/types';

import { operationEnded, operationProgressed } from './slice';

export type OperationFailure = TagErrorCode | 'saveFailed';

export type OperationResult<Value> =
  | { value: Value; failure?: undefined }
  | { value?: undefined; failure: OperationFailure };

/**
 * Runs a Bluetooth operation with its progress in the store, so that it goes on
 * without a screen and any screen can cancel it. Never rejects.
 */
export function runTagOperation<Value>(
  deviceId: string,
  operation: (options: OperationOptions) => Promise<Value>,
): AppThunk<Promise<OperationResult<Value>>> {
  return async (dispatch, _getState, { logger, operationControllers }) => {
    const controller = new AbortController();
    operationControllers.set(deviceId, controller);
    function onProgress(progress: OperationProgress) {
      dispatch(operationProgressed({ deviceId, progress }));
    }

    onProgress({ step: 'connecting' });
    try {
      return {
        value: await operation({ signal: controller.signal, onProgress }),
      };
    } catch (error) {
      logger.warn(`Operation on tag ${deviceId} failed: ${String(error)}`);
      return { failure: error instanceof TagError ? error.code : 'saveFailed' };
    } finally {
      operationControllers.delete(deviceId);
      dispatch(operationEnded({ deviceId }));
    }
  };
}

export function cancelTagOperation(deviceId: string): AppThunk {
  return (_dispatch, _getState, { operationControllers }) => {
    operationControllers.get(deviceId)?.abort();
  };
}
