import notifee, { EventType } from 'react-native-notify-kit';

import { buildNotification } from './buildNotification';
import { observePresses } from './notificationPresses';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildPress(payload) {
  const notification = buildNotification({
    id: 'tag-1',
    title: 'Pallet 7',
    body: '',
    payload,
  });
  return {
    type: EventType.PRESS,
    detail: { notification, pressAction: { id: 'default' } },
  };
}

/** Subscribes only after the library has reported the initial notification. */
async function launchApp(initialNotification = null) {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const onPress = observePresses();
  await jest.runAllTimersAsync();
  const payloads = [];
  const unsubscribe = onPress(payload => payloads.push(payload));
  await jest.runAllTimersAsync();
  return { payloads, unsubscribe };
}

function emitEvent(event, handlerName = 'onForegroundEvent') {
  notifee[handlerName].mock.lastCall[0](event);
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async handlerName => {
    const { payloads } = await launchApp();

    emitEvent(buildPress('event-1'), handlerName);

    expect(payloads).toEqual(['event-1']);
  },
);

test('reports the press that launched the app', async () => {
  const { payloads } = await launchApp(buildPress('event-1').detail);

  expect(payloads).toEqual(['event-1']);
});

test('reports a launching press once when it also arrives as an event', async () => {
  const press = buildPress('event-1');
  const { payloads } = await launchApp(press.detail);

  emitEvent(press, 'onBackgroundEvent');

  expect(payloads).toEqual(['event-1']);
});

test('ignores a replayed launch intent', async () => {
  const { notification } = buildPress('event-1').detail;

  const { payloads } = await launchApp({ notification });

  expect(payloads).toEqual([]);
});

test('reports a press on each display of the same payload', async () => {
  const { payloads } = await launchApp();

  emitEvent(buildPress('event-1'));
  emitEvent(buildPress('event-1'));

  expect(payloads).toEqual(['event-1', 'event-1']);
});

test('ignores a dismissal', async () => {
  const { payloads } = await launchApp();

  emitEvent({ ...buildPress('event-1'), type: EventType.DISMISSED });

  expect(payloads).toEqual([]);
});

test('ignores a press without a payload', async () => {
  const { payloads } = await launchApp();

  emitEvent(buildPress(undefined));

  expect(payloads).toEqual([]);
});

test('reports nothing after unsubscribing', async () => {
  const { payloads, unsubscribe } = await launchApp();
  unsubscribe();

  emitEvent(buildPress('event-1'));

  expect(payloads).toEqual([]);
});
