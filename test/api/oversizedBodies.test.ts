import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../support/server/startTestServer';
import { createTenant } from './createTenant';
import { ROUTE_TABLE } from './routeTable';
import { encodeRequest } from './sendRequest';

const MEBIBYTE = 2 ** 20;
const WRITE_ROWS = ROUTE_TABLE.filter(row => !row.route.startsWith('GET'));

const server = await startTestServer();
afterAll(server.stop);

let tenant;
beforeEach(async () => {
  tenant ??= await createTenant(server);
});

/** The body never ends, so a server that buffers it first cannot respond. */
async function sendUnfinishedRequest({ method, path }, headers, chunks) {
  const request = createRequest(server.serverUrl + path, {
    method,
    headers: { ...headers, authorization: `Bearer ${tenant.manager.token}` },
  });
  onTestFinished(() => void request.destroy());
  // The server can reset the connection after its response.
  request.on('error', () => {});
  request.flushHeaders();
  for (const chunk of chunks) request.write(chunk);
  const [response] = await once(request, 'response');
  return response.statusCode;
}

test.each(WRITE_ROWS)(
  '$route refuses a Content-Length of 16 MiB before the body arrives',
  async ({ route, buildInput }) => {
    const request = await encodeRequest(route, buildInput(tenant));
    const headers = {
      'content-type': request.contentType ?? 'application/json',
      'content-length': 16 * MEBIBYTE,
    };

    const status = await sendUnfinishedRequest(request, headers, []);

    expect(status).toBe(413);
  },
);

test.each(WRITE_ROWS)(
  '$route refuses chunked JSON once it exceeds 1 MiB',
  async ({ route, buildInput }) => {
    const request = await encodeRequest(route, buildInput(tenant));

    const status = await sendUnfinishedRequest(
      request,
      { 'content-type': 'application/json', 'transfer-encoding': 'chunked' },
      [' '.repeat(MEBIBYTE + 1)],
    );

    expect(status).toBe(413);
  },
);

test('refuses a chunked photo once it exceeds 15 MiB', async () => {
  const partHeader =
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

  const status = await sendUnfinishedRequest(
    { method: 'POST', path: `/tags/${tenant.tag.id}/photos` },
    { 'content-type': 'multipart/form-data; boundary=part' },
    [partHeader, Buffer.alloc(16 * MEBIBYTE)],
  );

  expect(status).toBe(413);
});
