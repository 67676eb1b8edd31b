import { expect, test } from 'vitest';

import { signOut } from '@app/features/auth/session';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';

installSimulatedTime();

async function startPhoneAs(role, prepareServices?) {
  const scenario = createFakeScenario();
  const phone = await startPhone({
    ...scenario.phoneOptions,
    session: scenario[role],
    prepareServices,
  });
  await advanceSeconds(1);
  const getStatus = () => ({
    isRegistered: scenario.pushService.registeredToken !== null,
    isServiceRunning: phone.services.backgroundTasks.isForegroundServiceRunning,
  });
  return { ...phone, getStatus };
}

test.each([
  ['manager', true],
  ['driver', false],
])(
  'for a %s, registration and foreground service are %s',
  async (role, isOn) => {
    const { getStatus } = await startPhoneAs(role);

    expect(getStatus()).toEqual({ isRegistered: isOn, isServiceRunning: isOn });
  },
);

test('unregisters and stops the service at sign-out', async () => {
  const { dispatch, getStatus } = await startPhoneAs('manager');

  await dispatch(signOut());

  expect(getStatus()).toEqual({ isRegistered: false, isServiceRunning: false });
});

test('registers once a blocked channel is turned on', async () => {
  const { services, getStatus } = await startPhoneAs(
    'manager',
    ({ notifications }) => notifications.setChannelBlocked(true),
  );
  const wasRegistered = getStatus().isRegistered;

  services.notifications.setChannelBlocked(false);
  await advanceSeconds(10);

  expect([wasRegistered, getStatus().isRegistered]).toEqual([false, true]);
});

test.each([true, false])(
  'after a reboot with isBatteryOptimized %s, the service runs only without it',
  async isBatteryOptimized => {
    const { services, getStatus } = await startPhoneAs(
      'manager',
      ({ lifecycle, backgroundTasks }) => {
        lifecycle.setForeground(false);
        backgroundTasks.setBatteryOptimized(isBatteryOptimized);
      },
    );

    await services.backgroundTasks.runPeriodicTask();

    expect(getStatus()).toEqual({
      isRegistered: true,
      isServiceRunning: !isBatteryOptimized,
    });
  },
);
