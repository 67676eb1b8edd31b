import type { PendingUpload } from './types';

const MAX_CONCURRENT_UPLOADS = 4;

interface UploadSchedule {
  dueUploads: PendingUpload[];
  /** When the next upload that is backing off becomes due. */
  nextAttemptAtMs: number | null;
}

/** Each tag's uploads go one at a time, in order; tags do not wait for others. */
export function scheduleUploads(
  uploads: readonly PendingUpload[],
  sendingIds: readonly string[],
  nowMs: number,
): UploadSchedule {
  const oldestByDeviceId = new Map<string, PendingUpload>();
  for (const upload of uploads) {
    if (!oldestByDeviceId.has(upload.tag.deviceId)) {
      oldestByDeviceId.set(upload.tag.deviceId, upload);
    }
  }
  const candidates = [...oldestByDeviceId.values()].filter(
    ({ id }) => !sendingIds.includes(id),
  );
  const futureAttemptTimes = candidates
    .map(upload => upload.nextAttemptAtMs)
    .filter(attemptAtMs => attemptAtMs > nowMs);

  return {
    dueUploads: candidates
      .filter(upload => upload.nextAttemptAtMs <= nowMs)
      .sort((left, right) => left.nextAttemptAtMs - right.nextAttemptAtMs)
      .slice(0, MAX_CONCURRENT_UPLOADS - sendingIds.length),
    nextAttemptAtMs:
      futureAttemptTimes.length > 0 ? Math.min(...futureAttemptTimes) : null,
  };
}
