import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { HOUR_MS } from '@haulfinch/data';

import { CleanupStack } from '../../dev/server/CleanupStack';
import { startPhone, stopPhones } from '../support/app/startPhone';
import {
  createAlertScenario,
  getDisplayedTitles,
} from '../support/faults/createAlertScenario';
import { startCluster } from '../support/faults/startCluster';
import {
  buildEvent,
  getAllItems,
  registerTag,
  uploadEvents,
} from '../support/server/apiFixtures';
import { createJsonClient } from '../support/server/testServerClient';

const VACCINES_TITLE = 'Vaccines — Temperature 9.2 °C, above 8 °C';
const INSULIN_TITLE = 'Insulin — Temperature 9.2 °C, above 8 °C';
const PLASMA_TITLE = 'Plasma — Temperature 9.2 °C, above 8 °C';

const cleanup = new CleanupStack();
let cluster, server;

beforeAll(async () => {
  cluster = await startCluster(cleanup);
  server = await cluster.startServer();
});
afterEach(stopPhones);
afterAll(() => cleanup.dispose());

function createScenario() {
  return createAlertScenario({
    database: cluster.database,
    uploadServerUrl: server.url,
    socketServerUrl: server.url,
  });
}

test('sends nothing to a signed-out phone', async () => {
  const { phones, managers, ...scenario } = await createScenario();
  // The app keeps running, so it would display whatever the server sent.
  await createJsonClient(server.url, managers[0].token).post('/auth/sign-out');

  await scenario.uploadViolations('Vaccines');
  await scenario.waitForReceipts();

  expect(phones.map(getDisplayedTitles)).toEqual([[], [VACCINES_TITLE]]);
  expect(await scenario.getDeliveries()).toMatchObject([
    { userId: managers[1].user.id },
  ]);
});

test("sends nothing to a driver's phone", async () => {
  const { phones, driver, ...scenario } = await createScenario();
  const driverPhone = await startPhone({
    serverUrl: server.url,
    session: driver,
  });

  await scenario.uploadViolations('Vaccines');
  await scenario.waitForReceipts();

  expect([...phones, driverPhone].map(getDisplayedTitles)).toEqual([
    [VACCINES_TITLE],
    [VACCINES_TITLE],
    [],
  ]);
  expect(await scenario.getDeliveries()).toHaveLength(2);
});

test("sends nothing to another organisation's phones", async () => {
  const first = await createScenario();
  const second = await createScenario();

  await first.uploadViolations('Vaccines');
  await second.uploadViolations('Insulin');
  await first.waitForReceipts();
  await second.waitForReceipts();

  expect([...first.phones, ...second.phones].map(getDisplayedTitles)).toEqual([
    [VACCINES_TITLE],
    [VACCINES_TITLE],
    [INSULIN_TITLE],
    [INSULIN_TITLE],
  ]);
});

test('displays two alerts from an offline period and a third after reconnecting, once each', async () => {
  const { phones, ...scenario } = await createScenario();
  phones[0].services.network.setAirplaneMode(true);
  await scenario.uploadViolations('Insulin');
  await scenario.uploadViolations('Plasma');
  expect(getDisplayedTitles(phones[0])).toEqual([]);

  phones[0].services.network.setAirplaneMode(false);
  await scenario.uploadViolations('Vaccines');
  await scenario.waitForReceipts();

  expect(phones.map(getDisplayedTitles)).toEqual([
    [INSULIN_TITLE, PLASMA_TITLE, VACCINES_TITLE],
    [INSULIN_TITLE, PLASMA_TITLE, VACCINES_TITLE],
  ]);
});

test('makes one alert and one sound of 15 violations 60 s apart, uploaded one by one', async () => {
  const { phones, driver, ...scenario } = await createScenario();
  const tag = await registerTag(driver, { name: 'Vaccines' });

  for (let tagSeq = 1; tagSeq <= 15; tagSeq += 1) {
    await uploadEvents(driver, tag, [buildEvent(tagSeq, 9.2)]);
  }
  await scenario.waitForReceipts();

  expect(await getAllItems(driver, '/alerts')).toMatchObject([
    { violationCount: 15, status: 'sent' },
  ]);
  for (const { services } of phones) {
    expect(services.notifications.displayed).toMatchObject([
      { title: VACCINES_TITLE, isAudible: true },
    ]);
  }
});

test('shows when a violation occurred that is uploaded five hours late', async () => {
  const { phones, ...scenario } = await createScenario();
  const occurredAt = new Date(Date.now() - 5 * HOUR_MS);
  const expectedTime = occurredAt.toLocaleTimeString('en-GB', {
    timeStyle: 'short',
  });

  await scenario.uploadViolations('Vaccines', [
    buildEvent(1, 9.2, { occurredAt: occurredAt.toISOString() }),
  ]);
  await scenario.waitForReceipts();

  for (const { services } of phones) {
    expect(services.notifications.displayed).toMatchObject([
      { body: expect.stringContaining(expectedTime) },
    ]);
  }
});
