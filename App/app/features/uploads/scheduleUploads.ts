import type { PendingUpload } from './types';

const MAX_CONCURRENT_TAG_UPLOADS = 4;

interface UploadSchedule {
  dueUploads: PendingUpload[];
  /** When the next upload that is backing off becomes due. */
  nextAttemptAtMs: number | null;
}

/**
 * Each tag's uploads go one at a time, in order; tags do not wait for others.
 * Sightings go one at a time too, outside the concurrency limit, so that they
 * never delay events.
 */
export function scheduleUploads(
  uploads: readonly PendingUpload[],
  sendingIds: readonly string[],
  nowMs: number,
): UploadSchedule {
  const sightingUpload = findNextSightingUpload(uploads);
  const tagUploads = findNextTagUploads(uploads);
  const isDue = ({ id, nextAttemptAtMs }: PendingUpload) =>
    nextAttemptAtMs <= nowMs && !sendingIds.includes(id);

  const sendingCount = sendingIds.filter(
    id => id !== sightingUpload?.id,
  ).length;
  const dueUploads = tagUploads
    .filter(isDue)
    .sort((left, right) => left.nextAttemptAtMs - right.nextAttemptAtMs)
    .slice(0, Math.max(0, MAX_CONCURRENT_TAG_UPLOADS - sendingCount));
  if (sightingUpload && isDue(sightingUpload)) dueUploads.push(sightingUpload);

  const futureAttemptTimes = [...tagUploads, sightingUpload]
    .map(upload => upload?.nextAttemptAtMs ?? 0)
    .filter(attemptAtMs => attemptAtMs > nowMs);
  return {
    dueUploads,
    nextAttemptAtMs:
      futureAttemptTimes.length > 0 ? Math.min(...futureAttemptTimes) : null,
  };
}

function findNextTagUploads(uploads: readonly PendingUpload[]) {
  const oldestByDeviceId = new Map<string, PendingUpload>();
  for (const upload of uploads) {
    if (upload.kind === 'sightings') continue;
    if (!oldestByDeviceId.has(upload.tag.deviceId)) {
      oldestByDeviceId.set(upload.tag.deviceId, upload);
    }
  }
  return [...oldestByDeviceId.values()];
}

/** Waits for earlier registrations, because the server skips an unknown tag. */
function findNextSightingUpload(uploads: readonly PendingUpload[]) {
  const upload = uploads.find(
    ({ kind }) => kind === 'sightings' || kind === 'registration',
  );
  return upload?.kind === 'sightings' ? upload : undefined;
}
