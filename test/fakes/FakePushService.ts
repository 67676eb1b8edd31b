import type {
  PushMessage,
  PushMessageHandler,
  PushService,
} from '@app/features/alerts/PushService';

export class FakePushService implements PushService {
  registeredToken: string | null = null;
  private handler: PushMessageHandler | null = null;
  private connectionListener: ((isConnected: boolean) => void) | null = null;

  register(token: string): void {
    this.registeredToken = token;
    this.connectionListener?.(true);
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  onConnectionChange(listener: (isConnected: boolean) => void): void {
    this.connectionListener = listener;
  }

  unregister(): void {
    this.registeredToken = null;
    this.connectionListener?.(false);
  }

  /** Resolves to whether the app would send a receipt. */
  async emitMessage(message: PushMessage): Promise<boolean> {
    if (!this.registeredToken || !this.handler) return false;
    return this.handler(message);
  }
}
