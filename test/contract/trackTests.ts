import { expect, test } from 'vitest';

import { trackSchema } from '@haulfinch/data';

import {
  buildEvent,
  buildFix,
  registerTag,
  uploadEvents,
  uploadFixes,
} from '../support/server/apiFixtures';

const buildEventAt = (lat, tagSeq, value, sensor = 'tempC') =>
  buildEvent(tagSeq, value, { lat, lng: 13, sensor });

async function getTrack(session, tag, query = '') {
  const { path, violations } = trackSchema.parse(
    await session.get(`/tags/${tag.id}/track?${query}`),
  );
  return {
    latitudes: path.map(({ lat }) => lat),
    pinValues: violations.map(({ value }) => value),
  };
}

export function defineTrackTests() {
  test('is empty without positions', async ({ driver, tag }) => {
    await uploadEvents(driver, tag, [buildEvent(1, 9.2)]);

    expect(await getTrack(driver, tag)).toEqual({
      latitudes: [],
      pinValues: [],
    });
  });

  test("adds a read-out's position once, where there is no fix", async ({
    driver,
    tag,
  }) => {
    await uploadFixes(driver, tag, [buildFix(60, 53), buildFix(1, 51)]);
    await uploadEvents(driver, tag, [
      buildEventAt(40, 5, 5),
      buildEventAt(0, 30, 5),
      buildEventAt(0, 31, 5),
    ]);

    expect((await getTrack(driver, tag)).latitudes).toEqual([51, 0, 53]);
  });

  test('pins the worst violation of each position', async ({ driver, tag }) => {
    await uploadEvents(driver, tag, [
      buildEventAt(51, 1, 9),
      buildEventAt(51, 2, -3),
      buildEventAt(51, 3, 10),
      buildEventAt(52, 4, 8.5),
      buildEventAt(53, 5, 5),
    ]);

    expect((await getTrack(driver, tag)).pinValues).toEqual([-3, 8.5]);
  });

  test('compares sensors by the share of their range', async ({ driver }) => {
    const tag = await registerTag(driver, {
      thresholds: {
        shockG: { enabled: true, max: 5 },
        lightLux: { enabled: true, max: 100 },
      },
    });
    await uploadEvents(driver, tag, [
      buildEventAt(51, 1, 300, 'lightLux'),
      buildEventAt(51, 2, 15, 'shockG'),
    ]);

    expect((await getTrack(driver, tag)).pinValues).toEqual([15]);
  });

  test('is limited to a range', async ({ driver, tag }) => {
    await uploadFixes(driver, tag, [buildFix(1, 51), buildFix(60, 52)]);
    await uploadEvents(driver, tag, [
      buildEventAt(53, 120, 9),
      buildEventAt(54, 121, 10),
    ]);

    expect(
      await getTrack(
        driver,
        tag,
        'from=2024-06-10T09:00:00Z&to=2024-06-10T10:00:00Z',
      ),
    ).toEqual({ latitudes: [52, 53], pinValues: [9] });
  });

  test('samples 999 fixes evenly, with both ends', async ({ driver, tag }) => {
    await uploadFixes(
      driver,
      tag,
      Array.from({ length: 999 }, (_, index) => buildFix(index, index / 100)),
    );

    const { latitudes } = await getTrack(driver, tag);

    expect(latitudes).toHaveLength(500);
    expect([0, 1, 250, 499].map(index => latitudes[index])).toEqual([
      0, 0.02, 5, 9.98,
    ]);
  });

  test('keeps the 50 worst pins', async ({ driver, tag }) => {
    await uploadEvents(
      driver,
      tag,
      Array.from({ length: 60 }, (_, index) =>
        buildEventAt(index, index, 10 + index),
      ),
    );

    const { pinValues } = await getTrack(driver, tag);

    expect(pinValues).toHaveLength(50);
    expect([pinValues[0], pinValues[49]]).toEqual([69, 20]);
  });
}
