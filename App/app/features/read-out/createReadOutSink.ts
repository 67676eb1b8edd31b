import {
  getCurrentTimestamp,
  isSameConfiguration,
  type Tag,
} from '@haulfinch/data';
import type { ReadOutSink, TagInfo } from '@haulfinch/tag-client';

import { requestPosition } from '@app/features/scanning/requestPosition';
import { selectSighting } from '@app/features/scanning/selectors';
import {
  saveConfigurationChange,
  saveTagMetadata,
} from '@app/features/tags/saveTagUpdate';
import { selectTag } from '@app/features/tags/selectors';
import type { AppThunk } from '@app/redux/types';

import { saveEventBatch } from './saveEventBatch';
import type { ReadOutTotals } from './slice';

/** A sink that queues a registered tag's read-out, and counts it in `totals`. */
export function createReadOutSink(
  initialTag: Tag,
): AppThunk<{ sink: ReadOutSink; totals: ReadOutTotals }> {
  return (dispatch, getState) => {
    const totals: ReadOutTotals = {
      newEventCount: 0,
      violationCount: 0,
      hasConfigurationChanged: false,
    };
    // Requested now, so that the position is ready when the first batch is.
    const positionRequest = dispatch(requestPosition());
    let info: TagInfo | undefined;

    const getTag = () => selectTag(getState(), initialTag.id) ?? initialTag;
    const getSighting = () => selectSighting(getState(), initialTag.deviceId);

    const sink: ReadOutSink = {
      getStoredLog: getTag,

      async saveSnapshot(snapshot) {
        info = snapshot.info;
        const { configuration } = snapshot;
        // A tag that has lost its settings is not the source of truth.
        if (!configuration || getSighting()?.isUnconfigured) return;
        if (isSameConfiguration(configuration, getTag())) return;
        await dispatch(saveConfigurationChange(getTag(), configuration, null));
        totals.hasConfigurationChanged = true;
      },

      async saveEvents(batch) {
        const position = await positionRequest;
        const events = await dispatch(
          saveEventBatch(getTag(), batch, position),
        );
        totals.newEventCount += events.length;
        totals.violationCount += events.filter(
          event => event.isViolation,
        ).length;
      },

      async saveCompletion() {
        const now = getCurrentTimestamp();
        await dispatch(
          saveTagMetadata(getTag(), {
            ...info,
            batteryPct: getSighting()?.batteryPct,
            lastSeenAt: now,
            lastReadAt: now,
          }),
        );
      },
    };
    return { sink, totals };
  };
}
