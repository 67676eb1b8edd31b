import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  getTimeAfterSetup,
  registerTag,
  signInAsNewManager,
} from '../../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager);
});

const buildEvents = tagSeqs => tagSeqs.map(tagSeq => buildEvent(tagSeq, 5));

function uploadAnchoredBatch(events, sequenceEpoch = 0) {
  const body = { sequenceEpoch, anchorEvent: events[0], events };
  return manager.post(`/tags/${tag.id}/events`, body);
}

test('finds the duplicates of a batch with gaps', async () => {
  await uploadAnchoredBatch(buildEvents([1, 2, 5, 9]));

  const response = await uploadAnchoredBatch(buildEvents([2, 3, 7, 9]));

  expect(response).toMatchObject({ insertedCount: 2, duplicateCount: 2 });
});

test('finds a duplicate whose tag clock is invalid', async () => {
  const events = [buildEvent(1, 5, { occurredAt: '1970-01-01T00:05:00Z' })];
  await uploadAnchoredBatch(events);

  const response = await uploadAnchoredBatch(events);

  expect(response).toMatchObject({ insertedCount: 0, duplicateCount: 1 });
});

test('finds a duplicate in an epoch that is 20 counter resets old', async () => {
  await uploadAnchoredBatch(buildEvents([1]));
  await uploadAnchoredBatch(buildEvents([2]), 20);

  const response = await uploadAnchoredBatch(buildEvents([1]));

  expect(response).toMatchObject({ insertedCount: 0, duplicateCount: 1 });
});

test('stores a known tagSeq with another time under the next epoch', async () => {
  await uploadAnchoredBatch(buildEvents([1]));

  const response = await uploadAnchoredBatch([
    buildEvent(1, 5, { occurredAt: getTimeAfterSetup(60) }),
  ]);

  expect(response).toMatchObject({
    insertedCount: 1,
    tag: { sequenceEpoch: 1 },
  });
});
