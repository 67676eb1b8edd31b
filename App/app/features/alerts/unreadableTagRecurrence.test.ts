import { expect, test } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';

installSimulatedTime();

test('notifies again when a read-out fails after a successful one', async () => {
  const { registerTag, phoneOptions } = createFakeScenario();
  const { fakeTag } = registerTag('Vaccines');
  const { services } = await startPhone(phoneOptions);
  services.bleCentral.enableFault('gattError133', 3);
  fakeTag.logEvent({ sensor: 'tempC', value: 9.2 });
  await advanceSeconds(120);

  services.bleCentral.enableFault('gattError133');
  await advanceSeconds(900);

  const unreadableTagNotifications = services.notifications.displayed.filter(
    ({ title }) => title === 'Vaccines reports a violation',
  );
  expect(unreadableTagNotifications).toHaveLength(2);
});
