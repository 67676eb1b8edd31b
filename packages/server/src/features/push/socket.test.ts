import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { receiveMessages } from './socket';

class FakeSocket extends EventEmitter {
  isPaused = false;

  pause() {
    this.isPaused = true;
  }

  resume() {
    this.isPaused = false;
  }

  emitMessages(messageCount) {
    for (let index = 0; index < messageCount; index += 1) {
      this.emit('message', '{}');
    }
  }
}

test('handles no message while the previous one is pending', async () => {
  const socket = new FakeSocket();
  const handleMessage = vi.fn(() => new Promise(() => {}));
  receiveMessages(socket, handleMessage, vi.fn());

  socket.emitMessages(2);
  await flushPromises();

  expect(handleMessage).toHaveBeenCalledTimes(1);
});

test('pauses the socket when 17 messages are pending', () => {
  const socket = new FakeSocket();
  receiveMessages(socket, vi.fn(), vi.fn());

  socket.emitMessages(17);

  expect(socket.isPaused).toBe(true);
});

test('resumes the socket once the pending messages are handled', async () => {
  const socket = new FakeSocket();
  receiveMessages(socket, vi.fn(), vi.fn());

  socket.emitMessages(17);
  await flushPromises();

  expect(socket.isPaused).toBe(false);
});
