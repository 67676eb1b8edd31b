import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildFix,
  registerTag,
  signInAsNewManager,
  uploadFixes,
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

test('stores a retried fix once', async () => {
  const fix = { ...buildFix(1, 52), id: randomUUID() };
  await uploadFixes(manager, tag, [fix]);

  const response = await uploadFixes(manager, tag, [fix, buildFix(6, 52)]);

  expect(response).toMatchObject({ insertedCount: 1, duplicateCount: 1 });
});

test('rejects a fix with latitude 91', async () => {
  const response = await uploadFixes(manager, tag, [buildFix(1, 91)]);

  expect(response).toMatchObject({
    insertedCount: 0,
    rejected: [{ index: 0 }],
  });
});

test('a late fix does not move the tag back', async () => {
  await uploadFixes(manager, tag, [buildFix(10, 48)]);

  const response = await uploadFixes(manager, tag, [buildFix(5, 52)]);

  expect(response.tag).toMatchObject({
    lastLat: 48,
    lastSeenAt: '2024-06-10T08:10:00.000Z',
  });
});

test('clamps a fix from the future to the present', async () => {
  const response = await uploadFixes(manager, tag, [
    { ...buildFix(0, 52), recordedAt: '2999-01-01T00:00:00Z' },
  ]);

  expect(Date.parse(response.tag.lastPositionAt)).toBeLessThanOrEqual(
    Date.now(),
  );
});
