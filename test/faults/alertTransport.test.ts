import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { CleanupStack } from '../../dev/server/CleanupStack';
import { stopPhones } from '../support/app/startPhone';
import { blockDeliveryClaims } from '../support/faults/blockDeliveryClaims';
import {
  createAlertScenario,
  getDisplayedTitles,
} from '../support/faults/createAlertScenario';
import { startCluster } from '../support/faults/startCluster';
import { TcpProxy } from '../support/faults/TcpProxy';
import { waitUntil } from '../support/waitUntil';

const TITLE = 'Vaccines — Temperature 9.2 °C, above 8 °C';

const cleanup = new CleanupStack();
let cluster, databaseProxy, uploadServer, socketServer;

beforeAll(async () => {
  cluster = await startCluster(cleanup);
  databaseProxy = await TcpProxy.start(cluster.databaseUrl);
  cleanup.defer(() => databaseProxy.close());
  [uploadServer, socketServer] = await Promise.all([
    cluster.startServer(),
    cluster.startServer({ databaseUrl: databaseProxy.url }),
  ]);
});
afterEach(() => {
  stopPhones();
  vi.useRealTimers();
});
afterAll(() => cleanup.dispose());

function createTwoProcessScenario() {
  return createAlertScenario({
    database: cluster.database,
    uploadServerUrl: uploadServer.url,
    socketServerUrl: socketServer.url,
  });
}

function waitForListenConnection() {
  return waitUntil(() => databaseProxy.findConnections('LISTEN "outbox"')[0]);
}

test('displays an alert once when the socket is on another server process', async () => {
  const { phones, ...scenario } = await createTwoProcessScenario();

  await scenario.uploadViolations('Vaccines');
  await scenario.waitForReceipts();

  expect(phones.map(getDisplayedTitles)).toEqual([[TITLE], [TITLE]]);
});

test('displays an alert once when the server is killed between commit and send', async () => {
  const server = await cluster.startServer();
  const { phones, proxy, ...scenario } = await createAlertScenario({
    database: cluster.database,
    uploadServerUrl: server.url,
    socketServerUrl: server.url,
  });
  const lock = await blockDeliveryClaims(cluster.database);
  await scenario.uploadViolations('Vaccines');
  await lock.waitForBlockedClaim();

  await server.kill();
  await lock.release();
  expect(phones.map(getDisplayedTitles)).toEqual([[], []]);
  proxy.targetUrl = socketServer.url;
  await scenario.waitForReceipts();

  expect(phones.map(getDisplayedTitles)).toEqual([[TITLE], [TITLE]]);
});

test('displays an alert once when the LISTEN connection drops with its notification', async () => {
  const { phones, ...scenario } = await createTwoProcessScenario();
  const connection = await waitForListenConnection();
  connection.toClient.discard();
  await scenario.uploadViolations('Vaccines');
  await waitUntil(() => connection.toClient.discardedText.includes('outbox'));

  connection.destroy();
  await waitForListenConnection();
  await scenario.waitForReceipts();

  expect(phones.map(getDisplayedTitles)).toEqual([[TITLE], [TITLE]]);
});

test('displays an alert once when the socket is half open', async () => {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
  });
  const { phones, ...scenario } = await createTwoProcessScenario();
  const connections = scenario.getPushConnections();
  for (const { toClient, toServer } of connections) {
    toClient.discard();
    toServer.discard();
  }
  await scenario.uploadViolations('Vaccines');
  for (const { toClient } of connections) {
    await waitUntil(() => toClient.discardedText.includes('Vaccines'));
  }

  await vi.advanceTimersByTimeAsync(55_000);
  await scenario.waitForReceipts();

  expect(connections).toHaveLength(2);
  expect(phones.map(getDisplayedTitles)).toEqual([[TITLE], [TITLE]]);
});

test('displays an alert once when its receipt is lost', async () => {
  const { phones, ...scenario } = await createTwoProcessScenario();
  const connections = scenario.getPushConnections();
  for (const { toServer } of connections) toServer.discard();
  await scenario.uploadViolations('Vaccines');
  for (const { toServer } of connections) {
    await waitUntil(() => toServer.discardedText !== '');
  }
  expect(phones.map(getDisplayedTitles)).toEqual([[TITLE], [TITLE]]);
  expect(await scenario.getDeliveries()).toMatchObject([
    { receivedAt: null },
    { receivedAt: null },
  ]);

  for (const connection of connections) connection.destroy();
  await scenario.waitForReceipts();

  expect(phones.map(getDisplayedTitles)).toEqual([[TITLE], [TITLE]]);
});

test('displays an alert once, by polling, when the LISTEN connection is half open', async ({
  onTestFinished,
}) => {
  const { phones, ...scenario } = await createTwoProcessScenario();
  const connection = await waitForListenConnection();
  onTestFinished(() => connection.destroy());
  connection.toClient.discard();

  await scenario.uploadViolations('Vaccines');
  await scenario.waitForReceipts();

  expect(connection.toClient.discardedText).toContain('outbox');
  expect(phones.map(getDisplayedTitles)).toEqual([[TITLE], [TITLE]]);
});
