import { afterAll, expect, test } from 'vitest';

import {
  buildEvent,
  getAllItems,
  registerTag,
  signInAsNewTeam,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

test('an event that an earlier set-up re-evaluates keeps its readBy', async () => {
  const { manager, driver } = await signInAsNewTeam(server);
  const tag = await registerTag(manager, { setupTagSeq: 1 });
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);

  await registerTag(driver, { deviceId: tag.deviceId });

  expect(await getAllItems(manager, `/tags/${tag.id}/events`)).toMatchObject([
    { isViolation: true, readBy: manager.user.id },
  ]);
});
