import { afterAll, beforeEach, expect, test } from 'vitest';

import { MINUTE_MS } from '@haulfinch/data';

import {
  buildEvent,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { runJobs } from '../../../../../test/support/server/jobFixtures';
import { registerPushSocket } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager, { name: 'Vaccines' });
});

function runReminderJobs() {
  return runJobs(server.database, tag.orgId, 'sendReminder', 15 * MINUTE_MS);
}

async function registerOfflinePhone() {
  const socket = await registerPushSocket(server.serverUrl, manager);
  socket.close();
}

async function getPendingReminders() {
  const { backlog } = await registerPushSocket(server.serverUrl, manager);
  return backlog.filter(delivery => delivery.kind === 'reminder');
}

test("acknowledging one tag keeps another tag's pending reminder", async () => {
  const otherTag = await registerTag(manager, { name: 'Insulin' });
  await registerOfflinePhone();
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await uploadEvents(manager, otherTag, [buildEvent(1, 9)]);
  await runReminderJobs();

  await manager.post(`/tags/${tag.id}/acknowledgements`, {});

  expect(await getPendingReminders()).toMatchObject([{ tagName: 'Insulin' }]);
});

test("reminds of a newer incident after an older incident's last reminder", async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await runReminderJobs();
  await runReminderJobs();
  await uploadEvents(manager, tag, [buildEvent(60, 10)]);
  await runReminderJobs();
  await registerOfflinePhone();

  await runReminderJobs();

  expect(await getPendingReminders()).toMatchObject([{ event: { value: 10 } }]);
});
