import type { Socket } from 'node:net';

/** One direction of a proxied TCP connection. */
class ProxyStream {
  /** What the source has sent since `discard()`, as Latin-1. */
  discardedText = '';
  private isDiscarding = false;

  constructor(source: Socket, destination: Socket) {
    source.on('data', chunk => {
      if (this.isDiscarding) this.discardedText += chunk.toString('latin1');
      else destination.write(chunk);
    });
    // A `close` event follows every error.
    source.on('error', () => {});
    source.on('close', () => {
      if (!this.isDiscarding) destination.end();
    });
  }

  /** From now on, neither data nor a close reaches the destination. */
  discard(): void {
    this.isDiscarding = true;
  }
}

export class ProxyConnection {
  readonly toServer: ProxyStream;
  readonly toClient: ProxyStream;
  /** Everything that the client has sent, as Latin-1. */
  clientText = '';

  constructor(
    private readonly client: Socket,
    private readonly server: Socket,
  ) {
    this.toServer = new ProxyStream(client, server);
    this.toClient = new ProxyStream(server, client);
    client.on('data', chunk => {
      this.clientText += chunk.toString('latin1');
    });
  }

  get isOpen(): boolean {
    return !this.client.destroyed && !this.server.destroyed;
  }

  destroy(): void {
    this.client.destroy();
    this.server.destroy();
  }
}
