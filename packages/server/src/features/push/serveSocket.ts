import type { FastifyBaseLogger } from 'fastify';
import type { LimitFunction } from 'p-limit';
import type { WebSocket } from 'ws';

import {
  PUSH_CLOSE_CODES,
  type PushClientMessage,
  SECOND_MS,
} from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { resumeSession } from '../auth/sessions';
import type { OutboxDispatcher } from './OutboxDispatcher';
import type { PushConnection } from './PushSender';
import { recordReceipts } from './recordReceipts';
import { registerPushDevice } from './registerPushDevice';
import {
  receiveMessages,
  sendMessage,
  STANDARD_CLOSE_CODES,
  startHeartbeat,
} from './socket';

const REGISTRATION_TIMEOUT_MS = 15 * SECOND_MS;

interface SocketDependencies {
  database: Database;
  dispatcher: OutboxDispatcher;
  /** Shared by all sockets of the process. */
  limitRegistration: LimitFunction;
  logger: FastifyBaseLogger;
}

/** Handles one `register` message and then receipts, until `socket` closes. */
export function serveSocket(
  { database, dispatcher, limitRegistration, logger }: SocketDependencies,
  socket: WebSocket,
): void {
  startHeartbeat(socket);
  const registrationTimer = setTimeout(
    () => socket.close(STANDARD_CLOSE_CODES.policyViolation),
    REGISTRATION_TIMEOUT_MS,
  );
  socket.once('close', () => clearTimeout(registrationTimer));
  let connection: PushConnection | null = null;

  async function handleMessage(message: PushClientMessage | null) {
    if (message?.type === 'register' && !connection) {
      clearTimeout(registrationTimer);
      connection = await limitRegistration(() =>
        registerConnection(database, socket, message),
      );
      if (!connection) return;
      sendMessage(socket, { type: 'registered' });
      dispatcher.addConnection(connection);
    } else if (message?.type === 'receipt' && connection) {
      await recordReceipts(database, connection, message.deliveryIds);
    } else {
      socket.close(PUSH_CLOSE_CODES.invalidMessage);
    }
  }

  receiveMessages(socket, handleMessage, error => {
    logger.warn(error, 'The push socket failed');
    socket.close(STANDARD_CLOSE_CODES.internalError);
  });
}

/** Closes `socket` and returns null unless the session's user receives alerts. */
async function registerConnection(
  database: Database,
  socket: WebSocket,
  { sessionToken, pushToken }: { sessionToken: string; pushToken: string },
): Promise<PushConnection | null> {
  // A socket that closed in the queue must not replace the phone's next one.
  if (socket.readyState !== socket.OPEN) return null;
  const session = await resumeSession(database, sessionToken);
  if (!session) {
    socket.close(PUSH_CLOSE_CODES.unauthenticated);
    return null;
  }
  const device = await registerPushDevice(database, session, pushToken);
  if (!device) {
    socket.close(PUSH_CLOSE_CODES.forbidden);
    return null;
  }
  return {
    id: device.connectionId,
    orgId: session.user.orgId,
    pushDeviceId: device.id,
    sessionId: session.id,
    socket,
  };
}
