import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';

import { startTestServer } from '../support/server/startTestServer';

const INITIALIZATION_CHANNEL = 'fastify.initialization';

/** Starts the real server, and lists the routes that it registers. */
export async function startServerWithRouteList() {
  const routes: string[] = [];

  function recordRoutes(message: unknown) {
    // The first instance is the API. The second is the tests' control server.
    unsubscribe(INITIALIZATION_CHANNEL, recordRoutes);
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', ({ method, url }) => {
      routes.push(...[method].flat().map(name => `${name} ${url}`));
    });
  }

  subscribe(INITIALIZATION_CHANNEL, recordRoutes);
  const server = await startTestServer();
  // Fastify derives a HEAD route, with the same hooks, from each GET route.
  const declaredRoutes = routes.map(route => route.replace(/^HEAD/, 'GET'));
  return { ...server, routes: [...new Set(declaredRoutes)] };
}
