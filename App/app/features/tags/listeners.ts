import { MINUTE_MS } from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import { selectAccountId } from '@app/features/auth/slice';
import { uploadSent } from '@app/features/uploads/slice';
import { addStateEffect } from '@app/redux/addStateEffect';
import { selectIsForeground } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';

import { tagsApi } from './endpoints';

const TAG_LIST_REFRESH_INTERVAL_MS = MINUTE_MS;

export function addTagListeners(startListening: AppStartListening): void {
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
    effect: ({ payload }, { dispatch }) => {
      dispatch(
        baseApi.util.invalidateTags(
          payload.tags.map(({ id }) => ({ type: 'TagHistory', id })),
        ),
      );
    },
  });
}
