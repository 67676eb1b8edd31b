import { Platform } from 'react-native';
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';

import { createNotifications } from './notifications';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const notifications = createNotifications();

function setAuthorizationStatus(status) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
}

beforeEach(() => setAuthorizationStatus('AUTHORIZED'));
afterEach(() => jest.clearAllMocks());

/** Returns the notification that the adapter passed to the library. */
async function displayNotification(os, overrides) {
  jest.replaceProperty(Platform, 'OS', os);
  await notifications.display({
    id: 'tag-1',
    title: 'Vaccines pallet 7',
    body: 'Temperature 9.2 °C, above 8 °C',
    isAudible: true,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

test('requests the permission from the system', async () => {
  await notifications.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  { status: 'AUTHORIZED', isBlocked: false, expected: 'enabled' },
  { status: 'PROVISIONAL', isBlocked: false, expected: 'enabled' },
  { status: 'AUTHORIZED', isBlocked: true, expected: 'channelBlocked' },
  { status: 'DENIED', isBlocked: false, expected: 'permissionDenied' },
  { status: 'NOT_DETERMINED', isBlocked: false, expected: 'permissionDenied' },
])(
  'reports $expected for status $status and channel blocked $isBlocked',
  async ({ status, isBlocked, expected }) => {
    setAuthorizationStatus(status);
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);

    expect(await notifications.getStatus()).toBe(expected);
  },
);

test("cancels the oldest alert before Android's limit is reached", async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce(
    Array.from({ length: 20 }, (_, index) => ({
      id: `old-${index}`,
      date: String(index),
      notification: { android: { channelId: 'alerts' } },
    })),
  );

  await displayNotification('android');

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['old-0']]);
});

test('reports an Android channel that was set to silent as muted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getChannel.mockResolvedValueOnce({
    importance: AndroidImportance.LOW,
  });

  expect(await notifications.isMuted()).toBe(true);
});

test('skips the display without the permission', async () => {
  setAuthorizationStatus('DENIED');

  await notifications.display({ id: 'tag-1', title: 'Pallet 7', body: '' });

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('cancels a notification by id', async () => {
  await notifications.cancel('tag-1');

  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('tag-1');
});

test('cancels all displayed notifications', async () => {
  await notifications.cancelAll();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});

describe('on Android', () => {
  test('uses the monochrome icon', async () => {
    const { android } = await displayNotification('android');

    expect(android.smallIcon).toBe('ic_notification');
  });

  test('creates an alert channel with high importance and a sound', async () => {
    await displayNotification('android');

    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'alerts',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test('lets an audible notification alert on the alert channel', async () => {
    const { android } = await displayNotification('android');

    expect(android.channelId).toBe('alerts');
    expect(android).not.toHaveProperty('groupAlertBehavior');
  });

  test('silences an update under the same id and channel', async () => {
    const notification = await displayNotification('android', {
      isAudible: false,
    });

    expect(notification).toMatchObject({
      id: 'tag-1',
      android: {
        channelId: 'alerts',
        groupId: 'silent',
        groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
      },
    });
  });

  test('escapes HTML in the title and the body', async () => {
    const notification = await displayNotification('android', {
      title: '<b>Fish & chips',
      body: 'Keep <8 °C',
    });

    expect(notification).toMatchObject({
      title: '&lt;b&gt;Fish &amp; chips',
      body: 'Keep &lt;8 °C',
      android: { style: { text: 'Keep &lt;8 °C' } },
    });
  });
});

describe('on iOS', () => {
  test('makes an audible notification time-sensitive, with a sound', async () => {
    const { ios } = await displayNotification('ios');

    expect(ios).toEqual({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  test('keeps an audible update time-sensitive', async () => {
    const { ios } = await displayNotification('ios', { isUpdate: true });

    expect(ios.interruptionLevel).toBe('timeSensitive');
  });

  test('lists a silent update without a sound or a banner', async () => {
    const { ios } = await displayNotification('ios', {
      isAudible: false,
      isUpdate: true,
    });

    expect(ios).toEqual({
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, list: true },
    });
  });

  test('keeps the banner of a new notification without a sound', async () => {
    const { ios } = await displayNotification('ios', { isAudible: false });

    expect(ios).toEqual({});
  });

  test('passes text unescaped', async () => {
    const { title } = await displayNotification('ios', {
      title: '<b>Fish & chips',
    });

    expect(title).toBe('<b>Fish & chips');
  });
});
