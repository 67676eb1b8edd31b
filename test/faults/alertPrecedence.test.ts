import { afterAll, afterEach, expect, test } from 'vitest';

import { selectHasNotificationsEnabled } from '@app/features/alerts/selectors';

import { createScenario } from '../support/app/createScenario';
import { startPhone, stopPhones } from '../support/app/startPhone';
import { buildEvent, uploadEvents } from '../support/server/apiFixtures';
import { startTestServer } from '../support/server/startTestServer';

const server = await startTestServer();
afterEach(stopPhones);
afterAll(server.stop);

async function startManagerPhone() {
  const { serverUrl, manager, registerTag } = await createScenario(server);
  const { tag } = await registerTag('Vaccines');
  const phone = await startPhone({ serverUrl, session: manager });
  await phone.waitForPushConnection();
  return { manager, tag, phone, ...phone.services };
}

test('shows an open incident rather than a worse, acknowledged one', async () => {
  const { manager, tag, phone, network, notifications } =
    await startManagerPhone();
  network.setAirplaneMode(true);
  await uploadEvents(manager, tag, [buildEvent(1, 25)]);
  await manager.post(`/tags/${tag.id}/acknowledgements`, {});
  await uploadEvents(manager, tag, [buildEvent(300, -3)]);

  network.setAirplaneMode(false);
  await phone.waitForPushConnection();

  expect(notifications.getTray()).toMatchObject([
    { title: 'Vaccines — Temperature −3 °C, below 2 °C', isAudible: true },
  ]);
});

test('receives alerts after a background fetch when another phone turned them on', async () => {
  const { manager, tag, phone, lifecycle, backgroundTasks, notifications } =
    await startManagerPhone();
  lifecycle.setForeground(false);
  await manager.patch('/me', { hasNotificationsEnabled: false });
  await phone.waitForState(state => !selectHasNotificationsEnabled(state));
  await manager.patch('/me', { hasNotificationsEnabled: true });
  await uploadEvents(manager, tag, [buildEvent(1, 9.2)]);

  await backgroundTasks.runPeriodicTask();

  expect(notifications.displayed).toHaveLength(1);
});
