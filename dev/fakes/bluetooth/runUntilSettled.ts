import { vi } from 'vitest';

/** Advances Vitest's fake timers only as far as `promise` needs. */
export async function runUntilSettled<Value>(
  promise: Promise<Value>,
): Promise<Value> {
  const status = { isSettled: false };
  void Promise.allSettled([promise]).then(() => {
    status.isSettled = true;
  });
  await vi.advanceTimersByTimeAsync(0);
  while (!status.isSettled) await vi.advanceTimersToNextTimerAsync();
  return promise;
}
