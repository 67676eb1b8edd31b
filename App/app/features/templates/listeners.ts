import { selectAccountId } from '@app/features/auth/slice';
import { addStateEffect } from '@app/redux/addStateEffect';
import type { AppStartListening } from '@app/redux/types';

import { templatesApi } from './endpoints';

/** Loads the templates ahead of their first use, which can be offline. */
export function addTemplateListeners(startListening: AppStartListening): void {
  addStateEffect(
    startListening,
    selectAccountId,
    ({ dispatch }) =>
      dispatch(templatesApi.endpoints.getTemplates.initiate()).unsubscribe,
  );
}
