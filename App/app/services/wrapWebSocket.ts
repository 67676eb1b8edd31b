import type { Socket, SocketHandlers } from './types';

/** RFC 6455: the connection ended without a close frame. */
export const ABNORMAL_CLOSURE_CODE = 1006;

/** The subset of the WebSocket API that `wrapWebSocket` calls. */
export interface WebSocketLike {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(
    type: 'message',
    listener: (event: { data?: unknown }) => void,
  ): void;
  addEventListener(
    type: 'close',
    listener: (event: { code?: number }) => void,
  ): void;
  send(text: string): void;
  close(): void;
}

export function wrapWebSocket(
  webSocket: WebSocketLike,
  handlers: SocketHandlers,
): Socket {
  let isClosed = false;

  webSocket.addEventListener('open', () => {
    if (isClosed) {
      // Android ignores close() while the socket is connecting.
      webSocket.close();
      return;
    }
    handlers.onOpen();
  });
  webSocket.addEventListener('message', ({ data }) => {
    if (!isClosed && typeof data === 'string') handlers.onMessage(data);
  });
  webSocket.addEventListener('error', () => {
    // A close event follows every error, and reports it.
  });
  webSocket.addEventListener('close', ({ code }) => {
    if (isClosed) return;
    isClosed = true;
    handlers.onClose(code ?? ABNORMAL_CLOSURE_CODE);
  });

  return {
    send: text => webSocket.send(text),
    close() {
      isClosed = true;
      webSocket.close();
    },
  };
}
