import pg from 'pg';

import { SECOND_MS } from '@haulfinch/data';

import type { Database } from './createDatabase';

const RECONNECT_DELAY_MS = SECOND_MS;

interface ChannelHandlers {
  onNotification(payload: string): void;
  /** Runs after each connect. Notifications sent before it were lost. */
  onListening(): void;
  onError(error: unknown): void;
}

/** Holds a `LISTEN` connection until the returned function is called. */
export function listenToChannel(
  database: Database,
  channel: string,
  { onNotification, onListening, onError }: ChannelHandlers,
): () => Promise<void> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function scheduleReconnect() {
    reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
  }

  async function connectClient() {
    client = new pg.Client(database.pool.options);
    client.on('notification', ({ payload = '' }) => onNotification(payload));
    client.on('error', onError);
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      onListening();
    } catch (error) {
      onError(error);
      await client.end();
    }
  }

  void connectClient();
  return async () => {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  };
}
