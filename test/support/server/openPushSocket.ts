import { on, once } from 'node:events';

import { onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

import { PUSH_SOCKET_PATH, pushServerMessageSchema } from '@haulfinch/data';

/** Opens a push socket that closes at the end of the current Vitest test. */
export async function openPushSocket(
  serverUrl: string,
  options?: ClientOptions,
) {
  const socket = new WebSocket(`${serverUrl}${PUSH_SOCKET_PATH}`, options);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    closeCode,
    close: () => socket.close(),
    sendMessage: (message: unknown) => socket.send(JSON.stringify(message)),
    async readMessage() {
      const { value } = await messages.next();
      return pushServerMessageSchema.parse(JSON.parse(String(value[0])));
    },
  };
}
