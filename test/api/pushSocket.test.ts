import { once } from 'node:events';

import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { PUSH_TOKEN } from '../support/server/registerPushSocket';
import { startTestServer } from '../support/server/startTestServer';
import { createTenant } from './createTenant';
import {
  applyMutations,
  FUZZ_PARAMETERS,
  FUZZ_TEST_OPTIONS,
  mutationsArbitrary,
} from './mutations';
import { readTenantRows } from './readTenantRows';

const server = await startTestServer();
afterAll(server.stop);

let tenant;
beforeEach(async () => {
  tenant = await createTenant(server);
});

function buildRegistration(sessionToken) {
  return { type: 'register', sessionToken, pushToken: PUSH_TOKEN };
}

function buildReceipt() {
  return { type: 'receipt', deliveryIds: [tenant.pushSocket.backlog[0].id] };
}

/**
 * Returns the close code. The server handles frames in order, so an invalid
 * last frame makes it close with 4400 if it has accepted the others.
 */
async function sendFrames(frames) {
  const socket = new WebSocket(`${server.serverUrl}/push`);
  await once(socket, 'open');
  for (const frame of [...frames, 'invalid']) socket.send(frame);
  const [closeCode] = await once(socket, 'close');
  return closeCode;
}

function sendMessages(messages) {
  return sendFrames(messages.map(message => JSON.stringify(message) ?? ''));
}

test('closes with 4401 for an unknown session', async () => {
  expect(await sendMessages([buildRegistration('unknown')])).toBe(4401);
});

test('closes with 4403 for a driver', async () => {
  expect(await sendMessages([buildRegistration(tenant.driver.token)])).toBe(
    4403,
  );
});

test("records a receipt for the device's own delivery", async () => {
  await sendMessages([buildRegistration(tenant.manager.token), buildReceipt()]);

  const { items } = await tenant.manager.get('/alerts');
  expect(items).toMatchObject([{ status: 'sent' }]);
});

test("ignores a receipt for another organisation's delivery", async () => {
  const { manager: otherManager } = await createTenant(server);
  const expectedRows = await readTenantRows(server.database, tenant.orgId);

  await sendMessages([buildRegistration(otherManager.token), buildReceipt()]);

  expect(await readTenantRows(server.database, tenant.orgId)).toEqual(
    expectedRows,
  );
});

test('closes with 1009 for a message over 32 KiB', async () => {
  expect(await sendFrames(['a'.repeat(32 * 1024 + 1)])).toBe(1009);
});

test(
  'no mutated message causes an internal error',
  FUZZ_TEST_OPTIONS,
  async () => {
    const messages = [buildRegistration(tenant.manager.token), buildReceipt()];

    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, async mutations => {
        const closeCode = await sendMessages(
          applyMutations(messages, mutations),
        );

        expect(closeCode).toBeOneOf([1009, 4400, 4401]);
      }),
      FUZZ_PARAMETERS,
    );
  },
);

test('closes with 4400 for arbitrary frames', FUZZ_TEST_OPTIONS, async () => {
  const frameArbitrary = fc.oneof(fc.uint8Array(), fc.string(), fc.json());

  await fc.assert(
    fc.asyncProperty(fc.array(frameArbitrary), async frames => {
      expect(await sendFrames(frames)).toBe(4400);
    }),
    FUZZ_PARAMETERS,
  );
});
