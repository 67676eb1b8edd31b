import type { FastifyBaseLogger } from 'fastify';

import type { PushServerMessage } from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { getDeviceStates, getUnregisteredCloseCode } from './devices';
import type { PushConnection, PushSender } from './PushSender';
import { sendPendingDeliveries } from './sendPendingDeliveries';
import { sendMessage, STANDARD_CLOSE_CODES } from './socket';

/**
 * Keeps this process's connections synchronised with the database: sends their
 * pending deliveries, and closes those whose device is gone. No method rejects.
 */
export class OutboxDispatcher {
  private readonly connectionsByOrgId = new Map<string, Set<PushConnection>>();
  private readonly lastSends = new WeakMap<PushConnection, Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly pushSender: PushSender,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Serves `connection` until its socket closes. */
  addConnection(connection: PushConnection): void {
    const { orgId, socket } = connection;
    if (socket.readyState !== socket.OPEN) return;

    const connections = this.connectionsByOrgId.get(orgId) ?? new Set();
    this.connectionsByOrgId.set(orgId, connections.add(connection));
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByOrgId.delete(orgId);
    });
    this.enqueueDeliveries(connection);
    this.enqueueMessage(connection, { type: 'synchronized' });
  }

  broadcastMessage(orgId: string, message: PushServerMessage): void {
    for (const connection of this.connectionsByOrgId.get(orgId) ?? []) {
      this.enqueueMessage(connection, message);
    }
  }

  dispatchToOrganisation(orgId: string): Promise<void> {
    const connections = this.connectionsByOrgId.get(orgId) ?? [];
    return this.dispatchToConnections([...connections]);
  }

  dispatchToAll(): Promise<void> {
    const connectionSets = [...this.connectionsByOrgId.values()];
    return this.dispatchToConnections(connectionSets.flatMap(set => [...set]));
  }

  private async dispatchToConnections(connections: PushConnection[]) {
    if (connections.length === 0) return;
    try {
      const deviceStates = await getDeviceStates(this.database, connections);
      for (const connection of connections) {
        const state = deviceStates.get(connection.pushDeviceId);
        if (!state) {
          connection.socket.close(
            await getUnregisteredCloseCode(this.database, connection),
          );
        } else if (state.connectionId !== connection.id) {
          connection.socket.close(STANDARD_CLOSE_CODES.normal, 'Replaced');
        } else if (state.hasPendingDeliveries) {
          this.enqueueDeliveries(connection);
        }
      }
    } catch (error) {
      this.logger.error(error, 'Reading the outbox failed');
    }
  }

  private enqueueDeliveries(connection: PushConnection): void {
    this.enqueueSend(connection, () =>
      sendPendingDeliveries(this.database, this.pushSender, connection),
    );
  }

  private enqueueMessage(
    connection: PushConnection,
    message: PushServerMessage,
  ): void {
    this.enqueueSend(connection, () => sendMessage(connection.socket, message));
  }

  /** Sends run one at a time per connection, so messages arrive in order. */
  private enqueueSend(
    connection: PushConnection,
    runSend: () => Promise<void> | void,
  ): void {
    const lastSend = this.lastSends.get(connection) ?? Promise.resolve();
    const nextSend = lastSend.then(runSend).catch((error: unknown) => {
      this.logger.warn(error, 'Sending deliveries failed');
      // The phone reconnects, which makes the claimed deliveries pending again.
      connection.socket.close(STANDARD_CLOSE_CODES.internalError);
    });
    this.lastSends.set(connection, nextSend);
  }
}
