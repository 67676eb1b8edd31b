import { TagError } from '../TagError';

const IDLE_TIMEOUT_MS = 10_000;

/** Buffers notifications, which keep arriving while their reader is busy. */
export class NotificationQueue {
  private chunks: Uint8Array[] = [];
  private error: TagError | null = null;
  private resumeReader: (() => void) | null = null;
  private lastChunkAtMs = Date.now();
  private idleTimer = setTimeout(() => this.checkIdleTime(), IDLE_TIMEOUT_MS);

  addChunk(bytes: Uint8Array): void {
    if (this.error) return;
    this.lastChunkAtMs = Date.now();
    this.chunks.push(bytes);
    this.resumeReader?.();
  }

  /** Later chunks and errors are ignored: ble-plx sends both after `remove()`. */
  close(error: TagError): void {
    this.error ??= error;
    clearTimeout(this.idleTimer);
    this.resumeReader?.();
  }

  /** Waits for chunks. Rejects only after every received chunk was taken. */
  async takeChunks(): Promise<Uint8Array[]> {
    while (this.chunks.length === 0) {
      if (this.error) throw this.error;
      await new Promise<void>(resolve => {
        this.resumeReader = resolve;
      });
    }
    return this.chunks.splice(0);
  }

  /** Avoids resetting a native timer for each of 400 notifications a second. */
  private checkIdleTime(): void {
    // The absolute value keeps a clock that was set back from extending the wait.
    const remainingMs =
      IDLE_TIMEOUT_MS - Math.abs(Date.now() - this.lastChunkAtMs);
    if (remainingMs > 0) {
      this.idleTimer = setTimeout(() => this.checkIdleTime(), remainingMs);
      return;
    }
    this.close(
      new TagError('tagLost', `no notification within ${IDLE_TIMEOUT_MS} ms`),
    );
  }
}
