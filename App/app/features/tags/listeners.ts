import { MINUTE_MS } from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import { selectAccountId } from '@app/features/auth/slice';
import { selectPendingUploads } from '@app/features/uploads/selectors';
import { uploadSent } from '@app/features/uploads/slice';
import { addStateEffect } from '@app/redux/addStateEffect';
import { selectIsForeground } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';

import { tagsApi } from './endpoints';
import { addTagCacheListeners } from './tagCacheListeners';

const TAG_LIST_REFRESH_INTERVAL_MS = MINUTE_MS;

export function addTagListeners(startListening: AppStartListening): void {
  addTagCacheListeners(startListening);

  addStateEffect(
    startListening,
    state => selectIsForeground(state) && selectAccountId(state),
    ({ dispatch }) =>
      dispatch(
        tagsApi.endpoints.getTags.initiate(undefined, {
          subscriptionOptions: {
            pollingInterval: TAG_LIST_REFRESH_INTERVAL_MS,
          },
        }),
      ).unsubscribe,
  );

  startListening({
    actionCreator: uploadSent,
    effect: ({ payload }, { dispatch, getState }) => {
      if (payload.upload.kind === 'sightings') {
        // A backlog reloads the open timeline once, after its last batch.
        const hasBacklog = selectPendingUploads(getState()).some(
          ({ kind }) => kind === 'sightings',
        );
        if (!hasBacklog) dispatch(baseApi.util.invalidateTags(['TagHistory']));
        return;
      }
      dispatch(
        baseApi.util.invalidateTags(
          payload.tags.map(({ id }) => ({ type: 'TagHistory', id })),
        ),
      );
    },
  });
}
