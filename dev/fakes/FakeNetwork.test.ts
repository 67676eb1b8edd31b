import { once } from 'node:events';
import { createServer } from 'node:http';

import axios from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';

import { FakeNetwork } from './FakeNetwork';
import { nodeTransports } from './nodeTransports';

let server, socketServer, host, network, client;

beforeEach(async () => {
  server = createServer((request, response) => {
    if (request.url === '/echo') request.pipe(response);
  });
  socketServer = new WebSocketServer({ server });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  host = `127.0.0.1:${server.address().port}`;
  network = new FakeNetwork(nodeTransports);
  client = axios.create({
    baseURL: `http://${host}`,
    adapter: network.httpAdapter,
  });
});

afterEach(() => {
  for (const socket of socketServer.clients) socket.terminate();
  server.closeAllConnections();
  server.close();
});

function openSocket() {
  const handlers = { onOpen: vi.fn(), onMessage: vi.fn(), onClose: vi.fn() };
  network.openSocket(`ws://${host}`, handlers);
  return handlers;
}

test('fails a request in airplane mode', async () => {
  network.setAirplaneMode(true);

  await expect(client.get('/echo')).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });
});

test('fails an in-flight request when airplane mode starts', async () => {
  const response = client.get('/unanswered');
  await once(server, 'request');

  network.setAirplaneMode(true);

  await expect(response).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('sends requests again after airplane mode', async () => {
  network.setAirplaneMode(true);
  network.setAirplaneMode(false);

  const { data } = await client.post('/echo', { value: 9.2 });

  expect(data).toEqual({ value: 9.2 });
});

test("reports the caller's abort as a cancellation", async () => {
  const controller = new AbortController();
  const response = client.get('/unanswered', { signal: controller.signal });
  await once(server, 'request');

  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

test('closes an open socket when airplane mode starts', async () => {
  const handlers = openSocket();
  await vi.waitUntil(() => handlers.onOpen.mock.calls.length > 0);

  network.setAirplaneMode(true);

  await vi.waitUntil(() => socketServer.clients.size === 0);
  expect(handlers.onClose.mock.calls).toEqual([[1006]]);
});

test('fails to open a socket in airplane mode', async () => {
  network.setAirplaneMode(true);

  const handlers = openSocket();

  await expect.poll(() => handlers.onClose.mock.calls).toEqual([[1006]]);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});

test('reports the current connection state, then each change', () => {
  const listener = vi.fn();
  network.onConnectionChange(listener);

  network.setAirplaneMode(true);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
