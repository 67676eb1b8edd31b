import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';

import type { BackgroundTasks } from '@app/services/types';

import { createForegroundService } from './foregroundService';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes: the minimum on both platforms. The other options are Android's.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

export function createBackgroundTasks(): BackgroundTasks {
  return {
    setPeriodicTask,
    setForegroundServiceEnabled: createForegroundService().setEnabled,
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  };
}

function setPeriodicTask(task: () => Promise<void>): void {
  async function runTask(taskId: string) {
    try {
      await task();
    } finally {
      finishTask(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) finishTask(taskId);
    else await runTask(taskId);
  });
  BackgroundFetch.configure(
    FETCH_CONFIG,
    taskId => void runTask(taskId),
    finishTask,
  ).catch(() => {
    // Rejects only on iOS, when Background App Refresh is switched off.
  });
}

/** The system throttles an app that leaves a task unfinished. */
function finishTask(taskId: string): void {
  BackgroundFetch.finish(taskId);
}
