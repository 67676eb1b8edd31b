import { TagError } from '../TagError';

const IDLE_TIMEOUT_MS = 10_000;
const TICK_INTERVAL_MS = 250;

/**
 * Buffers notifications, which keep arriving while their reader is busy.
 *
 * Time is counted in ticks of one timer. That is independent of the phone's
 * clock, and resets no native timer for each of 400 notifications a second.
 */
export class NotificationQueue {
  /** The time since the subscription. */
  elapsedMs = 0;
  private chunks: Uint8Array[] = [];
  private error: TagError | null = null;
  private resumeReader: (() => void) | null = null;
  private idleMs = 0;
  private readonly timer = setInterval(
    () => this.handleTick(),
    TICK_INTERVAL_MS,
  );

  addChunk(bytes: Uint8Array): void {
    if (this.error) return;
    this.idleMs = 0;
    this.chunks.push(bytes);
    this.resumeReader?.();
  }

  /** Later chunks and errors are ignored: ble-plx sends both after `remove()`. */
  close(error: TagError): void {
    this.error ??= error;
    clearInterval(this.timer);
    this.resumeReader?.();
  }

  /**
   * Waits for chunks, but at most until the next tick, so the result can be
   * empty. Rejects only after every received chunk was taken.
   */
  async takeChunks(): Promise<Uint8Array[]> {
    if (this.chunks.length === 0 && !this.error) {
      await new Promise<void>(resolve => {
        this.resumeReader = resolve;
      });
    }
    if (this.chunks.length === 0 && this.error) throw this.error;
    return this.chunks.splice(0);
  }

  private handleTick(): void {
    this.elapsedMs += TICK_INTERVAL_MS;
    this.idleMs += TICK_INTERVAL_MS;
    if (this.idleMs > IDLE_TIMEOUT_MS) {
      this.close(
        new TagError('tagLost', `no notification within ${IDLE_TIMEOUT_MS} ms`),
      );
    }
    this.resumeReader?.();
  }
}
