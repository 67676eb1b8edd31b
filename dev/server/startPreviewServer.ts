import { once } from 'node:events';
import http from 'node:http';

import {
  createServer,
  type InlineConfig,
  mergeConfig,
  type ProxyOptions,
} from 'vite';

import { API_PROXY_PATH, CONTROL_PROXY_PATH, LOOPBACK_HOST } from './addresses';
import { createViteConfig } from './createViteConfig';
import { getListeningPort } from './getListeningPort';

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  controlUrl: string;
  viteOverrides?: InlineConfig;
}

export async function startPreviewServer({
  port,
  apiUrl,
  controlUrl,
  viteOverrides = {},
}: PreviewServerOptions) {
  // Vite's own HTTP server exits the process on SIGTERM, before the API has
  // closed, so Vite runs as middleware.
  const httpServer = http.createServer().listen(port, LOOPBACK_HOST);
  await once(httpServer, 'listening');

  const config: InlineConfig = {
    ...createViteConfig(),
    server: {
      middlewareMode: { server: httpServer },
      ws: { server: httpServer },
      proxy: {
        ...createProxyRule(API_PROXY_PATH, apiUrl),
        ...createProxyRule(CONTROL_PROXY_PATH, controlUrl),
      },
    },
  };
  try {
    const vite = await createServer(mergeConfig(config, viteOverrides));
    httpServer.on('request', vite.middlewares);
    return {
      url: `http://${LOOPBACK_HOST}:${getListeningPort(httpServer)}`,
      async close() {
        httpServer.close().closeAllConnections();
        await vite.close();
      },
    };
  } catch (error) {
    httpServer.close();
    throw error;
  }
}

function createProxyRule(
  pathPrefix: string,
  target: string,
): Record<string, ProxyOptions> {
  return {
    [`${pathPrefix}/`]: {
      target,
      ws: true,
      rewrite: path => path.slice(pathPrefix.length),
    },
  };
}
