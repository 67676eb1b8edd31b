import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  registerTag,
  signInAsNewManager,
  signInAsNewTeam,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { uploadPhoto } from '../../../../../test/support/server/photoFixtures';
import { registerPushSocket } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let driver;
let tag;
beforeEach(async () => {
  ({ manager, driver } = await signInAsNewTeam(server));
  tag = await registerTag(driver);
});

const removeTag = () => manager.delete(`/tags/${tag.id}`);

test('acknowledges the open incidents', async () => {
  await uploadEvents(driver, tag, [buildEvent(1, 9)]);

  await removeTag();

  expect(await manager.get('/incidents')).toMatchObject({
    openCount: 0,
    items: [{ isOpen: false, acknowledgement: { note: 'Tag removed' } }],
  });
});

test('pushes the alert of a queued violation', async () => {
  (await registerPushSocket(server.serverUrl, manager)).close();
  await removeTag();

  await uploadEvents(driver, tag, [buildEvent(1, 9)]);

  const { backlog } = await registerPushSocket(server.serverUrl, manager);
  expect(backlog).toMatchObject([{ kind: 'opened', tagId: tag.id }]);
});

test('hides the incidents from a driver', async () => {
  await removeTag();

  await uploadEvents(driver, tag, [buildEvent(1, 9)]);

  expect(await driver.get('/incidents')).toMatchObject({
    openCount: 0,
    items: [],
  });
});

test('hides the photo files from a driver', async () => {
  const photo = await uploadPhoto(driver, tag);

  await removeTag();

  await expect(driver.get(`/photos/${photo.id}/file`)).rejects.toMatchObject({
    status: 404,
  });
});

test('answers a retried set-up with the removed tag, not its successor', async () => {
  const { id, deviceId } = tag;
  await removeTag();
  await registerTag(manager, { deviceId });

  expect(await registerTag(driver, { id, deviceId })).toMatchObject({
    id,
    removedAt: expect.any(String),
  });
});

test('frees the deviceId for another organisation', async () => {
  const otherManager = await signInAsNewManager(server);
  await removeTag();

  const newTag = await registerTag(otherManager, { deviceId: tag.deviceId });

  expect(newTag.orgId).toBe(otherManager.user.orgId);
});
