import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@app': path.join(import.meta.dirname, 'App/app') } },
  test: {
    include: ['**/*.test.ts'],
    // The adapters load React Native, so Jest runs their tests.
    exclude: ['**/node_modules/**', 'App/app/modules/**'],
    // Each test server opens up to 21 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
