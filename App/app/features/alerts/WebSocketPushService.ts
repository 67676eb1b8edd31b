import { Mutex } from 'async-mutex';

import {
  PUSH_CLOSE_CODES,
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_SOCKET_PATH,
  type PushClientMessage,
  pushServerMessageSchema,
  SECOND_MS,
} from '@haulfinch/data';

import type { Session } from '@app/features/auth/slice';
import type { Logger } from '@app/logger/createLogger';
import type { Network, Socket } from '@app/services/types';

import type { PushMessageHandler, PushService } from './PushService';

/** React Native's socket has no read timeout: two missed heartbeats end it. */
const IDLE_TIMEOUT_MS = 2 * PUSH_HEARTBEAT_INTERVAL_MS + 5 * SECOND_MS;
const FIRST_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 20 * SECOND_MS;

/** The server would refuse the same session again. */
const FINAL_CLOSE_CODES: number[] = [
  PUSH_CLOSE_CODES.unauthenticated,
  PUSH_CLOSE_CODES.forbidden,
];

interface Dependencies {
  network: Network;
  logger: Logger;
  getSession(): Session | null;
  /** The session has ended, or its user no longer receives alerts. */
  onSessionRefused(): void;
}

export class WebSocketPushService implements PushService {
  private readonly handlerMutex = new Mutex();
  private handler: PushMessageHandler | null = null;
  private connectionListener: ((isConnected: boolean) => void) | null = null;
  private socket: Socket | null = null;
  /** The idle timeout while there is a socket, otherwise the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly dependencies: Dependencies) {}

  register(token: string): void {
    this.failureCount = 0;
    this.connect(token);
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  onConnectionChange(listener: (isConnected: boolean) => void): void {
    this.connectionListener = listener;
  }

  unregister(): void {
    this.disconnect();
  }

  private connect(pushToken: string): void {
    this.disconnect();
    const { network, logger, getSession } = this.dependencies;
    const session = getSession();
    if (!session) return;

    const url = session.serverUrl.replace(/^http/, 'ws') + PUSH_SOCKET_PATH;
    const socket = network.openSocket(url, {
      onOpen: () =>
        sendMessage(socket, {
          type: 'register',
          sessionToken: session.token,
          pushToken,
        }),
      onMessage: text => {
        this.restartIdleTimer(pushToken);
        this.handlerMutex
          .runExclusive(() => this.receiveMessage(socket, text))
          .catch(error =>
            logger.error(`Handling a push message failed: ${String(error)}`),
          );
      },
      onClose: code => {
        logger.info(`Push socket closed with code ${code}`);
        if (!FINAL_CLOSE_CODES.includes(code))
          return this.scheduleReconnect(pushToken);
        this.disconnect();
        this.dependencies.onSessionRefused();
      },
    });
    this.socket = socket;
    this.restartIdleTimer(pushToken);
  }

  private async receiveMessage(socket: Socket, text: string): Promise<void> {
    // After a reconnect, the server sends unconfirmed deliveries again.
    if (socket !== this.socket) return;
    const message = pushServerMessageSchema.parse(JSON.parse(text));
    if (message.type === 'registered' || message.type === 'heartbeat') return;
    if (message.type === 'synchronized') {
      this.failureCount = 0;
      this.connectionListener?.(true);
      return;
    }

    const isDisplayed = await this.handler?.(message);
    if (message.type !== 'deliveries' || !isDisplayed || socket !== this.socket)
      return;
    const deliveryIds = message.deliveries.map(delivery => delivery.id);
    sendMessage(socket, { type: 'receipt', deliveryIds });
  }

  private restartIdleTimer(pushToken: string): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => this.scheduleReconnect(pushToken),
      IDLE_TIMEOUT_MS,
    );
  }

  private scheduleReconnect(pushToken: string): void {
    this.disconnect();
    const maxDelayMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter spreads out a fleet's reconnects after a server restart.
    this.timer = setTimeout(
      () => this.connect(pushToken),
      Math.random() * maxDelayMs,
    );
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.connectionListener?.(false);
  }
}

function sendMessage(socket: Socket, message: PushClientMessage): void {
  socket.send(JSON.stringify(message));
}
