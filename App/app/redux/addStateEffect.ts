import type { ListenerEffectAPI } from '@reduxjs/toolkit';

import type {
  AppDependencies,
  AppDispatch,
  AppStartListening,
  RootState,
} from './types';

export type AppListenerApi = ListenerEffectAPI<
  RootState,
  AppDispatch,
  AppDependencies
>;

/**
 * `useEffect` for code that runs without a screen: calls `startEffect` when the
 * selected key becomes truthy, and its clean-up when the key changes again.
 */
export function addStateEffect(
  startListening: AppStartListening,
  selectKey: (state: RootState) => string | boolean | null | undefined,
  startEffect: (listenerApi: AppListenerApi) => () => void,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectKey(state) !== selectKey(previousState),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (!selectKey(listenerApi.getState())) return;

      const cleanUp = startEffect(listenerApi);
      listenerApi.signal.addEventListener('abort', cleanUp);
      // A listener's signal aborts when it returns, so wait for cancellation.
      await listenerApi.pause(new Promise(() => {}));
    },
  });
}
