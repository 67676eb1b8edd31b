import type { WebsocketPluginOptions } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';

import {
  PUSH_CLOSE_CODES,
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_SOCKET_PATH,
  pushTestBodySchema,
  SECOND_MS,
} from '@haulfinch/data';

import { listenToChannel } from '../../database/listenToChannel';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { enqueueTestDelivery } from './enqueueTestDelivery';
import { OUTBOX_CHANNEL, parseOutboxPayload } from './outboxChannel';
import { OutboxDispatcher } from './OutboxDispatcher';
import type { PushSender } from './PushSender';
import { serveSocket } from './serveSocket';

/** Fits a receipt for `MAX_DELIVERIES_PER_MESSAGE` deliveries. */
const MAX_MESSAGE_BYTES = 32 * 1024;

/** Covers a `LISTEN` connection that has failed without an error. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Leaves most of the database pool to uploads while a fleet reconnects. */
const MAX_CONCURRENT_REGISTRATION_COUNT = 2;

export const websocketOptions: WebsocketPluginOptions = {
  options: { maxPayload: MAX_MESSAGE_BYTES },
  // A broken connection is routine for a phone, so it is no server error.
  errorHandler: (_error, socket) => socket.terminate(),
  // A closing handshake with an unreachable phone would delay shutdown by 30 s.
  async preClose(this: FastifyInstance) {
    for (const socket of this.websocketServer.clients) socket.terminate();
  },
};

const socketSchema = {
  operationId: 'openPushSocket',
  summary: 'Open the WebSocket that delivers alerts',
  description: [
    'Messages are JSON text: `PushClientMessageInput` and `PushServerMessage`.',
    "Send `register` with a manager's session token first, then a `receipt` for the deliveries that you have displayed.",
    'Deliveries without a receipt are sent again on the next connection.',
    `A heartbeat arrives every ${PUSH_HEARTBEAT_INTERVAL_MS / SECOND_MS} s.`,
    `Close codes: ${PUSH_CLOSE_CODES.invalidMessage} invalid message, ${PUSH_CLOSE_CODES.unauthenticated} no session, ${PUSH_CLOSE_CODES.forbidden} not an alert recipient.`,
  ].join(' '),
  security: [],
  documentedResponse: { 101: z.null() },
};

export const pushRoutes: RoutePlugin<{ pushSender: PushSender }> = async (
  server,
  { database, pushSender },
) => {
  const dispatcher = new OutboxDispatcher(database, pushSender, server.log);
  const socketDependencies = {
    database,
    dispatcher,
    limitRegistration: pLimit(MAX_CONCURRENT_REGISTRATION_COUNT),
    logger: server.log,
  };
  let stopListening: (() => Promise<void>) | undefined;
  let pollTimer: NodeJS.Timeout | undefined;

  function handleNotification(payload: string) {
    const { orgId, acknowledgedDeviceId: deviceId } =
      parseOutboxPayload(payload);
    if (deviceId) {
      dispatcher.broadcastMessage(orgId, { type: 'acknowledged', deviceId });
    } else {
      void dispatcher.dispatchToOrganisation(orgId);
    }
  }

  server.addHook('onListen', async () => {
    stopListening = listenToChannel(database, OUTBOX_CHANNEL, {
      onNotification: handleNotification,
      onListening: () => void dispatcher.dispatchToAll(),
      onError: error => server.log.warn(error, 'The LISTEN connection failed'),
    });
    pollTimer = setInterval(
      () => void dispatcher.dispatchToAll(),
      POLL_INTERVAL_MS,
    );
  });
  server.addHook('onClose', async () => {
    clearInterval(pollTimer);
    await stopListening?.();
  });

  server.get(
    PUSH_SOCKET_PATH,
    { websocket: true, schema: socketSchema },
    socket => serveSocket(socketDependencies, socket),
  );
};

export const pushTestRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    '/push/test',
    {
      schema: {
        operationId: 'sendTestDelivery',
        summary: 'Send a test notification to one of your own devices',
        errors: { 409: 'The device is not registered.' },
        body: pushTestBodySchema,
      },
    },
    async ({ session, body }, reply) => {
      await enqueueTestDelivery(database, session.user, body.pushToken);
      return reply.code(204).send();
    },
  );
};
