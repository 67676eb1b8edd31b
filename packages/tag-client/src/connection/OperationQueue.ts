import { Mutex } from 'async-mutex';

import { rejectOnAbort } from '../waiting';
import {
  Operation,
  type OperationDependencies,
  type OperationRequest,
} from './Operation';

/** Runs one operation at a time, in order, and always disconnects after it. */
export class OperationQueue {
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: OperationDependencies) {}

  async runOperation<Result>(
    request: OperationRequest,
    runSteps: (operation: Operation) => Promise<Result>,
  ): Promise<Result> {
    const { logger } = this.dependencies;
    const label = `${request.name} ${request.deviceId}`;
    const releaseLock = await this.acquireLock(request);
    const operation = new Operation(this.dependencies, request);
    try {
      logger.info(`${label}: started`);
      const result = await runSteps(operation);
      logger.info(`${label}: completed`);
      return result;
    } catch (error) {
      logger.warn(`${label}: ${String(error)}`);
      throw error;
    } finally {
      operation.disableCancellation();
      await operation.closeConnection();
      releaseLock();
    }
  }

  private async acquireLock(request: OperationRequest): Promise<() => void> {
    if (this.mutex.isLocked()) {
      this.dependencies.logger.info(
        `${request.name} ${request.deviceId}: waiting`,
      );
      request.onProgress({ step: 'waiting' });
    }
    const lock = this.mutex.acquire();
    try {
      return await rejectOnAbort(lock, request.signal);
    } catch (error) {
      // The cancelled request stays queued, so it must release the lock.
      void lock.then(releaseLock => releaseLock());
      throw error;
    }
  }
}
