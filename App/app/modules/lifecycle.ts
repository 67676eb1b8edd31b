import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@app/services/types';

/**
 * iOS reports `inactive` while a system dialog covers the app. Android has no
 * such state: its permission dialogs report `background`.
 */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const lifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  onForegroundChange(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
