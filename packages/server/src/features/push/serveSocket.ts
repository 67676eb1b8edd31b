import { on } from 'node:events';

import type { WebSocket } from 'ws';

import { PUSH_CLOSE_CODES, SECOND_MS } from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { resumeSession } from '../auth/sessions';
import type { OutboxDispatcher } from './OutboxDispatcher';
import type { PushConnection } from './PushSender';
import { recordReceipts } from './recordReceipts';
import { registerPushDevice } from './registerPushDevice';
import {
  parseMessage,
  sendMessage,
  STANDARD_CLOSE_CODES,
  startHeartbeat,
} from './socket';

const REGISTRATION_TIMEOUT_MS = 15 * SECOND_MS;

/** The socket is paused while more messages than this wait to be handled. */
const MAX_BUFFERED_MESSAGE_COUNT = 16;

/** Handles one `register` message and then receipts, until `socket` closes. */
export async function serveSocket(
  database: Database,
  dispatcher: OutboxDispatcher,
  socket: WebSocket,
): Promise<void> {
  startHeartbeat(socket);
  const registrationTimer = setTimeout(
    () => socket.close(STANDARD_CLOSE_CODES.policyViolation),
    REGISTRATION_TIMEOUT_MS,
  );
  socket.once('close', () => clearTimeout(registrationTimer));

  const messages = on(socket, 'message', {
    close: ['close'],
    highWaterMark: MAX_BUFFERED_MESSAGE_COUNT,
  });
  let connection: PushConnection | null = null;
  for await (const [data] of messages) {
    const message = parseMessage(data);
    if (message?.type === 'register' && !connection) {
      clearTimeout(registrationTimer);
      connection = await registerConnection(database, socket, message);
      if (!connection) return;
      sendMessage(socket, { type: 'registered' });
      dispatcher.addConnection(connection);
    } else if (message?.type === 'receipt' && connection) {
      await recordReceipts(database, connection, message.deliveryIds);
    } else {
      return socket.close(PUSH_CLOSE_CODES.invalidMessage);
    }
  }
}

/** Closes `socket` and returns null unless the session's user receives alerts. */
async function registerConnection(
  database: Database,
  socket: WebSocket,
  { sessionToken, pushToken }: { sessionToken: string; pushToken: string },
): Promise<PushConnection | null> {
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
