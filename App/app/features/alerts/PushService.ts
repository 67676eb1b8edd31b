import type { PushServerMessage } from '@haulfinch/data';

export type PushMessage = Extract<
  PushServerMessage,
  { type: 'deliveries' | 'acknowledged' }
>;

/** Resolves to true once the user can see the message. Only then is it confirmed. */
export type PushMessageHandler = (message: PushMessage) => Promise<boolean>;

export interface PushService {
  /** Starts receiving alerts for the installation that `token` identifies. */
  register(token: string): void;
  /** Sets the one handler. Messages are handled one at a time. */
  onMessage(handler: PushMessageHandler): void;
  /** Sets the one listener. Connected also means that no delivery is pending. */
  onConnectionChange(listener: (isConnected: boolean) => void): void;
  unregister(): void;
}
