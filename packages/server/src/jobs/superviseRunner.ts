import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { run, type RunnerOptions } from 'graphile-worker';

import { SECOND_MS } from '@haulfinch/data';

const RESTART_DELAY_MS = SECOND_MS;

// Without batching, a failure to store a job's result is an unhandled rejection,
// which ends the process. With it, only the runner stops.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Restarts the runner whenever it stops, until the returned function is called. */
export function superviseRunner(
  logger: FastifyBaseLogger,
  options: RunnerOptions,
): () => Promise<void> {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  async function runUntilStopped() {
    while (!controller.signal.aborted) {
      try {
        const runner = await run({ ...options, preset: PRESET });
        await Promise.race([runner.promise, stopRequest]);
        if (controller.signal.aborted) await runner.stop();
      } catch (error) {
        logger.error(error, 'The job runner failed');
      }
      await Promise.race([sleep(RESTART_DELAY_MS), stopRequest]);
    }
  }

  const completion = runUntilStopped();
  return () => {
    controller.abort();
    return completion;
  };
}
