import { Platform } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';

import { createForegroundService } from './foregroundService';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

let service;
let runnerCount;

/** As in the library, the service runs until its runner resolves. */
async function startRunner() {
  runnerCount += 1;
  await notifee.registerForegroundService.mock.lastCall[0]();
  runnerCount -= 1;
}

/** Makes overlapping calls, and resolves to their settled results. */
async function setEnabled(...values) {
  const results = Promise.allSettled(values.map(service.setEnabled));
  await jest.runAllTimersAsync();
  return results;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.displayNotification.mockImplementation(async () => {
    setTimeout(startRunner, 500);
  });
  runnerCount = 0;
  service = createForegroundService();
});
afterEach(() => jest.useRealTimers());

test('starts the service on a quiet channel of its own', async () => {
  await setEnabled(true);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'foreground-service',
    importance: AndroidImportance.LOW,
  });
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    channelId: 'foreground-service',
    asForegroundService: true,
  });
});

test.each([
  [[true, true], 1],
  [[true, false], 0],
  [[true, false, true], 1],
])(
  'after the overlapping calls %j, runs %i services',
  async (values, expected) => {
    await setEnabled(...values);

    expect(runnerCount).toBe(expected);
  },
);

test('sends no stop command to a service that is not running', async () => {
  await setEnabled(false);

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('rejects when Android refuses the start', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));

  await expect(service.setEnabled(true)).rejects.toThrow('Not allowed');
});

test('starts on the next call after a refusal', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));

  await setEnabled(true, true);

  expect(runnerCount).toBe(1);
});

test('rejects when the start fails silently', async () => {
  notifee.displayNotification.mockResolvedValueOnce('foreground-service');

  const [{ reason }] = await setEnabled(true);

  expect(reason.message).toBe(
    'The foreground service did not start within 10000 ms',
  );
});

test('ends a service that starts after it was disabled', async () => {
  notifee.displayNotification.mockResolvedValueOnce('foreground-service');
  await setEnabled(true, false);

  await startRunner();

  expect(runnerCount).toBe(0);
});

test('has no effect on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await setEnabled(true);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
