import {
  type OperationOptions,
  type OperationProgress,
  TagError,
} from '@haulfinch/tag-client';

import { selectIsForeground } from '@app/redux/deviceSlice';
import type { AppThunk, RootState } from '@app/redux/types';

import { operationEnded, operationProgressed } from './slice';
import type {
  OperationFailure,
  OperationRequest,
  OperationResult,
} from './types';

type Operation<Value> = (options: OperationOptions) => Promise<Value>;

/**
 * Runs a Bluetooth operation with its progress in the store, so that it goes on
 * without a screen and any screen can cancel it. Never rejects.
 */
export function runTagOperation<Value>(
  request: OperationRequest,
  operation: Operation<Value>,
): AppThunk<Promise<OperationResult<Value>>> {
  return async (dispatch, _getState, { runningOperations }) => {
    const { deviceId } = request;
    for (const { isAutomatic, controller } of runningOperations.values()) {
      if (isAutomatic && !request.isAutomatic) controller.abort();
    }
    while (runningOperations.has(deviceId)) {
      await runningOperations.get(deviceId)?.completion;
    }

    const controller = new AbortController();
    const completion = dispatch(
      executeOperation(deviceId, operation, controller.signal),
    ).then(result => {
      runningOperations.delete(deviceId);
      dispatch(operationEnded({ ...request, failure: result.failure }));
      return result;
    });
    runningOperations.set(deviceId, { ...request, controller, completion });
    return completion;
  };
}

export function cancelTagOperation(deviceId: string): AppThunk {
  return (_dispatch, _getState, { runningOperations }) => {
    runningOperations.get(deviceId)?.controller.abort();
  };
}

function executeOperation<Value>(
  deviceId: string,
  operation: Operation<Value>,
  signal: AbortSignal,
): AppThunk<Promise<OperationResult<Value>>> {
  return async (dispatch, getState, { logger }) => {
    function onProgress(progress: OperationProgress) {
      dispatch(operationProgressed({ deviceId, progress }));
    }

    onProgress({ step: 'connecting' });
    try {
      return { value: await operation({ signal, onProgress }) };
    } catch (error) {
      logger.warn(`Operation on tag ${deviceId} failed: ${String(error)}`);
      return { failure: getFailure(error, getState()) };
    }
  };
}

function getFailure(error: unknown, state: RootState): OperationFailure {
  if (!(error instanceof TagError)) return 'saveFailed';
  const isInterrupted =
    error.code === 'cancelled' && !selectIsForeground(state);
  return isInterrupted ? 'interrupted' : error.code;
}
