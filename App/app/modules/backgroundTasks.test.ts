import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';

import { createBackgroundTasks } from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn().mockResolvedValue(2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

afterEach(() => jest.clearAllMocks());

function registerTask() {
  const task = jest.fn();
  createBackgroundTasks().setPeriodicTask(task);
  const [config, onFetch, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { task, config, onFetch, onTimeout, onHeadlessEvent };
}

test('schedules a fetch that survives termination and a reboot', () => {
  const { config } = registerTask();

  expect(config).toEqual({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    requiredNetworkType: 1,
  });
});

test('finishes a fetch only after the task resolves', async () => {
  const { task, onFetch } = registerTask();

  onFetch('fetch-1');

  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await task.mock.results[0].value;
  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch-1']]);
});

test('finishes a fetch whose task rejects', async () => {
  const { task, onHeadlessEvent } = registerTask();
  task.mockRejectedValue(new Error('Offline'));

  await expect(onHeadlessEvent({ taskId: 'fetch-1' })).rejects.toThrow(
    'Offline',
  );

  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch-1']]);
});

test('finishes a fetch that times out', () => {
  const { onTimeout } = registerTask();

  onTimeout('fetch-1');

  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch-1']]);
});

test('runs and finishes a headless fetch', async () => {
  const { task, onHeadlessEvent } = registerTask();

  await onHeadlessEvent({ taskId: 'fetch-1', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch-1']]);
});

test('finishes a headless timeout without running the task', async () => {
  const { task, onHeadlessEvent } = registerTask();

  await onHeadlessEvent({ taskId: 'fetch-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch-1']]);
});

test.each([true, false])('reports battery optimization %s', async expected => {
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(expected);

  expect(await createBackgroundTasks().isBatteryOptimized()).toBe(expected);
});
