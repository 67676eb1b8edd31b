import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import {
  buildTagBody,
  getAllItems,
  registerTag,
  signInAsNewManager,
} from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

const TEMPLATE = { name: 'Chilled', thresholds: {}, loggingIntervalS: 300 };

function getAvailability(session, { deviceId, name }) {
  const query = new URLSearchParams({ deviceId, name });
  return session.get(`/tags/availability?${query}`);
}

test('returns a registered tag unchanged when it is read back', async () => {
  const manager = await signInAsNewManager(server);
  const id = randomUUID();

  const tag = await registerTag(manager, { id, setupTagSeq: 4_294_967_295 });

  expect(tag).toMatchObject({ id, condition: 'unknown', revision: 0 });
  expect(await manager.get(`/tags/${id}`)).toEqual(tag);
});

test('returns the existing tag for a deviceId that the organisation has', async () => {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);

  const repeatedTag = await registerTag(manager, {
    deviceId: tag.deviceId,
    name: 'Other',
  });

  expect(repeatedTag).toEqual(tag);
});

test('parallel set-ups of one device make one tag', async () => {
  const manager = await signInAsNewManager(server);
  const body = buildTagBody();

  await Promise.all([1, 2, 3, 4].map(() => manager.post('/tags', body)));

  expect(await getAllItems(manager, '/tags')).toHaveLength(1);
});

test.each([
  ['deviceId', 'deviceTaken'],
  ['id', 'idTaken'],
])("refuses another organisation's %s", async (field, code) => {
  const foreignTag = await registerTag(await signInAsNewManager(server));
  const manager = await signInAsNewManager(server);

  await expect(
    registerTag(manager, { [field]: foreignTag[field] }),
  ).rejects.toMatchObject({ status: 409, body: { code } });
});

test('appends the last digits of the deviceId to a taken name', async () => {
  const manager = await signInAsNewManager(server);
  await registerTag(manager, { name: 'VACCINES' });

  const secondTag = await registerTag(manager, {
    name: 'Vaccines',
    deviceId: 'A1B2C3D4E5F6',
  });
  const thirdTag = await registerTag(manager, {
    name: 'Vaccines',
    deviceId: '00000000E5F6',
  });

  expect([secondTag.name, thirdTag.name]).toEqual([
    'Vaccines E5F6',
    'Vaccines E5F6-2',
  ]);
});

test('refuses a rename to a taken name', async () => {
  const manager = await signInAsNewManager(server);
  await registerTag(manager, { name: 'Vaccines' });
  const tag = await registerTag(manager);

  await expect(
    manager.patch(`/tags/${tag.id}`, { name: ' vaccines ' }),
  ).rejects.toMatchObject({
    status: 409,
    body: { fieldErrors: { name: 'Another tag already has this name' } },
  });
});

test('stores an update as the next revision', async () => {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);
  const changes = { name: 'Berries', calibration: { x: 0, y: 0.1, z: 1 } };

  await manager.patch(`/tags/${tag.id}`, changes);

  expect(await manager.get(`/tags/${tag.id}`)).toEqual({
    ...tag,
    ...changes,
    revision: 1,
  });
});

test('treats a null field of an update as absent', async () => {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);

  const updatedTag = await manager.patch(`/tags/${tag.id}`, {
    name: null,
    thresholds: null,
    batteryPct: null,
  });

  expect(updatedTag).toEqual({ ...tag, revision: 1 });
});

test("keeps the profileId of the organisation's template", async () => {
  const manager = await signInAsNewManager(server);
  const template = await server.createTemplate(manager.user.orgId, TEMPLATE);

  const tag = await registerTag(manager, { profileId: template.id });

  expect(tag.profileId).toBe(template.id);
});

test("stores another organisation's profileId as null", async () => {
  const { orgId } = await server.createOrganisation();
  const template = await server.createTemplate(orgId, TEMPLATE);

  const tag = await registerTag(await signInAsNewManager(server), {
    profileId: template.id,
  });

  expect(tag.profileId).toBeNull();
});

test('accepts a configuration change with an unknown profileId', async () => {
  const manager = await signInAsNewManager(server);
  const { id } = await registerTag(manager);

  const tag = await manager.patch(`/tags/${id}`, {
    loggingIntervalS: 60,
    profileId: randomUUID(),
  });

  expect(tag).toMatchObject({ loggingIntervalS: 60, profileId: null });
});

test('names the invalid field', async () => {
  const manager = await signInAsNewManager(server);
  const thresholds = { tempC: { enabled: true, min: 8, max: 2 } };

  await expect(registerTag(manager, { thresholds })).rejects.toMatchObject({
    status: 400,
    body: { fieldErrors: { 'thresholds.tempC.min': 'min must be below max' } },
  });
});

test('reports no owner for an unregistered deviceId', async () => {
  const manager = await signInAsNewManager(server);

  const { deviceOwner } = await getAvailability(manager, buildTagBody());

  expect(deviceOwner).toBe('none');
});

test("reports the organisation's own deviceId", async () => {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);

  const { deviceOwner } = await getAvailability(manager, tag);

  expect(deviceOwner).toBe('ownOrganisation');
});

test("reports another organisation's deviceId", async () => {
  const foreignTag = await registerTag(await signInAsNewManager(server));
  const manager = await signInAsNewManager(server);

  const { deviceOwner } = await getAvailability(manager, foreignTag);

  expect(deviceOwner).toBe('otherOrganisation');
});

test("reports another tag's name as unavailable in any letter case", async () => {
  const manager = await signInAsNewManager(server);
  await registerTag(manager, { name: 'Berries' });

  const { isNameAvailable } = await getAvailability(
    manager,
    buildTagBody({ name: 'berries' }),
  );

  expect(isNameAvailable).toBe(false);
});

test("reports a tag's own name as available", async () => {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);

  const { isNameAvailable } = await getAvailability(manager, tag);

  expect(isNameAvailable).toBe(true);
});

test('reports a name used in another organisation as available', async () => {
  await registerTag(await signInAsNewManager(server), { name: 'Fish' });
  const manager = await signInAsNewManager(server);

  const { isNameAvailable } = await getAvailability(
    manager,
    buildTagBody({ name: 'Fish' }),
  );

  expect(isNameAvailable).toBe(true);
});

test('pages through tags, newest first', async () => {
  const manager = await signInAsNewManager(server);
  for (const name of ['A', 'B', 'C']) await registerTag(manager, { name });

  const tags = await getAllItems(manager, '/tags', 2);

  expect(tags.map(tag => tag.name)).toEqual(['C', 'B', 'A']);
});
