import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../../../dev/server/addresses';
import { getListeningPort } from '../../../dev/server/getListeningPort';
import { ProxyConnection } from './ProxyConnection';

/** Only a database URL can omit its port: the other targets use ephemeral ones. */
const POSTGRESQL_PORT = 5432;

/** A loopback TCP proxy whose connections a test can break. */
export class TcpProxy {
  /** While true, each new connection is reset. */
  isRefusing = false;
  refusedCount = 0;
  private readonly connections: ProxyConnection[] = [];
  private readonly listener = createServer({ noDelay: true }, client =>
    this.acceptConnection(client),
  );

  /** Assigning `targetUrl` redirects new connections. */
  private constructor(public targetUrl: string) {}

  static async start(targetUrl: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(targetUrl);
    await once(proxy.listener.listen(0, LOOPBACK_HOST), 'listening');
    return proxy;
  }

  /** `targetUrl` with the proxy's host and port. */
  get url(): string {
    const url = new URL(this.targetUrl);
    url.host = `${LOOPBACK_HOST}:${getListeningPort(this.listener)}`;
    return url.href.replace(/\/$/, '');
  }

  /** Returns the open connections on which the client has sent `text`. */
  findConnections(text: string): ProxyConnection[] {
    return this.connections.filter(
      ({ isOpen, clientText }) => isOpen && clientText.includes(text),
    );
  }

  async close(): Promise<void> {
    for (const connection of this.connections) connection.destroy();
    await once(this.listener.close(), 'close');
  }

  private acceptConnection(client: Socket): void {
    if (this.isRefusing) {
      this.refusedCount += 1;
      client.resetAndDestroy();
      return;
    }
    const { hostname, port } = new URL(this.targetUrl);
    const server = connect({
      host: hostname,
      port: Number(port || POSTGRESQL_PORT),
      noDelay: true,
    });
    this.connections.push(new ProxyConnection(client, server));
  }
}
