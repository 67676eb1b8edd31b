import {
  getCurrentTimestamp,
  isSameConfiguration,
  isWithinPositionWindow,
  type Tag,
} from '@haulfinch/data';
import type { ReadOutSink, TagInfo } from '@haulfinch/tag-client';

import { selectSighting } from '@app/features/scanning/selectors';
import {
  configurationConfirmed,
  writeRecordCleared,
} from '@app/features/tag-operations/slice';
import {
  saveConfigurationChange,
  saveTagMetadata,
} from '@app/features/tags/saveTagUpdate';
import { selectTag } from '@app/features/tags/selectors';
import type { AppThunk } from '@app/redux/types';

import { createPositionSource } from './createPositionSource';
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
      wasUnconfigured: false,
      hasCounterReset: false,
      hasInvalidClock: false,
      isComplete: false,
    };
    const getPosition = dispatch(createPositionSource());
    const getTag = () => selectTag(getState(), initialTag.id) ?? initialTag;
    const getSighting = () => selectSighting(getState(), initialTag.deviceId);
    let info: TagInfo | undefined;

    const sink: ReadOutSink = {
      getStoredLog: getTag,

      async saveSnapshot(snapshot) {
        info = snapshot.info;
        const { configuration } = snapshot;
        totals.wasUnconfigured = configuration === null;
        if (!configuration) return;
        if (!isSameConfiguration(configuration, getTag())) {
          await dispatch(
            saveConfigurationChange(getTag(), configuration, null),
          );
          totals.hasConfigurationChanged = true;
        }
        dispatch(configurationConfirmed(initialTag.deviceId));
      },

      async saveEvents(batch) {
        const needsPosition = batch.events.some(event =>
          isWithinPositionWindow(event.occurredAt, Date.now()),
        );
        const position = needsPosition ? await getPosition() : null;
        const tag = getTag();
        const events = await dispatch(saveEventBatch(tag, batch, position));
        totals.newEventCount += events.length;
        totals.violationCount += events.filter(
          event => event.isViolation,
        ).length;
        totals.hasCounterReset ||= batch.sequenceEpoch > tag.sequenceEpoch;
        totals.hasInvalidClock ||= events.some(event => event.hasInvalidClock);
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
        totals.isComplete = true;
        dispatch(writeRecordCleared(initialTag.deviceId));
      },
    };
    return { sink, totals };
  };
}
