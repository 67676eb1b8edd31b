import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { timelineEntrySchema } from '@haulfinch/data';

import {
  buildEvent,
  buildFix,
  getAllItems,
  uploadEvents,
  uploadFixes,
} from '../support/server/apiFixtures';

/** Omits the changes of condition and configuration, which the fake lacks. */
async function describeTimeline(session, tag, query) {
  const { items } = await session.get(`/tags/${tag.id}/timeline?${query}`);
  return timelineEntrySchema
    .array()
    .parse(items)
    .flatMap(entry => {
      if (entry.kind === 'event') return [`event ${entry.event.value}`];
      return entry.kind === 'fix' ? [`fix ${entry.fix.lat}`] : [];
    });
}

export function defineHistoryTests() {
  test('counts new, stored and invalid events', async ({ driver, tag }) => {
    await uploadEvents(driver, tag, [buildEvent(1, 5)]);

    const result = await uploadEvents(driver, tag, [
      buildEvent(1, 5),
      buildEvent(2, 9.2),
      {},
    ]);

    expect(result).toMatchObject({
      insertedCount: 1,
      duplicateCount: 1,
      rejected: [{ index: 2 }],
      tag: { condition: 'violation' },
    });
  });

  test("lists one sensor's events, newest first", async ({ driver, tag }) => {
    await uploadEvents(driver, tag, [
      buildEvent(1, 5),
      buildEvent(2, 3, { sensor: 'shockG' }),
      buildEvent(3, 9.2),
    ]);

    const { items } = await driver.get(`/tags/${tag.id}/events?sensor=tempC`);

    expect(items).toMatchObject([
      { value: 9.2, thresholdMax: 8, isViolation: true },
      { value: 5, thresholdMax: 8, isViolation: false },
    ]);
  });

  test('stores a retried fix once', async ({ driver, tag }) => {
    const fixes = [{ ...buildFix(1, 52), id: randomUUID() }];
    await uploadFixes(driver, tag, fixes);

    expect(await uploadFixes(driver, tag, fixes)).toMatchObject({
      insertedCount: 0,
      duplicateCount: 1,
      tag: { lastLat: 52 },
    });
  });

  test('limits the timeline to a range, both ends included', async ({
    driver,
    tag,
  }) => {
    await uploadEvents(driver, tag, [
      buildEvent(1, 3),
      buildEvent(2, 4),
      buildEvent(4, 5),
    ]);
    await uploadFixes(driver, tag, [
      buildFix(1, 51),
      buildFix(3, 52),
      buildFix(4, 53),
    ]);

    const entries = await describeTimeline(
      driver,
      tag,
      'from=2024-06-10T08:02:00Z&to=2024-06-10T08:03:00Z',
    );

    expect(entries).toEqual(['fix 52', 'event 4']);
  });

  test('keeps violations and fixes with excludesOrdinaryEvents', async ({
    driver,
    tag,
  }) => {
    await uploadEvents(driver, tag, [buildEvent(1, 5), buildEvent(2, 9.2)]);
    await uploadFixes(driver, tag, [buildFix(3, 52)]);

    const entries = await describeTimeline(
      driver,
      tag,
      'excludesOrdinaryEvents=true',
    );

    expect(entries).toEqual(['fix 52', 'event 9.2']);
  });

  test('groups violations at 0, 10 and 20 min into two alerts', async ({
    driver,
    tag,
  }) => {
    for (const minuteCount of [0, 10, 20]) {
      await uploadEvents(driver, tag, [buildEvent(minuteCount, 9.2)]);
    }

    expect(await getAllItems(driver, '/alerts')).toMatchObject([
      { occurredAt: '2024-06-10T08:20:00.000Z', violationCount: 1 },
      { occurredAt: '2024-06-10T08:00:00.000Z', violationCount: 2 },
    ]);
  });
}
