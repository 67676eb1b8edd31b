import { afterAll, beforeEach, expect, test } from 'vitest';

import { MINUTE_MS } from '@haulfinch/data';

import {
  buildEvent,
  registerTag,
  signInAsNewTeam,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { runJobs } from '../../../../../test/support/server/jobFixtures';
import { registerPushSocket } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let member;
let tag;
beforeEach(async () => {
  ({ manager, driver: member } = await signInAsNewTeam(server));
  await promoteMember();
  tag = await registerTag(manager, { name: 'Vaccines' });
});

function promoteMember() {
  return manager.patch(`/users/${member.user.id}`, { role: 'manager' });
}

function getMemberAlertEmails() {
  return server.inbox
    .getMessages()
    .filter(
      ({ to, subject }) =>
        to === member.user.email && subject.startsWith('Vaccines'),
    );
}

test("a repeated promotion keeps the manager's pending deliveries", async () => {
  (await registerPushSocket(server.serverUrl, member)).close();
  await uploadEvents(manager, tag, [buildEvent(1, 9), buildEvent(60, 10)]);

  await promoteMember();

  const { backlog } = await registerPushSocket(server.serverUrl, member);
  expect(backlog.map(({ event }) => event.value)).toEqual([9, 10]);
});

test('sends no pending digest to a removed manager', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await runJobs(server.database, tag.orgId, 'sendAlertEmail');
  await uploadEvents(manager, tag, [buildEvent(60, 10)]);

  await manager.delete(`/users/${member.user.id}`);
  await runJobs(server.database, tag.orgId, 'sendAlertEmail', 5 * MINUTE_MS);

  expect(getMemberAlertEmails()).toMatchObject([
    { subject: 'Vaccines — Temperature 9 °C, above 8 °C' },
  ]);
});
