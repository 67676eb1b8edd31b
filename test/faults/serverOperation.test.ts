import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createDatabase, migrateToLatest } from '@haulfinch/server';

import { addJobs } from '../../packages/server/src/jobs/addJobs';
import { startProductionServer } from '../support/faults/startProductionServer';
import { TcpProxy } from '../support/faults/TcpProxy';
import {
  buildFix,
  registerTag,
  signInAsNewManager,
  uploadFixes,
} from '../support/server/apiFixtures';
import { createTestDatabase } from '../support/server/createTestDatabase';
import { registerPushSocket } from '../support/server/registerPushSocket';
import { startTestServer } from '../support/server/startTestServer';
import { createJsonClient } from '../support/server/testServerClient';

const TIMEOUT_MS = 20_000;
const ID = '00000000-0000-4000-8000-000000000001';
const JOB = {
  task: 'markAlertsFailed',
  payload: { orgId: ID, alertIds: [ID] },
};

const testServer = await startTestServer();
afterAll(testServer.stop);
const { config } = testServer;

async function spawnServer(databaseUrl = config.databaseUrl) {
  const server = await startProductionServer({
    ...config,
    databaseUrl,
    recordsLog: true,
  });
  onTestFinished(server.kill);
  return server;
}

async function lockTable({ pool }, table) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${table}`);
  return {
    release: () => client.query('ROLLBACK'),
    waitForBlockedQuery: () =>
      vi.waitUntil(async () => {
        const { rowCount } = await pool.query(
          'SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))',
          [client.processID],
        );
        return rowCount > 0;
      }, TIMEOUT_MS),
  };
}

/** The only server of a new database, which it reaches through a proxy. */
async function startProxiedServer() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const database = createDatabase(url);
  onTestFinished(() => database.destroy());
  const proxy = await TcpProxy.start(url);
  onTestFinished(() => proxy.close());
  const server = await spawnServer(proxy.url);
  return {
    ...server,
    database,
    api: createJsonClient(server.url, 'unknown-token'),
    disconnectDatabase() {
      proxy.isRefusing = true;
      for (const connection of proxy.findConnections('')) connection.destroy();
    },
    reconnectDatabase() {
      proxy.isRefusing = false;
    },
  };
}

test('SIGTERM finishes a request in flight and exits with code 0', async () => {
  const server = await spawnServer();
  const manager = await signInAsNewManager(testServer);
  const socket = await registerPushSocket(server.url, manager);
  const lock = await lockTable(testServer.database, 'templates');
  const response = createJsonClient(server.url, manager.token).get(
    '/templates',
  );
  await lock.waitForBlockedQuery();

  server.sendSignal('SIGTERM');
  await socket.closeCode;
  await lock.release();

  expect(await response).toEqual({ items: [], nextCursor: null });
  expect(await server.exitCode).toBe(0);
});

test('SIGTERM finishes sending a sign-in code', async () => {
  const server = await spawnServer();
  const { managerEmail: email } = await testServer.createOrganisation();
  await createJsonClient(server.url).post('/auth/code', { email });

  server.sendSignal('SIGTERM');

  expect(await testServer.waitForSignInCode(email)).toMatch(/^\d{6}$/);
});

test('two processes start together on an empty database', async () => {
  const { url: databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);

  const servers = await Promise.all([
    spawnServer(databaseUrl),
    spawnServer(databaseUrl),
  ]);

  for (const { url } of servers)
    expect(await createJsonClient(url).get('/health')).toEqual({
      status: 'ok',
    });
});

test('eight concurrent migrations of an empty database all succeed', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const databases = Array.from({ length: 8 }, () => createDatabase(url));
  for (const database of databases) onTestFinished(() => database.destroy());

  const results = await Promise.allSettled(databases.map(migrateToLatest));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test.each(['/health', '/tags'])(
  'GET %s answers 503 while PostgreSQL is unavailable',
  async path => {
    const server = await startProxiedServer();

    server.disconnectDatabase();

    await expect(server.api.get(path)).rejects.toMatchObject({
      status: 503,
      body: { code: 'databaseUnavailable' },
    });
  },
);

test('requests and jobs recover after PostgreSQL was lost during a job', async () => {
  const server = await startProxiedServer();
  const lock = await lockTable(server.database, 'alerts');
  await addJobs(server.database, [JOB]);
  await lock.waitForBlockedQuery();
  server.disconnectDatabase();
  await server.waitForLog(/The job runner failed/);
  await lock.release();

  server.reconnectDatabase();
  await addJobs(server.database, [{ ...JOB, key: 'after-recovery' }]);

  const findJob = () =>
    server.database.pool.query(
      "SELECT FROM graphile_worker.jobs WHERE key = 'after-recovery'",
    );
  await expect
    .poll(findJob, { timeout: TIMEOUT_MS })
    .toMatchObject({ rowCount: 0 });
  expect(await server.api.get('/health')).toEqual({ status: 'ok' });
});

test('the log has no token, code, e-mail address, position or tag name', async () => {
  const server = await spawnServer();
  const api = createJsonClient(server.url);
  const { managerEmail: email } = await testServer.createOrganisation();

  await api.post('/auth/code', { email });
  const code = await testServer.waitForSignInCode(email);
  const { token } = await api.post('/auth/verify', { email, code });
  const manager = createJsonClient(server.url, token);
  const tag = await registerTag(manager, { name: 'Vaccines' });
  await uploadFixes(manager, tag, [buildFix(1, 52.520008)]);
  await manager.get(
    `/tags/availability?name=Vaccines&deviceId=${tag.deviceId}`,
  );
  await server.waitForLog(/tags\/availability/);

  for (const value of [token, email, '52.520008', 'Vaccines'])
    expect(server.getLog()).not.toContain(value);
  expect(server.getLog()).not.toMatch(new RegExp(`\\b${code}\\b`));
});
