import { expect, test, vi } from 'vitest';

import { selectTagsByDeviceId } from '@app/features/tags/selectors';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';

installSimulatedTime();

test('keeps the cached tags when the keystore fails once', async () => {
  const { phoneOptions, registerTag } = createFakeScenario();
  registerTag('Vaccines');
  const firstRun = await startPhone(phoneOptions);
  await advanceSeconds(5);
  const failedRun = await startPhone({
    ...firstRun.stop(),
    prepareServices: ({ keystore }) =>
      vi.spyOn(keystore, 'read').mockRejectedValue(new Error('locked')),
  });
  await advanceSeconds(5);

  const offlineRun = await startPhone({
    ...failedRun.stop(),
    prepareServices: ({ network }) => network.setAirplaneMode(true),
  });

  expect(selectTagsByDeviceId(offlineRun.getState()).size).toBe(1);
});

test('reads the keystore again when the app returns after a failed read', async () => {
  const { services, getState } = await startPhone({
    ...createFakeScenario().phoneOptions,
    prepareServices: ({ keystore }) =>
      vi.spyOn(keystore, 'read').mockRejectedValueOnce(new Error('locked')),
  });

  services.lifecycle.setForeground(false);
  services.lifecycle.setForeground(true);
  await advanceSeconds(1);

  expect(getState().auth.session.user.role).toBe('driver');
});
