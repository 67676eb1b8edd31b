// The .tsx extension selects Jest, which resolves axios's browser build.
import { once } from 'node:events';
import { createServer } from 'node:http';

import axios from 'axios';
import { WebSocketServer } from 'ws';

import { nodeTransports } from './nodeTransports';

const server = createServer((request, response) => request.pipe(response));
const getHost = () => `127.0.0.1:${server.address().port}`;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('sends a request from the React Native test environment', async () => {
  const client = axios.create({ adapter: nodeTransports.httpAdapter });

  const { data } = await client.post(`http://${getHost()}`, { value: 9.2 });

  expect(data).toEqual({ value: 9.2 });
});

test('opens a WebSocket from the React Native test environment', async () => {
  new WebSocketServer({ server }).on('connection', peer => peer.close(4000));

  const webSocket = nodeTransports.createWebSocket(`ws://${getHost()}`);

  const [code] = await once(webSocket, 'close');
  expect(code).toBe(4000);
});
