// Requests whose body or query names another organisation's resource.
import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';

import {
  getTimeAfterSetup,
  registerTag,
  signInAsNewManager,
} from '../support/server/apiFixtures';
import { uploadPhoto } from '../support/server/photoFixtures';
import { PUSH_TOKEN } from '../support/server/registerPushSocket';
import { startTestServer } from '../support/server/startTestServer';
import { CONFIGURATION, createTenant } from './createTenant';
import { readTenantRows } from './readTenantRows';

const server = await startTestServer();
afterAll(server.stop);

let owner;
let otherManager;
let expectedRows;
beforeEach(async () => {
  [owner, otherManager] = await Promise.all([
    createTenant(server),
    signInAsNewManager(server),
  ]);
  expectedRows = await readTenantRows(server.database, owner.orgId);
});
afterEach(async () => {
  expect(await readTenantRows(server.database, owner.orgId)).toEqual(
    expectedRows,
  );
});

test('lists no tag for a foreign id', async () => {
  const page = await otherManager.get(`/tags?ids=${owner.tag.id}`);

  expect(page.items).toEqual([]);
});

test('lists no revision of a foreign tag', async () => {
  const { revisions } = await otherManager.get('/tags/revisions');

  expect(revisions).toEqual({});
});

test('reports a sighted foreign tag as unknown', async () => {
  const result = await otherManager.post('/sightings', {
    id: randomUUID(),
    seenAt: getTimeAfterSetup(60),
    position: { lat: 48, lng: 11, accuracyM: 5 },
    sightings: [{ tagId: owner.tag.id, batteryPct: 10 }],
  });

  expect(result).toEqual({
    insertedFixCount: 0,
    unknownTagIds: [owner.tag.id],
  });
});

test('does not link a tag to a foreign template', async () => {
  const { id } = await registerTag(otherManager);

  const tag = await otherManager.patch(`/tags/${id}`, {
    ...CONFIGURATION,
    profileId: owner.template.id,
  });

  expect(tag.profileId).toBeNull();
});

test.each(['id', 'deviceId'])('refuses a tag with a foreign %s', async key => {
  const response = registerTag(otherManager, { [key]: owner.tag[key] });

  await expect(response).rejects.toMatchObject({ status: 409 });
});

test('refuses a template with a foreign id', async () => {
  const response = otherManager.post('/templates', {
    ...CONFIGURATION,
    id: owner.template.id,
    name: 'Frozen',
  });

  await expect(response).rejects.toMatchObject({ status: 409 });
});

test('refuses a photo with a foreign id', async () => {
  const tag = await registerTag(otherManager);

  const response = uploadPhoto(otherManager, tag, { id: owner.photo.id });

  await expect(response).rejects.toMatchObject({ status: 409 });
});

test('refuses a member with a foreign e-mail address', async () => {
  const response = otherManager.post('/users', {
    email: owner.driver.user.email,
    role: 'manager',
  });

  await expect(response).rejects.toMatchObject({ status: 409 });
});

test('refuses a test delivery to a foreign push token', async () => {
  const response = otherManager.post('/push/test', { pushToken: PUSH_TOKEN });

  await expect(response).rejects.toMatchObject({ status: 409 });
});
