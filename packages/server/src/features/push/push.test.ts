import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import {
  buildEvent,
  getAllItems,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { openPushSocket } from '../../../../../test/support/server/openPushSocket';
import { PUSH_TOKEN } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';
import { buildServer } from '../../buildServer';
import { startServer } from '../../startServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager);
});

function buildRegistration(session, pushToken = PUSH_TOKEN) {
  return { type: 'register', sessionToken: session.token, pushToken };
}

async function registerPhone(
  session,
  {
    serverUrl = server.serverUrl,
    pushToken = PUSH_TOKEN,
    autoPong = true,
  } = {},
) {
  const phone = await openPushSocket(serverUrl, { autoPong });
  phone.sendMessage(buildRegistration(session, pushToken));
  expect(await phone.readMessage()).toEqual({ type: 'registered' });
  return phone;
}

async function readDeliveries(phone) {
  const message = await phone.readMessage();
  return message.type === 'synchronized'
    ? readDeliveries(phone)
    : message.deliveries;
}

async function disconnectPhone(phone) {
  phone.close();
  await phone.closeCode;
}

function uploadViolation(minute = 1) {
  return uploadEvents(manager, tag, [buildEvent(minute, 9.2)]);
}

function waitForAlertStatus(status) {
  return expect
    .poll(() => getAllItems(manager, '/alerts'), { timeout: 10_000 })
    .toMatchObject([{ status }]);
}

async function confirmNextDelivery(phone) {
  const [delivery] = await readDeliveries(phone);
  phone.sendMessage({ type: 'receipt', deliveryIds: [delivery.id] });
  await waitForAlertStatus('sent');
}

/** Intervals that start after this call only run when the test advances them. */
function installFakeIntervals() {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

async function startServerWithoutPolling() {
  installFakeIntervals();
  const secondServer = await startServer(server.config);
  onTestFinished(secondServer.close);
  return secondServer.url;
}

test("delivers an alert to each of a manager's phones", async () => {
  const phones = [
    await registerPhone(manager),
    await registerPhone(manager, { pushToken: 'second-installation' }),
  ];

  await uploadViolation();

  for (const phone of phones) {
    expect(await readDeliveries(phone)).toMatchObject([
      {
        tagName: tag.name,
        deviceId: tag.deviceId,
        kind: 'opened',
        incidentStartedAt: '2024-06-10T08:01:00.000Z',
        event: { value: 9.2, thresholdMax: 8 },
        incidentViolationCount: 1,
      },
    ]);
  }
});

test('notifies the server that holds the socket', async () => {
  const phone = await registerPhone(manager, {
    serverUrl: await startServerWithoutPolling(),
  });

  await uploadViolation();

  expect(await readDeliveries(phone)).toHaveLength(1);
});

test('delivers an alert that was raised while LISTEN was disconnected', async () => {
  const phone = await registerPhone(manager, {
    serverUrl: await startServerWithoutPolling(),
  });
  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
  `.execute(server.database);

  await uploadViolation();

  expect(await readDeliveries(phone)).toHaveLength(1);
});

test('a receipt marks the alert sent and its event forwarded', async () => {
  const phone = await registerPhone(manager);
  await uploadViolation();

  await confirmNextDelivery(phone);

  expect(await getAllItems(manager, `/tags/${tag.id}/events`)).toMatchObject([
    { forwarded: true },
  ]);
});

test('sends a delivery without a receipt again on reconnect', async () => {
  const phone = await registerPhone(manager);
  await uploadViolation();
  const deliveries = await readDeliveries(phone);
  await disconnectPhone(phone);

  const reconnectedPhone = await registerPhone(manager);

  expect(await readDeliveries(reconnectedPhone)).toEqual(deliveries);
});

test('does not send a delivery again after its receipt', async () => {
  const phone = await registerPhone(manager);
  await uploadViolation();
  await confirmNextDelivery(phone);
  const reconnectedPhone = await registerPhone(manager);

  await uploadViolation(60);

  expect(await readDeliveries(reconnectedPhone)).toMatchObject([
    { event: { tagSeq: 60 } },
  ]);
});

test('does not send a delivery twice on one connection', async () => {
  const phone = await registerPhone(manager);
  await uploadViolation();
  await readDeliveries(phone);

  await uploadViolation(60);

  expect(await readDeliveries(phone)).toMatchObject([
    { event: { tagSeq: 60 } },
  ]);
});

test('sends a backlog oldest first, 500 deliveries to a message', async () => {
  await disconnectPhone(await registerPhone(manager));
  await uploadEvents(
    manager,
    tag,
    Array.from({ length: 501 }, (_, index) => buildEvent(index * 20, 9)),
  );

  const phone = await registerPhone(manager);

  expect(await readDeliveries(phone)).toHaveLength(500);
  expect(await readDeliveries(phone)).toMatchObject([
    { event: { tagSeq: 10_000 } },
  ]);
});

test("does not deliver another organisation's alert", async () => {
  const phone = await registerPhone(manager);
  const otherManager = await signInAsNewManager(server);
  await uploadEvents(otherManager, await registerTag(otherManager), [
    buildEvent(1, 20),
  ]);

  await uploadViolation();

  expect(await readDeliveries(phone)).toMatchObject([{ tagId: tag.id }]);
});

test('marks the alert failed and closes the socket when the send throws', async () => {
  const failingServer = buildServer({
    database: server.database,
    mailer: { sendMail: vi.fn() },
    pushSender: { sendDeliveries: () => Promise.reject(new Error('EPIPE')) },
    photoDirectory: server.config.photoDirectory,
    logLevel: 'silent',
  });
  onTestFinished(() => failingServer.close());
  const serverUrl = await failingServer.listen({ host: '127.0.0.1', port: 0 });
  const phone = await registerPhone(manager, { serverUrl });

  await uploadViolation();

  expect(await phone.closeCode).toBe(1011);
  await waitForAlertStatus('failed');
});

test('sign-out closes the socket', async () => {
  const phone = await registerPhone(manager);

  await manager.post('/auth/sign-out');

  expect(await phone.closeCode).toBe(4401);
});

test('closes the socket on a receipt before registration', async () => {
  const phone = await openPushSocket(server.serverUrl);

  phone.sendMessage({ type: 'receipt', deliveryIds: [] });

  expect(await phone.closeCode).toBe(4400);
});

test('sends a heartbeat after 25 s', async () => {
  installFakeIntervals();
  const phone = await registerPhone(manager);
  await phone.readMessage();

  vi.advanceTimersByTime(25_000);

  expect(await phone.readMessage()).toEqual({ type: 'heartbeat' });
});

test('terminates a socket that does not answer a ping', async () => {
  installFakeIntervals();
  const phone = await registerPhone(manager, { autoPong: false });

  vi.advanceTimersByTime(50_000);

  expect(await phone.closeCode).toBe(1006);
});
