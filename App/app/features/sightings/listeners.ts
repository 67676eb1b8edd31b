import { SECOND_MS } from '@haulfinch/data';

import { scanCycleCompleted } from '@app/features/scanning/slice';
import type { AppStartListening } from '@app/redux/types';

import { reportSightings } from './reportSightings';

/** The scanner lists a tag for minutes after the phone has left its range. */
const MAX_SIGHTING_AGE_MS = 10 * SECOND_MS;

export function addSightingListeners(startListening: AppStartListening): void {
  let previousSeenAtMs = new Map<string, number>();
  let isReporting = false;

  startListening({
    actionCreator: scanCycleCompleted,
    effect: async ({ payload: { sightings, nowMs } }, { dispatch }) => {
      // Age alone is not enough: a clock that is set back makes old sightings recent.
      const currentSightings = sightings.filter(
        ({ deviceId, seenAtMs }) =>
          Math.abs(nowMs - seenAtMs) <= MAX_SIGHTING_AGE_MS &&
          seenAtMs !== previousSeenAtMs.get(deviceId),
      );
      previousSeenAtMs = new Map(
        sightings.map(({ deviceId, seenAtMs }) => [deviceId, seenAtMs]),
      );
      if (isReporting) return;

      isReporting = true;
      try {
        await dispatch(reportSightings(currentSightings, nowMs));
      } finally {
        isReporting = false;
      }
    },
  });
}
