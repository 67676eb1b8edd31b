import type { FastifyInstance } from 'fastify';

/**
 * Fastify closes only the connections that are idle when shutdown begins. One
 * with a request in flight would delay it until the keep-alive timeout.
 */
export function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onResponse', async request => {
    if (isClosing) request.socket.destroySoon();
  });
}
