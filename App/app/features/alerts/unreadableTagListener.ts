import { sessionEnded } from '@app/features/auth/slice';
import { readOutEnded } from '@app/features/read-out/slice';
import { isTransferFailure } from '@app/features/tag-operations/isTransferFailure';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import type { AppStartListening } from '@app/redux/types';

import { displayNotification } from './displayNotification';

/** Tells the user once to move closer when an automatic read-out fails. */
export function addUnreadableTagListener(
  startListening: AppStartListening,
): void {
  const reportedDeviceIds = new Set<string>();

  startListening({
    actionCreator: sessionEnded,
    effect: () => reportedDeviceIds.clear(),
  });

  startListening({
    actionCreator: readOutEnded,
    effect: async ({ payload: result }, { dispatch, getState, extra }) => {
      const { deviceId, failure } = result;
      const notificationId = `unreadable:${deviceId}`;
      if (!failure) {
        reportedDeviceIds.delete(deviceId);
        await extra.services.notifications.cancel(notificationId);
        return;
      }

      const isUrgent = result.isAutomatic && result.wasViolationAdvertised;
      const tag = selectTagsByDeviceId(getState()).get(deviceId);
      if (
        !tag ||
        !isUrgent ||
        !isTransferFailure(failure) ||
        reportedDeviceIds.has(deviceId)
      )
        return;

      reportedDeviceIds.add(deviceId);
      await dispatch(
        displayNotification({
          id: notificationId,
          title: `${tag.name} reports a violation`,
          body: 'Move closer, so that Haulfinch can read the tag.',
          isUpdate: false,
        }),
      );
    },
  });
}
