import { randomBytes } from 'node:crypto';

import websocket from '@fastify/websocket';
import Fastify from 'fastify';

import { MINUTE_MS, SECOND_MS } from '@haulfinch/data';
import type { Database } from '@haulfinch/server';

import { FakeTag, type FakeTagState } from '../fakes/bluetooth';
import { LOOPBACK_HOST } from './addresses';
import {
  addTagsBodySchema,
  type InboxEntry,
  logEventBodySchema,
} from './controlContract';
import type { FakeTagStore } from './FakeTagStore';

const DEVICE_ID_BYTE_COUNT = 6;

interface ControlServerOptions {
  database: Database;
  tagStore: FakeTagStore;
  getInboxEntries(): InboxEntry[];
}

interface TagRoute {
  Params: { deviceId: string };
}

/** Serves the inbox and the fake tags, without authentication, on loopback. */
export async function startControlServer({
  database,
  tagStore,
  getInboxEntries,
}: ControlServerOptions) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(websocket);

  server.get('/inbox', async () => getInboxEntries());

  server.get('/tag-names', async () => {
    const rows = await database
      .selectFrom('tags')
      .select(['deviceId', 'name'])
      .execute();
    return Object.fromEntries(rows.map(row => [row.deviceId, row.name]));
  });

  server.get('/tags', async () => tagStore.getStates());

  server.get('/tags/changes', { websocket: true }, socket => {
    const sendStates = (states: FakeTagState[]) =>
      socket.send(JSON.stringify(states));
    sendStates(tagStore.getStates());
    socket.on('close', tagStore.onChange(sendStates));
  });

  server.post('/tags', async ({ body }) => {
    const { count } = addTagsBodySchema.parse(body);
    const tags = Array.from({ length: count }, createUnconfiguredTag);
    await tagStore.saveTags(tags);
    return tags.map(tag => tag.state);
  });

  server.patch<TagRoute & { Body: Partial<FakeTagState> }>(
    '/tags/:deviceId',
    ({ params, body }) =>
      tagStore.modifyTag(params.deviceId, tag => tag.update(body)),
  );

  server.post<TagRoute>('/tags/:deviceId/events', async ({ params, body }) => {
    const { sensor, value, ageMinutes } = logEventBodySchema.parse(body);
    const ts = Math.floor((Date.now() - ageMinutes * MINUTE_MS) / SECOND_MS);
    await tagStore.modifyTag(params.deviceId, tag =>
      tag.logEvent({ sensor, value, ts }),
    );
  });

  const url = await server.listen({ host: LOOPBACK_HOST, port: 0 });
  return { url, close: () => server.close() };
}

function createUnconfiguredTag(): FakeTag {
  const deviceId = randomBytes(DEVICE_ID_BYTE_COUNT).toString('hex');
  return new FakeTag({ deviceId: deviceId.toUpperCase() });
}
