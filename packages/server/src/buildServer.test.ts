import { afterAll, expect, test } from 'vitest';

import { signInAsNewManager } from '../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../test/support/server/startTestServer';
import { createJsonClient } from '../../../test/support/server/testServerClient';

const server = await startTestServer();
afterAll(server.stop);

test('reports its health without a session', async () => {
  expect(await createJsonClient(server.serverUrl).get('/health')).toEqual({
    status: 'ok',
  });
});

test.each([
  ['/unknown', 404, 'notFound'],
  ['/tags/%E0', 400, 'invalidRequest'],
  ['/tags/7', 400, 'invalidInput'],
  ['/tags?limit=501', 400, 'invalidInput'],
  ['/alerts?cursor=%00', 400, 'invalidCursor'],
])('GET %s answers %i %s', async (path, status, code) => {
  const manager = await signInAsNewManager(server);

  await expect(manager.get(path)).rejects.toMatchObject({
    status,
    body: { code },
  });
});
