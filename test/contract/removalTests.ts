import { beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  buildFix,
  getAllItems,
  registerTag,
  uploadEvents,
  uploadFixes,
} from '../support/server/apiFixtures';
import { uploadPhoto } from '../support/server/photoFixtures';

const READ_PATHS = ['', '/events', '/timeline', '/track', '/photos'];

export function defineRemovalTests() {
  beforeEach(async ({ manager, tag }) => {
    await manager.delete(`/tags/${tag.id}`);
  });

  test('omits the tag from the list and the revisions', async ({ manager }) => {
    expect(await getAllItems(manager, '/tags')).toEqual([]);
    expect((await manager.get('/tags/revisions')).revisions).toEqual({});
  });

  test('lists only removed tags with isRemoved', async ({ manager, tag }) => {
    await registerTag(manager);

    const { items } = await manager.get('/tags?isRemoved=true');

    expect(items).toMatchObject([
      { id: tag.id, removedAt: expect.any(String) },
    ]);
  });

  test('changes nothing when repeated', async ({ manager, tag }) => {
    const expectedTag = await manager.get(`/tags/${tag.id}`);

    expect(await manager.delete(`/tags/${tag.id}`)).toBeNull();
    expect(await manager.get(`/tags/${tag.id}`)).toEqual(expectedTag);
  });

  test('reports the name and deviceId as available', async ({
    driver,
    tag,
  }) => {
    expect(
      await driver.get(
        `/tags/availability?deviceId=${tag.deviceId}&name=Tulips`,
      ),
    ).toMatchObject({ deviceOwner: 'none' });
    expect(
      await driver.get(
        '/tags/availability?deviceId=000000000001&name=Pallet 7',
      ),
    ).toMatchObject({ isNameAvailable: true });
  });

  test('registers the name and deviceId as a new tag', async ({
    driver,
    tag,
  }) => {
    const newTag = await registerTag(driver, {
      deviceId: tag.deviceId,
      name: 'Pallet 7',
    });

    expect(newTag).toMatchObject({ name: 'Pallet 7', removedAt: null });
    expect(newTag.id).not.toBe(tag.id);
  });

  test("accepts a driver's queued uploads", async ({
    driver,
    manager,
    tag,
  }) => {
    await driver.patch(`/tags/${tag.id}`, { name: 'Tulips' });
    await uploadFixes(driver, tag, [buildFix(1, 52)]);
    await uploadPhoto(driver, tag);

    expect(await manager.get(`/tags/${tag.id}`)).toMatchObject({
      name: 'Tulips',
      lastLat: 52,
      removedAt: expect.any(String),
    });
    expect(await getAllItems(manager, `/tags/${tag.id}/photos`)).toHaveLength(
      1,
    );
  });

  test('lists the alert of a queued violation for managers only', async ({
    driver,
    manager,
    tag,
  }) => {
    await uploadEvents(driver, tag, [buildEvent(1, 9.2)]);

    expect(await getAllItems(manager, '/alerts')).toMatchObject([
      { tagId: tag.id },
    ]);
    expect(await getAllItems(driver, '/alerts')).toEqual([]);
  });

  test.for(READ_PATHS)(
    'serves /tags/:id%s to managers only',
    async (suffix, { driver, manager, tag }) => {
      const path = `/tags/${tag.id}${suffix}`;

      await expect(manager.get(path)).resolves.toBeTruthy();
      await expect(driver.get(path)).rejects.toMatchObject({ status: 404 });
    },
  );

  test('refuses a removal by a driver', async ({ driver, tag }) => {
    await expect(driver.delete(`/tags/${tag.id}`)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('refuses a driver the list of removed tags', async ({ driver }) => {
    await expect(driver.get('/tags?isRemoved=true')).rejects.toMatchObject({
      status: 403,
    });
  });
}
