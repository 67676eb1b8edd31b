import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { tagSchema } from '@haulfinch/data';

import { getAllItems, registerTag } from '../support/server/apiFixtures';

const DELIVERY = {
  dueAt: '2024-06-12T10:00:00.000Z',
  deliveredAt: '2024-06-12T11:00:00.000Z',
};

export function defineTagTests() {
  test('returns a registered tag', async ({ driver, tag }) => {
    expect(await driver.get(`/tags/${tag.id}`)).toEqual(tagSchema.parse(tag));
  });

  test('lists tags in pages, newest first', async ({ driver }) => {
    await registerTag(driver, { name: 'Tulips' });

    expect(await getAllItems(driver, '/tags', 1)).toMatchObject([
      { name: 'Tulips' },
      { name: 'Pallet 7' },
    ]);
  });

  test('registers a deviceId once', async ({ driver, tag }) => {
    const secondTag = await registerTag(driver, { deviceId: tag.deviceId });

    expect(secondTag.id).toBe(tag.id);
  });

  test('reports a taken name', async ({ driver }) => {
    expect(
      await driver.get(
        '/tags/availability?deviceId=000000000001&name=PALLET 7',
      ),
    ).toEqual({ deviceOwner: 'none', isNameAvailable: false });
  });

  test('refuses a rename to a taken name', async ({ driver }) => {
    const { id } = await registerTag(driver);

    await expect(
      driver.patch(`/tags/${id}`, { name: 'pallet 7' }),
    ).rejects.toMatchObject({
      status: 409,
      body: { fieldErrors: { name: 'Another tag already has this name' } },
    });
  });

  test('increments the revision on a change', async ({ driver, tag }) => {
    await driver.patch(`/tags/${tag.id}`, { name: 'Tulips' });

    const { revisions } = await driver.get('/tags/revisions');

    expect(revisions).toEqual({ [tag.id]: tag.revision + 1 });
  });

  test('keeps dueAt and deliveredAt across a rename', async ({
    driver,
    tag,
  }) => {
    await driver.patch(`/tags/${tag.id}`, DELIVERY);

    expect(
      await driver.patch(`/tags/${tag.id}`, { name: 'Tulips' }),
    ).toMatchObject(DELIVERY);
  });

  test('clears dueAt and deliveredAt with null', async ({ driver, tag }) => {
    await driver.patch(`/tags/${tag.id}`, DELIVERY);

    await driver.patch(`/tags/${tag.id}`, { dueAt: null, deliveredAt: null });

    expect(await driver.get(`/tags/${tag.id}`)).toMatchObject({
      dueAt: null,
      deliveredAt: null,
    });
  });

  test('stores the battery of a sighting', async ({ driver, tag }) => {
    await driver.post('/sightings', {
      id: randomUUID(),
      seenAt: new Date().toISOString(),
      position: null,
      sightings: [{ tagId: tag.id, batteryPct: 42 }],
    });

    expect(await driver.get(`/tags/${tag.id}`)).toMatchObject({
      batteryPct: 42,
    });
  });
}
