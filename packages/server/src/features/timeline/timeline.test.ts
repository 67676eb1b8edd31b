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

const getTimeline = limit =>
  getAllItems(manager, `/tags/${tag.id}/timeline`, limit);

function describeEntry(entry) {
  if (entry.kind === 'event') return entry.event.value;
  if (entry.kind !== 'conditionChange') return entry.kind;
  return `${entry.previousCondition} to ${entry.condition}`;
}

test('starts with the set-up', async () => {
  expect(await getTimeline()).toEqual([
    {
      id: expect.any(String),
      kind: 'configurationChange',
      occurredAt: '2024-06-10T08:00:00.000Z',
      previousConfiguration: null,
      configuration: { thresholds: tag.thresholds, loggingIntervalS: 300 },
      changedByEmail: manager.user.email,
    },
  ]);
});

test.each([1, 2, 3, 100])(
  'lists each condition change just after its cause, in pages of %i',
  async limit => {
    await uploadEvents(manager, tag, [
      buildEvent(1, 5),
      buildEvent(2, 7.5),
      buildEvent(3, 9),
      buildEvent(4, 12, { occurredAt: getTimeAfterSetup(3) }),
    ]);
    await manager.post(`/tags/${tag.id}/fixes`, {
      fixes: [
        { lat: 52, lng: 13, accuracyM: 5, recordedAt: getTimeAfterSetup(5) },
      ],
    });
    await manager.patch(`/tags/${tag.id}`, {
      loggingIntervalS: 60,
      configuredAt: getTimeAfterSetup(6),
    });

    const entries = await getTimeline(limit);

    expect(entries.map(describeEntry)).toEqual([
      'violation to ok',
      'configurationChange',
      'fix',
      12,
      'warning to violation',
      9,
      'ok to warning',
      7.5,
      'unknown to ok',
      5,
      'configurationChange',
    ]);
  },
);

test('records a retried configuration change once', async () => {
  const change = { loggingIntervalS: 60, configuredAt: getTimeAfterSetup(1) };
  await manager.patch(`/tags/${tag.id}`, change);

  await manager.patch(`/tags/${tag.id}`, change);

  expect(await getTimeline()).toMatchObject([
    { previousConfiguration: { loggingIntervalS: 300 } },
    { previousConfiguration: null },
  ]);
});

test('dates the condition of an empty read-out at that read-out', async () => {
  await manager.patch(`/tags/${tag.id}`, { lastReadAt: getTimeAfterSetup(7) });

  const [entry] = await getTimeline();

  expect(entry).toMatchObject({
    condition: 'ok',
    occurredAt: '2024-06-10T08:07:00.000Z',
  });
});

test('applies the filters to the changes of condition and configuration', async () => {
  await uploadEvents(manager, tag, [
    buildEvent(1, 5),
    buildEvent(2, 7.5),
    buildEvent(3, 9),
  ]);

  const { items } = await manager.get(
    `/tags/${tag.id}/timeline?excludesOrdinaryEvents=true&from=${getTimeAfterSetup(2)}`,
  );

  expect(items.map(describeEntry)).toEqual([
    'warning to violation',
    9,
    'ok to warning',
  ]);
});
