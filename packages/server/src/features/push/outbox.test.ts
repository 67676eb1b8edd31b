import { afterAll, beforeEach, expect, test } from 'vitest';

import { SECOND_MS } from '@haulfinch/data';

import {
  buildEvent,
  getAllItems,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { runJobs } from '../../../../../test/support/server/jobFixtures';
import {
  PUSH_TOKEN,
  registerPushSocket,
} from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';
import { runTransactionWithClient } from '../../database/createDatabase';
import { storeEvents } from '../events/ingest/storeEvents';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager, { name: 'Vaccines' });
});

function registerPhone(pushToken) {
  return registerPushSocket(server.serverUrl, manager, pushToken);
}

function runReceiptTimeouts(elapsedS) {
  return runJobs(
    server.database,
    tag.orgId,
    'markAlertsFailed',
    elapsedS * SECOND_MS,
  );
}

async function confirmBacklog() {
  const phone = await registerPhone();
  phone.sendMessage({
    type: 'receipt',
    deliveryIds: phone.backlog.map(({ id }) => id),
  });
  await expect
    .poll(() => getAllItems(manager, '/alerts'), { timeout: 10_000 })
    .toMatchObject([{ status: 'sent' }]);
}

test('a new device gets one delivery for a tag with open incidents', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9), buildEvent(60, 10)]);

  const { backlog } = await registerPhone();

  expect(backlog).toMatchObject([{ kind: 'opened', event: { value: 10 } }]);
});

test('a new device gets nothing for an acknowledged incident', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await manager.post(`/tags/${tag.id}/acknowledgements`, {});

  expect((await registerPhone()).backlog).toEqual([]);
});

test('a new device gets the newest 50 tags, oldest first', async () => {
  const names = Array.from({ length: 51 }, (_, index) => `Pallet ${index}`);
  for (const name of names) {
    await uploadEvents(manager, await registerTag(manager, { name }), [
      buildEvent(1, 9),
    ]);
  }

  const { backlog } = await registerPhone();

  expect(backlog.map(({ tagName }) => tagName)).toEqual(names.slice(1));
});

test('sends a test delivery to the device', async () => {
  const phone = await registerPhone();

  await manager.post('/push/test', { pushToken: PUSH_TOKEN });

  expect(await phone.readMessage()).toMatchObject({
    deliveries: [{ kind: 'test' }],
  });
});

test('refuses a test for a device that is not registered', async () => {
  await registerPhone('second-installation');

  await expect(
    manager.post('/push/test', { pushToken: PUSH_TOKEN }),
  ).rejects.toMatchObject({
    status: 409,
    body: { code: 'deviceNotRegistered' },
  });
});

test.each([
  [0, 'pending'],
  [30, 'failed'],
])('after %i s without a receipt, an alert is %s', async (elapsedS, status) => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);

  await runReceiptTimeouts(elapsedS);

  expect(await getAllItems(manager, '/alerts')).toMatchObject([{ status }]);
});

test('a receipt after the timeout still forwards the event', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await runReceiptTimeouts(30);

  await confirmBacklog();

  expect(await getAllItems(manager, `/tags/${tag.id}/events`)).toMatchObject([
    { forwarded: true },
  ]);
});

test('a sent alert stays sent after the timeout', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await confirmBacklog();

  await runReceiptTimeouts(30);

  expect(await getAllItems(manager, '/alerts')).toMatchObject([
    { status: 'sent' },
  ]);
});

test("an uncommitted ingest does not block another tag's", async () => {
  await registerPhone();
  const otherTag = await registerTag(manager);
  const events = [buildEvent(1, 9)];

  const response = await runTransactionWithClient(
    server.database,
    async (transaction, client) => {
      await storeEvents(
        {
          transaction,
          client,
          tag,
          user: manager.user,
          sequenceEpoch: 0,
          nowMs: Date.now(),
        },
        events,
        new Set(),
      );
      return uploadEvents(manager, otherTag, events);
    },
  );

  expect(response.insertedCount).toBe(1);
});
