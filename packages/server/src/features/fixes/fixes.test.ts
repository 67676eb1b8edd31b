import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  getTimeAfterSetup,
  registerTag,
  signInAsNewManager,
} from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager);
});

function buildFix(minute, overrides = {}) {
  return {
    lat: 52,
    lng: 13,
    accuracyM: 10,
    recordedAt: getTimeAfterSetup(minute),
    ...overrides,
  };
}

const uploadFixes = fixes => manager.post(`/tags/${tag.id}/fixes`, { fixes });

test('stores a retried fix once', async () => {
  const fix = buildFix(1, { id: randomUUID() });
  await uploadFixes([fix]);

  const response = await uploadFixes([fix, buildFix(6)]);

  expect(response).toMatchObject({ insertedCount: 1, duplicateCount: 1 });
});

test('rejects a fix outside the globe', async () => {
  const response = await uploadFixes([buildFix(1, { lat: 91 })]);

  expect(response).toMatchObject({
    insertedCount: 0,
    rejected: [{ index: 0 }],
  });
});

test('a late fix does not move the tag back', async () => {
  await uploadFixes([buildFix(10, { lat: 48 })]);

  const response = await uploadFixes([buildFix(5)]);

  expect(response.tag).toMatchObject({
    lastLat: 48,
    lastSeenAt: '2024-06-10T08:10:00.000Z',
  });
});

test('clamps a fix from the future to the present', async () => {
  const response = await uploadFixes([
    buildFix(0, { recordedAt: '2999-01-01T00:00:00Z' }),
  ]);

  expect(Date.parse(response.tag.lastPositionAt)).toBeLessThanOrEqual(
    Date.now(),
  );
});
