import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { createSession } from '../../packages/server/src/features/auth/sessions';
import { startTestServer } from '../support/server/startTestServer';
import { applyCorruption, corruptionArbitrary } from './corruptions';
import { createTenant } from './createTenant';
import {
  applyMutations,
  FUZZ_PARAMETERS,
  FUZZ_TEST_OPTIONS,
  listExtremeMutations,
  mutationsArbitrary,
} from './mutations';
import { ROUTE_TABLE } from './routeTable';
import { encodeRequest, sendRequest } from './sendRequest';

const server = await startTestServer();
afterAll(server.stop);

const READ_ROWS = ROUTE_TABLE.filter(row => row.route.startsWith('GET'));
const WRITE_ROWS = ROUTE_TABLE.filter(row => !READ_ROWS.includes(row));
// A phone retries a queued upload for as long as it returns 5xx.
const UPLOAD_ROWS = ROUTE_TABLE.filter(row =>
  [
    'POST /tags',
    'PATCH /tags/:id',
    'POST /tags/:id/events',
    'POST /tags/:id/fixes',
    'POST /sightings',
  ].includes(row.route),
);

async function expectNoServerError(request, { manager }) {
  // A sign-out gets its own session, so that later requests are authenticated.
  const token = request.path.startsWith('/auth/sign-out')
    ? await createSession(server.database, manager.user)
    : manager.token;
  const { status } = await sendRequest(server.serverUrl, request, token);
  const { method, path, body } = request;
  expect(
    status,
    `${method} ${path} ${body?.subarray(0, 1000) ?? ''}`,
  ).toBeLessThan(500);
}

async function expectNoServerErrorOnReads(tenant) {
  for (const { route, buildInput } of READ_ROWS) {
    const request = await encodeRequest(route, buildInput(tenant));
    await expectNoServerError(request, tenant);
  }
}

async function fuzzRoute({ route, buildInput }, tenant) {
  await fc.assert(
    fc.asyncProperty(mutationsArbitrary, async mutations => {
      const input = applyMutations(buildInput(tenant), mutations);
      await expectNoServerError(await encodeRequest(route, input), tenant);
    }),
    FUZZ_PARAMETERS,
  );
  await fc.assert(
    fc.asyncProperty(corruptionArbitrary, async corruption => {
      const request = await encodeRequest(route, buildInput(tenant));
      await expectNoServerError(applyCorruption(request, corruption), tenant);
    }),
    FUZZ_PARAMETERS,
  );
}

let readTenant;

test.each(READ_ROWS)(
  'no malformed request to $route returns 5xx',
  FUZZ_TEST_OPTIONS,
  async row => {
    readTenant ??= await createTenant(server);

    await fuzzRoute(row, readTenant);
  },
);

test.each(WRITE_ROWS)(
  'no malformed request to $route returns 5xx, nor does a read after it',
  FUZZ_TEST_OPTIONS,
  async row => {
    const tenant = await createTenant(server);

    await fuzzRoute(row, tenant);

    await expectNoServerErrorOnReads(tenant);
  },
);

test.each(UPLOAD_ROWS)(
  'no extreme value in any field of $route returns 5xx, nor does a read after it',
  FUZZ_TEST_OPTIONS,
  async ({ route, buildInput }) => {
    const tenant = await createTenant(server);

    for (const mutation of listExtremeMutations(buildInput(tenant))) {
      const input = applyMutations(buildInput(tenant), [mutation]);
      await expectNoServerError(await encodeRequest(route, input), tenant);
    }

    await expectNoServerErrorOnReads(tenant);
  },
);
