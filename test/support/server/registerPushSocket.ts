import type { PushDelivery } from '@haulfinch/data';

import { openPushSocket } from './openPushSocket';
import type { TestSession } from './testServerClient';

export const PUSH_TOKEN = 'first-installation';

/** Registers a socket, and reads the deliveries that precede `synchronized`. */
export async function registerPushSocket(
  serverUrl: string,
  { token }: TestSession,
  pushToken = PUSH_TOKEN,
) {
  const socket = await openPushSocket(serverUrl);
  socket.sendMessage({ type: 'register', sessionToken: token, pushToken });
  const backlog: PushDelivery[] = [];
  for (;;) {
    const message = await socket.readMessage();
    if (message.type === 'synchronized') return { ...socket, backlog };
    if (message.type === 'deliveries') backlog.push(...message.deliveries);
  }
}
