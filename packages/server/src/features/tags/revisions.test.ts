import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  registerTag,
  signInAsNewManager,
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

test('omits the revisions while the digest is current', async () => {
  const { digest } = await manager.get('/tags/revisions');

  const response = await manager.get(`/tags/revisions?digest=${digest}`);

  expect(response).toEqual({ digest, revisions: null });
});

test("lists the organisation's revisions after a change", async () => {
  const { digest } = await manager.get('/tags/revisions');
  await manager.patch(`/tags/${tag.id}`, { name: 'Insulin' });

  const response = await manager.get(`/tags/revisions?digest=${digest}`);

  expect(response.revisions).toEqual({ [tag.id]: 1 });
});

test("lists only the organisation's tags among the requested ids", async () => {
  await registerTag(manager);
  const otherTag = await registerTag(await signInAsNewManager(server));

  const page = await manager.get(`/tags?ids=${tag.id},${otherTag.id}`);

  expect(page.items).toEqual([tag]);
});
