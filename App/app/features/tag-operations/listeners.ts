import { sessionEnded } from '@app/features/auth/slice';
import { addStateEffect } from '@app/redux/addStateEffect';
import { foregroundChanged } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';

import { operationEnded, selectIsAnyOperationRunning } from './slice';

export function addTagOperationListeners(
  startListening: AppStartListening,
): void {
  addStateEffect(startListening, selectIsAnyOperationRunning, ({ extra }) =>
    extra.services.keepAwake.acquireLock(),
  );

  // Timers stop in the background, so no timeout could end an operation there.
  startListening({
    predicate: action =>
      sessionEnded.match(action) ||
      (foregroundChanged.match(action) && !action.payload),
    effect: (_action, { extra }) => {
      extra.runningOperations.forEach(({ controller }) => controller.abort());
    },
  });

  startListening({
    actionCreator: operationEnded,
    effect: ({ payload: { isAutomatic, failure } }, { extra }) => {
      if (isAutomatic || failure === 'cancelled') return;
      extra.services.haptics.playFeedback(failure ? 'failure' : 'success');
    },
  });
}
