import type { Tag, TagConfiguration } from '@haulfinch/data';

import { createReadOutSink } from '@app/features/read-out/createReadOutSink';
import type { ReadOutTotals } from '@app/features/read-out/slice';
import { isTransferFailure } from '@app/features/tag-operations/isTransferFailure';
import { runTagOperation } from '@app/features/tag-operations/runTagOperation';
import { configurationConfirmed } from '@app/features/tag-operations/slice';
import type { OperationFailure } from '@app/features/tag-operations/types';
import { writeConfiguration } from '@app/features/tag-operations/writeConfiguration';
import { saveConfigurationChange } from '@app/features/tags/saveTagUpdate';
import { selectTag } from '@app/features/tags/selectors';
import type { AppThunk } from '@app/redux/types';

interface ConfigureRequest {
  configuration: TagConfiguration;
  profileId: string | null;
  /** A write clears the tag's violation flag, so this needs the user's consent. */
  skipsReadOut: boolean;
}

export interface ConfigureResult {
  failure: OperationFailure | null;
  totals: ReadOutTotals;
  /** The tag answered, but its log could not be read to the end. */
  isBlockedByReadOut: boolean;
}

/** Reads the tag out, writes `configuration`, and queues it once it is confirmed. */
export function configureTag(
  tag: Tag,
  { configuration, profileId, skipsReadOut }: ConfigureRequest,
): AppThunk<Promise<ConfigureResult>> {
  return async (dispatch, getState) => {
    const { deviceId } = tag;
    const { sink, totals } = dispatch(createReadOutSink(tag));
    const startedSteps = new Set<string>();

    const { failure = null } = await dispatch(
      runTagOperation({ deviceId }, async ({ signal, onProgress }) => {
        await dispatch(
          writeConfiguration(
            deviceId,
            configuration,
            skipsReadOut ? null : sink,
            {
              signal,
              onProgress(progress) {
                startedSteps.add(progress.step);
                onProgress(progress);
              },
            },
          ),
        );
        const currentTag = selectTag(getState(), tag.id) ?? tag;
        await dispatch(
          saveConfigurationChange(currentTag, configuration, profileId),
        );
        dispatch(configurationConfirmed(deviceId));
      }),
    );
    const isBlockedByReadOut =
      isTransferFailure(failure) &&
      startedSteps.has('reading') &&
      !totals.isComplete;
    return { failure, totals, isBlockedByReadOut };
  };
}
