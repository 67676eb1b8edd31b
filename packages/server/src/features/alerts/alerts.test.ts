import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  getAllItems,
  getTimeAfterSetup,
  registerTag,
  signInAsNewManager,
  uploadEvents,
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

function uploadViolations(...minutes) {
  return uploadEvents(
    manager,
    tag,
    minutes.map(minute => buildEvent(minute, 9)),
  );
}

test('groups violations across uploads, and lists the newest alert first', async () => {
  await uploadViolations(0);

  await uploadViolations(0, 10, 20);

  expect(await getAllItems(manager, '/alerts', 1)).toMatchObject([
    {
      occurredAt: '2024-06-10T08:20:00.000Z',
      violationCount: 1,
      status: 'pending',
    },
    {
      occurredAt: '2024-06-10T08:00:00.000Z',
      violationCount: 2,
      status: 'pending',
    },
  ]);
});

test('an incident accumulates later uploads', async () => {
  await uploadEvents(manager, tag, [buildEvent(0, 1)]);

  await uploadEvents(manager, tag, [buildEvent(10, 12), buildEvent(20, 9)]);

  expect(await getAllItems(manager, '/incidents')).toMatchObject([
    {
      tagName: tag.name,
      startedAt: '2024-06-10T08:00:00.000Z',
      endedAt: '2024-06-10T08:20:00.000Z',
      violationCount: 3,
      alertCount: 2,
      lowestValue: 1,
      highestValue: 12,
      worstEvent: { tagSeq: 10, value: 12 },
    },
  ]);
});

test('lists the incident with the newest alert first', async () => {
  await uploadViolations(0);
  await uploadViolations(120);

  await uploadViolations(10, 20);

  expect(await getAllItems(manager, '/incidents', 1)).toMatchObject([
    { startedAt: '2024-06-10T08:00:00.000Z' },
    { startedAt: '2024-06-10T10:00:00.000Z' },
  ]);
});

test('does not group across a configuration change', async () => {
  await uploadViolations(1);
  await manager.patch(`/tags/${tag.id}`, {
    loggingIntervalS: 60,
    configuredAt: getTimeAfterSetup(2),
  });

  await uploadViolations(3);

  expect(await getAllItems(manager, '/incidents')).toHaveLength(2);
});

test('does not group across tags', async () => {
  await uploadViolations(1);

  await uploadEvents(manager, await registerTag(manager), [buildEvent(1, 9)]);

  expect(await getAllItems(manager, '/incidents')).toHaveLength(2);
});

test('raises no alert for the events of an earlier trip', async () => {
  const reusedTag = await registerTag(manager, { setupTagSeq: 1 });

  await uploadEvents(manager, reusedTag, [buildEvent(1, 20)]);

  expect(await getAllItems(manager, '/alerts')).toEqual([]);
});
