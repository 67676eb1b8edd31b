import { expect, test, vi } from 'vitest';

import { wrapWebSocket } from './wrapWebSocket';

function createSocket() {
  const listeners = {};
  const webSocket = {
    addEventListener: (type, listener) => (listeners[type] = listener),
    close: vi.fn(),
  };
  const handlers = { onOpen: vi.fn(), onMessage: vi.fn(), onClose: vi.fn() };
  const socket = wrapWebSocket(webSocket, handlers);
  return { socket, webSocket, listeners, handlers };
}

test('delivers text messages and drops binary ones', () => {
  const { listeners, handlers } = createSocket();

  listeners.message({ data: 'text' });
  listeners.message({ data: new ArrayBuffer(1) });

  expect(handlers.onMessage.mock.calls).toEqual([['text']]);
});

test('reports only the first close event', () => {
  const { listeners, handlers } = createSocket();

  listeners.close({ code: 4401 });
  listeners.close({ code: 0 });

  expect(handlers.onClose.mock.calls).toEqual([[4401]]);
});

test('calls no handler after close()', () => {
  const { socket, listeners, handlers } = createSocket();
  socket.close();

  listeners.open();
  listeners.message({ data: 'text' });
  listeners.close({ code: 1000 });

  expect(handlers.onOpen).not.toHaveBeenCalled();
  expect(handlers.onMessage).not.toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});

test('closes again when the connection opens after close()', () => {
  const { socket, webSocket, listeners } = createSocket();
  socket.close();

  listeners.open();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});
