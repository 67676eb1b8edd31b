import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import {
  buildEvent,
  getAllItems,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { registerPushSocket } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';
import { startServer } from '../../startServer';
import { createUser } from '../accounts/queries';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager, { name: 'Vaccines' });
});

async function signInAsSecondManager() {
  const { orgId, email } = manager.user;
  const user = await createUser(server.database, {
    orgId,
    email: `second.${email}`,
    role: 'manager',
  });
  return server.signIn(user.email);
}

function acknowledgeTag(session = manager, note = 'Called the driver') {
  return session.post(`/tags/${tag.id}/acknowledgements`, { note });
}

async function acknowledgeViolation(value) {
  await uploadEvents(manager, tag, [buildEvent(1, value)]);
  await acknowledgeTag();
}

test('acknowledges all open incidents of the tag', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9), buildEvent(60, 9)]);

  expect(await acknowledgeTag()).toEqual({ acknowledgedCount: 2 });
});

test('a second manager does not overwrite the first', async () => {
  await acknowledgeViolation(9);

  await acknowledgeTag(await signInAsSecondManager(), 'On it');

  expect(await getAllItems(manager, '/incidents')).toMatchObject([
    {
      isOpen: false,
      acknowledgement: {
        acknowledgedByEmail: manager.user.email,
        note: 'Called the driver',
      },
    },
  ]);
});

test.each([
  [true, 'Insulin'],
  [false, 'Vaccines'],
])(
  'filters by isOpen=%s, and counts the open incidents',
  async (isOpen, tagName) => {
    await uploadEvents(
      manager,
      await registerTag(manager, { name: 'Insulin' }),
      [buildEvent(1, 9)],
    );

    await acknowledgeViolation(9);

    expect(await manager.get(`/incidents?isOpen=${isOpen}`)).toMatchObject({
      items: [{ tagName }],
      openCount: 1,
    });
  },
);

test('announces an acknowledgement to a socket on another server', async () => {
  const secondServer = await startServer(server.config);
  onTestFinished(secondServer.close);
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  const phone = await registerPushSocket(secondServer.url, manager);

  await acknowledgeTag();

  expect(await phone.readMessage()).toEqual({
    type: 'acknowledged',
    deviceId: tag.deviceId,
  });
});

test.each([
  [8.5, false],
  [8.6, true],
  [1.9, true],
])('after 8.3 was acknowledged, %s makes isOpen %s', async (value, isOpen) => {
  await acknowledgeViolation(8.3);

  await uploadEvents(manager, tag, [buildEvent(2, value)]);

  expect(await getAllItems(manager, '/incidents')).toMatchObject([
    { isOpen, acknowledgement: { note: 'Called the driver' } },
  ]);
});

test('a gradual rise reopens at twice the acknowledged excess', async () => {
  await acknowledgeViolation(9);
  await uploadEvents(manager, tag, [buildEvent(2, 9.9)]);

  await uploadEvents(manager, tag, [buildEvent(3, 10)]);

  expect(await getAllItems(manager, '/incidents')).toMatchObject([
    { isOpen: true },
  ]);
});

test('a violation of another incident in the batch does not reopen', async () => {
  await acknowledgeViolation(9);

  await uploadEvents(manager, tag, [buildEvent(2, 9), buildEvent(90, 20)]);

  expect(await getAllItems(manager, '/incidents')).toMatchObject([
    { isOpen: true },
    { isOpen: false },
  ]);
});

test('reopening moves the incident to the top', async () => {
  await acknowledgeViolation(9);
  await uploadEvents(manager, tag, [buildEvent(90, 9)]);

  await uploadEvents(manager, tag, [buildEvent(2, 15)]);

  expect(await getAllItems(manager, '/incidents')).toMatchObject([
    { highestValue: 15 },
    { highestValue: 9 },
  ]);
});

test.each([
  ['an escalation without a new alert', [buildEvent(2, 16)], 'reopened', 16],
  [
    'an escalation in a new alert',
    [buildEvent(10, 9), buildEvent(20, 16)],
    'reopened',
    16,
  ],
  ['a crossing of the other threshold', [buildEvent(2, 1)], 'reopened', 1],
  [
    'a new alert without escalation',
    [buildEvent(10, 9), buildEvent(20, 9)],
    'updated',
    12,
  ],
])('delivers %s once', async (_, events, kind, value) => {
  await acknowledgeViolation(12);
  const phone = await registerPushSocket(server.serverUrl, manager);

  await uploadEvents(manager, tag, events);

  expect(await phone.readMessage()).toMatchObject({
    deliveries: [{ kind, event: { value } }],
  });
});
