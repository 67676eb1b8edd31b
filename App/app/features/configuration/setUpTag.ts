import { v7 as createUuid } from 'uuid';

import {
  getCurrentTimestamp,
  getHighestSeq,
  type TagConfiguration,
} from '@haulfinch/data';
import type {
  Advertisement,
  OperationOptions,
  ReadOutSink,
  TagInfo,
} from '@haulfinch/tag-client';

import { saveEventBatch } from '@app/features/read-out/saveEventBatch';
import { isCorruptDataError } from '@app/features/tag-operations/isCorruptDataError';
import { runTagOperation } from '@app/features/tag-operations/runTagOperation';
import { writeRecordCleared } from '@app/features/tag-operations/slice';
import type { OperationResult } from '@app/features/tag-operations/types';
import { writeConfiguration } from '@app/features/tag-operations/writeConfiguration';
import { selectTag } from '@app/features/tags/selectors';
import { templateUsed } from '@app/features/templates/slice';
import {
  enqueueUpload,
  toUploadTarget,
} from '@app/features/uploads/enqueueUpload';
import type { AppThunk } from '@app/redux/types';

import { createSetupSink } from './createSetupSink';

interface TagSetup {
  advertisement: Advertisement;
  name: string;
  configuration: TagConfiguration;
  profileId: string | null;
}

/** Writes the configuration and queues the registration. Yields the tag's id. */
export function setUpTag(
  setup: TagSetup,
): AppThunk<Promise<OperationResult<string>>> {
  const { advertisement, name, configuration, profileId } = setup;
  const { deviceId, batteryPct, isUnconfigured } = advertisement;

  return (dispatch, getState) =>
    dispatch(
      runTagOperation({ deviceId }, async options => {
        const { sink, batches } = createSetupSink();
        const info = await dispatch(
          isUnconfigured
            ? writeConfiguration(deviceId, configuration, null, options)
            : configureReusedTag(deviceId, configuration, sink, options),
        );

        const body = {
          ...info,
          ...configuration,
          id: createUuid(),
          deviceId,
          name,
          batteryPct,
          profileId,
          configuredAt: getCurrentTimestamp(),
          setupTagSeq: getHighestSeq(sink.getStoredLog().storedSeqRanges),
        };
        await dispatch(
          enqueueUpload({
            kind: 'registration',
            tag: toUploadTarget(body),
            body,
          }),
        );

        for (const batch of batches) {
          const tag = selectTag(getState(), body.id);
          if (tag) await dispatch(saveEventBatch(tag, batch, null));
        }
        dispatch(writeRecordCleared(deviceId));
        dispatch(templateUsed(profileId));
        return body.id;
      }),
    );
}

/**
 * Records no unconfirmed write, unlike `writeConfiguration`: with one, an offline
 * retry of the set-up would skip the check for another owner.
 */
function configureReusedTag(
  deviceId: string,
  configuration: TagConfiguration,
  sink: ReadOutSink,
  options: OperationOptions,
): AppThunk<Promise<TagInfo>> {
  return async (_dispatch, _getState, { tagClient }) => {
    try {
      return await tagClient.configure(deviceId, configuration, sink, options);
    } catch (error) {
      // A corrupt record of an earlier trip must not make the tag unusable.
      if (!isCorruptDataError(error)) throw error;
      return tagClient.configure(deviceId, configuration, null, options);
    }
  };
}
