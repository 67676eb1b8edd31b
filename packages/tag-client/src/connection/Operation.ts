import { requirePoweredOn } from '../bluetoothState';
import type { Dependencies } from '../dependencies';
import { isTagLost } from '../TagError';
import type { OperationOptions, OperationProgress } from '../types';
import { waitForDelay } from '../waiting';
import { Connection } from './Connection';

const RETRY_DELAYS_MS = [500, 1500];
const PROGRESS_INTERVAL_MS = 250;

export interface OperationDependencies extends Dependencies {
  findPeripheralId(deviceId: string, signal: AbortSignal): Promise<string>;
}

export interface OperationRequest extends OperationOptions {
  /** For the log. */
  name: string;
  deviceId: string;
}

/** Runs the steps of one operation, over one connection while that lasts. */
export class Operation {
  private readonly controller = new AbortController();
  private readonly forwardAbort = () => this.controller.abort();
  private connection: Connection | null = null;
  private lastProgress: { step: string; reportedAtMs: number } | null = null;

  constructor(
    private readonly dependencies: OperationDependencies,
    private readonly request: OperationRequest,
  ) {
    if (request.signal.aborted) this.forwardAbort();
    request.signal.addEventListener('abort', this.forwardAbort);
  }

  /** Connects if necessary. Repeats `step` on a new connection after `tagLost`. */
  async runStep<Result>(
    step: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const { name, deviceId } = this.request;
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await step(await this.ensureConnection());
      } catch (error) {
        if (!isTagLost(error)) throw error;
        this.dependencies.logger.warn(
          `${name} ${deviceId}: retrying in ${delayMs} ms after ${String(error)}`,
        );
      }
      await this.closeConnection();
      await waitForDelay(delayMs, this.controller.signal);
    }
    return step(await this.ensureConnection());
  }

  /** Logs and reports a new step at once, and throttles the updates within a step. */
  reportProgress(progress: OperationProgress): void {
    const { name, deviceId } = this.request;
    if (this.lastProgress?.step === progress.step) {
      // The age is negative after the phone's clock was set back.
      const ageMs = Math.abs(Date.now() - this.lastProgress.reportedAtMs);
      if (ageMs < PROGRESS_INTERVAL_MS) return;
    } else {
      this.dependencies.logger.info(`${name} ${deviceId}: ${progress.step}`);
    }
    this.lastProgress = { step: progress.step, reportedAtMs: Date.now() };
    this.request.onProgress(progress);
  }

  /** From now on, aborting the request's signal has no effect. */
  disableCancellation(): void {
    this.request.signal.removeEventListener('abort', this.forwardAbort);
  }

  async closeConnection(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }

  private async ensureConnection(): Promise<Connection> {
    if (this.connection?.isOpen) return this.connection;
    await this.closeConnection();

    const { dependencies, request } = this;
    const { signal } = this.controller;
    this.reportProgress({ step: 'connecting' });
    await requirePoweredOn(dependencies.getCentral(), signal);
    const peripheralId = await dependencies.findPeripheralId(
      request.deviceId,
      signal,
    );
    this.connection = new Connection(dependencies, peripheralId, signal);
    await this.connection.open();
    return this.connection;
  }
}
