import { afterAll, beforeEach, expect, test } from 'vitest';

import { MINUTE_MS } from '@haulfinch/data';

import {
  buildEvent,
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

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager, { name: 'Vaccines' });
});

function registerPhone() {
  return registerPushSocket(server.serverUrl, manager);
}

async function runReminderJobs(intervalCount) {
  for (let index = 0; index < intervalCount; index += 1) {
    await runJobs(server.database, tag.orgId, 'sendReminder', 15 * MINUTE_MS);
  }
}

/** Reads up to a test delivery, which follows everything already in the outbox. */
async function readReminders(phone) {
  await manager.post('/push/test', { pushToken: PUSH_TOKEN });
  const deliveries = [];
  while (deliveries.at(-1)?.kind !== 'test') {
    deliveries.push(...((await phone.readMessage()).deliveries ?? []));
  }
  return deliveries.filter(delivery => delivery.kind === 'reminder');
}

test("reminds of the tag's newest alert, three times", async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9), buildEvent(60, 10)]);
  const phone = await registerPhone();

  await runReminderJobs(4);

  const reminders = await readReminders(phone);
  expect(reminders.map(({ event }) => event.value)).toEqual([10, 10, 10]);
});

test('does not remind before 15 min', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  const phone = await registerPhone();

  await runJobs(server.database, tag.orgId, 'sendReminder', 14 * MINUTE_MS);

  expect(await readReminders(phone)).toEqual([]);
});

test('stops on acknowledgement', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  const phone = await registerPhone();
  await manager.post(`/tags/${tag.id}/acknowledgements`, {});

  await runReminderJobs(1);

  expect(await readReminders(phone)).toEqual([]);
});

test('stops when the tag is removed', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  const phone = await registerPhone();
  await manager.delete(`/tags/${tag.id}`);

  await runReminderJobs(1);

  expect(await readReminders(phone)).toEqual([]);
});

test.each([
  ['new', buildEvent(60, 9)],
  ['reopened', buildEvent(2, 15)],
])('starts over on a %s incident', async (_, event) => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await runReminderJobs(3);
  await manager.post(`/tags/${tag.id}/acknowledgements`, {});
  await uploadEvents(manager, tag, [event]);
  const phone = await registerPhone();

  await runReminderJobs(1);

  expect(await readReminders(phone)).toHaveLength(1);
});

test('keeps one reminder for an offline phone', async () => {
  (await registerPhone()).close();
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await runReminderJobs(2);

  const { backlog } = await registerPhone();

  expect(backlog).toMatchObject([{ kind: 'opened' }, { kind: 'reminder' }]);
});

test("acknowledgement deletes an offline phone's reminder", async () => {
  (await registerPhone()).close();
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await runReminderJobs(1);
  await manager.post(`/tags/${tag.id}/acknowledgements`, {});

  const { backlog } = await registerPhone();

  expect(backlog).toMatchObject([{ kind: 'updated' }]);
});
