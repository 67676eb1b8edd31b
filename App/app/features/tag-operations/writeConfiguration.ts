import type { TagConfiguration } from '@haulfinch/data';
import type {
  OperationOptions,
  ReadOutSink,
  TagInfo,
} from '@haulfinch/tag-client';

import type { AppThunk } from '@app/redux/types';

import { configurationWriteStarted } from './slice';

/** `TagClient.configure`, recording the moment from which the tag may have changed. */
export function writeConfiguration(
  deviceId: string,
  configuration: TagConfiguration,
  sink: ReadOutSink | null,
  { signal, onProgress }: OperationOptions,
): AppThunk<Promise<TagInfo>> {
  return (dispatch, _getState, { tagClient }) =>
    tagClient.configure(deviceId, configuration, sink, {
      signal,
      onProgress(progress) {
        if (progress.step === 'writing')
          dispatch(configurationWriteStarted(deviceId));
        onProgress(progress);
      },
    });
}
