import { beforeEach, expect, test } from 'vitest';

import { profileTemplateSchema } from '@haulfinch/data';

import { getAllItems, registerTag } from '../support/server/apiFixtures';

const CHILLED = {
  name: 'Chilled',
  thresholds: { tempC: { enabled: true, min: 2, max: 8 } },
  loggingIntervalS: 300,
};
const FROZEN = {
  name: 'Frozen',
  description: 'Fish',
  thresholds: { tempC: { enabled: true, max: -18 } },
  loggingIntervalS: 600,
};
const NAME_CONFLICT = {
  status: 409,
  body: { fieldErrors: { name: 'Another template already has this name' } },
};

export function defineTemplateTests() {
  let template;
  let path;
  beforeEach(async ({ manager }) => {
    template = await manager.post('/templates', CHILLED);
    path = `/templates/${template.id}`;
  });

  test('lists a created template for a driver', async ({ driver }) => {
    expect(await getAllItems(driver, '/templates')).toEqual([
      profileTemplateSchema.parse(template),
    ]);
  });

  test('stores a retried creation once', async ({ manager }) => {
    await manager.post('/templates', { ...CHILLED, id: template.id });

    expect(await getAllItems(manager, '/templates')).toMatchObject([CHILLED]);
  });

  test('replaces every field on an edit', async ({ manager }) => {
    await manager.put(path, FROZEN);

    expect(await getAllItems(manager, '/templates')).toMatchObject([
      { ...FROZEN, id: template.id },
    ]);
  });

  test('refuses a creation with a taken name', async ({ manager }) => {
    await expect(
      manager.post('/templates', { ...FROZEN, name: ' CHILLED' }),
    ).rejects.toMatchObject(NAME_CONFLICT);
  });

  test('refuses an edit to a taken name', async ({ manager }) => {
    await manager.post('/templates', FROZEN);

    await expect(manager.put(path, FROZEN)).rejects.toMatchObject(
      NAME_CONFLICT,
    );
  });

  test('refuses a min above the max', async ({ manager }) => {
    const thresholds = { tempC: { enabled: true, min: 8, max: 2 } };

    await expect(
      manager.put(path, { ...CHILLED, thresholds }),
    ).rejects.toMatchObject({ status: 400 });
  });

  test('an edit changes no tag', async ({ manager }) => {
    const tag = await registerTag(manager, { profileId: template.id });

    await manager.put(path, FROZEN);

    expect(await manager.get(`/tags/${tag.id}`)).toEqual(tag);
  });

  test("a deletion only clears a tag's profileId, in a new revision", async ({
    manager,
  }) => {
    const tag = await registerTag(manager, { profileId: template.id });

    await manager.delete(path);

    expect(await manager.get(`/tags/${tag.id}`)).toEqual({
      ...tag,
      profileId: null,
      revision: tag.revision + 1,
    });
  });

  test('an edit does not restore a deleted template', async ({ manager }) => {
    await manager.delete(path);

    await expect(manager.put(path, FROZEN)).rejects.toMatchObject({
      status: 404,
    });
    expect(await getAllItems(manager, '/templates')).toEqual([]);
  });

  test('refuses every write by a driver', async ({ driver }) => {
    const refusal = { status: 403 };

    await expect(driver.post('/templates', FROZEN)).rejects.toMatchObject(
      refusal,
    );
    await expect(driver.put(path, FROZEN)).rejects.toMatchObject(refusal);
    await expect(driver.delete(path)).rejects.toMatchObject(refusal);
  });
}
