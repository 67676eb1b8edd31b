import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  getAllItems,
  getTimeAfterSetup,
  registerTag,
  signInAsNewManager,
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
beforeEach(async () => {
  ({ manager, driver: member } = await signInAsNewTeam(server));
});

const promoteUser = (actor, { user }) =>
  actor.patch(`/users/${user.id}`, { role: 'manager' });
const demoteUser = (actor, { user }) =>
  actor.patch(`/users/${user.id}`, { role: 'driver' });
const removeUser = (actor, { user }) => actor.delete(`/users/${user.id}`);
const addDriver = (actor, email) =>
  actor.post('/users', { email, role: 'driver' });

const CHANGES = [
  { name: 'demotion', applyChange: demoteUser, closeCode: 4403 },
  { name: 'removal', applyChange: removeUser, closeCode: 4401 },
];

test('an added member can sign in', async () => {
  const user = await addDriver(manager, ' New@Test.example ');

  expect((await server.signIn('new@test.example')).user).toEqual(user);
});

test.each(['the same', 'another'])(
  'refuses an address that is taken in %s organisation',
  async scope => {
    const actor =
      scope === 'another' ? await signInAsNewManager(server) : manager;
    const { email } = member.user;

    await expect(addDriver(actor, email)).rejects.toMatchObject({
      status: 409,
      body: { fieldErrors: { email: `${email} already has an account` } },
    });
  },
);

test('omits a removed member from the list', async () => {
  await removeUser(manager, member);

  expect(await getAllItems(manager, '/users', 1)).toEqual([manager.user]);
});

test('removal ends sessions, also if the member is added again', async () => {
  await removeUser(manager, member);
  await addDriver(manager, member.user.email);

  await expect(member.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('removal invalidates a sign-in code', async () => {
  const { email } = member.user;
  await member.post('/auth/code', { email });
  const code = await server.waitForSignInCode(email);

  await removeUser(manager, member);

  await expect(
    member.post('/auth/verify', { email, code }),
  ).rejects.toMatchObject({ status: 401 });
});

test('removal keeps the history', async () => {
  const tag = await registerTag(member);
  await uploadEvents(member, tag, [buildEvent(1, 5)]);

  await removeUser(manager, member);

  const detail = await manager.get(
    `/tags/${tag.id}/events/detail?tagSeq=1&sensor=tempC&occurredAt=${getTimeAfterSetup(1)}`,
  );
  expect(detail.readByEmail).toBe(member.user.email);
});

test('removal frees the address for another organisation', async () => {
  const otherManager = await signInAsNewManager(server);
  await removeUser(manager, member);

  await addDriver(otherManager, member.user.email);

  const { user } = await server.signIn(member.user.email);
  expect(user.orgId).toBe(otherManager.user.orgId);
});

test('adding a removed member again does not revive a session', async () => {
  // The state after a sign-in that raced with the removal.
  await server.database
    .updateTable('users')
    .set({ removedAt: getTimeAfterSetup(0) })
    .where('id', '=', member.user.id)
    .execute();

  await addDriver(manager, member.user.email);

  await expect(member.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('adding a removed member again restores the id', async () => {
  await removeUser(manager, member);

  expect((await addDriver(manager, member.user.email)).id).toBe(member.user.id);
});

test.for(CHANGES)(
  '$name closes the push socket',
  async ({ applyChange, closeCode }) => {
    await promoteUser(manager, member);
    const socket = await registerPushSocket(server.serverUrl, member);

    await applyChange(manager, member);

    expect(await socket.closeCode).toBe(closeCode);
  },
);

test.for(CHANGES)('$name stops alert e-mails', async ({ applyChange }) => {
  await promoteUser(manager, member);
  const tag = await registerTag(manager);

  await applyChange(manager, member);
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await runJobs(server.database, tag.orgId, 'sendAlertEmail');

  const messages = server.inbox
    .getMessages()
    .filter(({ subject }) => subject.includes(tag.name));
  expect(messages).toMatchObject([{ to: manager.user.email }]);
});

test.for(CHANGES)(
  'refuses the $name of the last manager',
  async ({ applyChange }) => {
    await expect(applyChange(manager, manager)).rejects.toMatchObject({
      status: 409,
      body: { code: 'lastManager' },
    });
  },
);

test.for(CHANGES)(
  'a concurrent mutual $name leaves one manager',
  async ({ applyChange }) => {
    await promoteUser(manager, member);

    const results = await Promise.allSettled([
      applyChange(manager, member),
      applyChange(member, manager),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  },
);
