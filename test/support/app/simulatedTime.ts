import { afterEach, beforeEach, vi } from 'vitest';

import { stopPhones } from './startPhone';

export { runUntilSettled } from '../../../dev/fakes/bluetooth/runUntilSettled';

/** Runs each Vitest test of the file on fake timers, from 2027-01-07 12:00 UTC. */
export function installSimulatedTime(): void {
  beforeEach(() => {
    vi.useFakeTimers({ now: Date.UTC(2027, 0, 7, 12) });
  });
  afterEach(() => {
    stopPhones();
    vi.useRealTimers();
  });
}

export async function advanceSeconds(durationS: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationS * 1000);
}
