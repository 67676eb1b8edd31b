import type { WebSocket } from 'ws';

import type { PushDelivery } from '@haulfinch/data';

import { sendMessage } from './socket';

/** One registered socket of one push device. */
export interface PushConnection {
  id: string;
  orgId: string;
  pushDeviceId: string;
  sessionId: string;
  socket: WebSocket;
}

export interface PushSender {
  /** Resolves once written. Only a receipt proves that a delivery arrived. */
  sendDeliveries(
    connection: PushConnection,
    deliveries: PushDelivery[],
  ): Promise<void>;
}

export const webSocketPushSender: PushSender = {
  sendDeliveries({ socket }, deliveries) {
    return new Promise((resolve, reject) => {
      sendMessage(socket, { type: 'deliveries', deliveries }, error =>
        error ? reject(error) : resolve(),
      );
    });
  },
};
