import type { WebSocket } from 'ws';

import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  type PushClientMessage,
  pushClientMessageSchema,
  type PushServerMessage,
} from '@haulfinch/data';

/** From RFC 6455. A phone reconnects after any of them. */
export const STANDARD_CLOSE_CODES = {
  normal: 1000,
  policyViolation: 1008,
  internalError: 1011,
} as const;

/** The socket is paused while more messages than this wait to be handled. */
const MAX_PENDING_MESSAGE_COUNT = 16;

export function sendMessage(
  socket: WebSocket,
  message: PushServerMessage,
  onWritten?: (error?: Error) => void,
): void {
  socket.send(JSON.stringify(message), onWritten);
}

/**
 * Calls `handleMessage` for one message at a time, with null for an invalid one.
 * Not `events.on`, which allocates 32 KiB of queues per socket.
 */
export function receiveMessages(
  socket: WebSocket,
  handleMessage: (message: PushClientMessage | null) => Promise<void>,
  handleError: (error: unknown) => void,
): void {
  let lastHandling = Promise.resolve();
  let pendingCount = 0;
  socket.on('message', data => {
    pendingCount += 1;
    if (pendingCount > MAX_PENDING_MESSAGE_COUNT) socket.pause();
    lastHandling = lastHandling
      .then(() => handleMessage(parseMessage(data)))
      .catch(handleError)
      .finally(() => {
        pendingCount -= 1;
        if (pendingCount === 0) socket.resume();
      });
  });
}

function parseMessage(data: unknown): PushClientMessage | null {
  try {
    return pushClientMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/**
 * The JSON heartbeat lets the phone detect a dead connection, and the protocol
 * ping lets the server detect one.
 */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, PUSH_HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}
