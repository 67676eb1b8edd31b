import performanceHooks from 'node:perf_hooks';

import { expect, onTestFinished, test, vi } from 'vitest';

// @fastify/under-pressure reads this function when it is loaded. `mean` is in ns.
vi.spyOn(performanceHooks, 'monitorEventLoopDelay').mockReturnValue({
  mean: 2e9,
  enable() {},
  disable() {},
  reset() {},
});
const { startTestServer } = await import('../support/server/startTestServer');

test('answers 503 with Retry-After while the event loop delay is 2 s', async () => {
  const server = await startTestServer({ logLevel: 'silent' });
  onTestFinished(server.stop);

  const response = await vi.waitUntil(async () => {
    const candidate = await fetch(`${server.serverUrl}/tags`);
    return candidate.status === 503 && candidate;
  }, 20_000);

  expect(response.headers.get('retry-after')).toBe('10');
  expect(await response.json()).toEqual({
    code: 'overloaded',
    message: 'The server is busy. Try again shortly.',
  });
});
