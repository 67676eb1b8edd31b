import { type AxiosAdapter, AxiosError } from 'axios';

import type { Unsubscribe } from '@haulfinch/tag-client';

import type { Network, Socket, SocketHandlers } from '@app/services/types';
import {
  ABNORMAL_CLOSURE_CODE,
  type WebSocketLike,
  wrapWebSocket,
} from '@app/services/wrapWebSocket';

export interface Transports {
  httpAdapter: AxiosAdapter;
  createWebSocket(url: string): WebSocketLike;
}

type ConnectionListener = (isConnected: boolean) => void;

/** Real transports, which airplane mode disconnects. */
export class FakeNetwork implements Network {
  private readonly transports: Transports;
  private readonly listeners = new Set<ConnectionListener>();
  private isConnected = true;

  constructor(transports: Transports) {
    this.transports = transports;
  }

  get isAirplaneMode(): boolean {
    return !this.isConnected;
  }

  setAirplaneMode(isOn: boolean): void {
    if (isOn === this.isAirplaneMode) return;
    this.isConnected = !isOn;
    for (const listener of [...this.listeners]) {
      if (this.listeners.has(listener)) listener(this.isConnected);
    }
  }

  onConnectionChange(listener: ConnectionListener): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const createNetworkError = () =>
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (this.isAirplaneMode) throw createNetworkError();

    const controller = new AbortController();
    const { signal } = controller;
    const abortRequest = () => controller.abort();
    const unsubscribe = this.onDisconnect(abortRequest);
    config.signal?.addEventListener?.('abort', abortRequest);
    try {
      return await this.transports.httpAdapter({ ...config, signal });
    } catch (error) {
      const wasDisconnected = signal.aborted && !config.signal?.aborted;
      throw wasDisconnected ? createNetworkError() : error;
    } finally {
      unsubscribe();
      config.signal?.removeEventListener?.('abort', abortRequest);
    }
  };

  openSocket(url: string, handlers: SocketHandlers): Socket {
    if (this.isAirplaneMode) return createFailingSocket(handlers);

    const socket = wrapWebSocket(this.transports.createWebSocket(url), {
      onOpen: () => handlers.onOpen(),
      onMessage: text => handlers.onMessage(text),
      onClose: handleClose,
    });
    const unsubscribe = this.onDisconnect(() =>
      handleClose(ABNORMAL_CLOSURE_CODE),
    );

    function closeSocket() {
      unsubscribe();
      socket.close();
    }

    function handleClose(code: number) {
      closeSocket();
      handlers.onClose(code);
    }

    return { send: text => socket.send(text), close: closeSocket };
  }

  private onDisconnect(listener: () => void): Unsubscribe {
    return this.onConnectionChange(isConnected => {
      if (!isConnected) listener();
    });
  }
}

/** A failed connect is reported asynchronously, as a real socket reports it. */
function createFailingSocket(handlers: SocketHandlers): Socket {
  const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSURE_CODE), 0);
  return {
    send() {
      throw new Error('send() requires an open socket');
    },
    close: () => clearTimeout(timer),
  };
}
