import { getRetryDelayMs } from '@haulfinch/data';

import { getPhotoCandidates, isPhotoChange } from './schedulePhotos';
import type { PendingUpload } from './types';

const MAX_CONCURRENT_TAG_UPLOADS = 4;

interface UploadSchedule {
  dueUploads: PendingUpload[];
  /** When the next upload that is backing off becomes due. */
  nextAttemptAtMs: number | null;
}

interface TagQueue {
  oldestUpload: PendingUpload;
  hasViolation: boolean;
  isSending: boolean;
}

/**
 * Each tag's uploads go one at a time, in order; tags do not wait for others.
 * Sightings and photos each go one at a time too, outside the concurrency
 * limit, so that they never delay events.
 */
export function scheduleUploads(
  uploads: readonly PendingUpload[],
  sendingIds: readonly string[],
  nowMs: number,
): UploadSchedule {
  const tagQueues = getTagQueues(uploads, sendingIds);
  const idleQueues = tagQueues.filter(queue => !queue.isSending);
  const sendingCount = tagQueues.length - idleQueues.length;
  const dueUploads = idleQueues
    .filter(queue => isDue(queue.oldestUpload, nowMs))
    .sort(comparePriority)
    .slice(0, Math.max(0, MAX_CONCURRENT_TAG_UPLOADS - sendingCount))
    .map(queue => queue.oldestUpload);
  const nextUploads = idleQueues.map(queue => queue.oldestUpload);

  // A photo would take bandwidth from events, so it starts after them.
  if (sendingCount === 0 && dueUploads.length === 0) {
    const photoCandidates = getPhotoCandidates(uploads, sendingIds);
    nextUploads.push(...photoCandidates);
    const photoChange = photoCandidates.find(upload => isDue(upload, nowMs));
    if (photoChange) dueUploads.push(photoChange);
  }

  const sightingUpload = findNextSightingUpload(uploads, sendingIds);
  if (sightingUpload) {
    nextUploads.push(sightingUpload);
    if (isDue(sightingUpload, nowMs)) dueUploads.push(sightingUpload);
  }

  const futureAttemptTimes = nextUploads
    .filter(upload => !isDue(upload, nowMs))
    .map(upload => upload.nextAttemptAtMs);
  return {
    dueUploads,
    nextAttemptAtMs:
      futureAttemptTimes.length > 0 ? Math.min(...futureAttemptTimes) : null,
  };
}

/** A wait that exceeds the upload's backoff means that the clock was set back. */
function isDue(upload: PendingUpload, nowMs: number): boolean {
  const waitMs = upload.nextAttemptAtMs - nowMs;
  return waitMs <= 0 || waitMs > getRetryDelayMs(upload.attempts);
}

/** Violations first. Then the fewest attempts, so that failing tags starve no other. */
function comparePriority(left: TagQueue, right: TagQueue): number {
  return (
    Number(right.hasViolation) - Number(left.hasViolation) ||
    left.oldestUpload.attempts - right.oldestUpload.attempts
  );
}

function getTagQueues(
  uploads: readonly PendingUpload[],
  sendingIds: readonly string[],
): TagQueue[] {
  const queuesByDeviceId = new Map<string, TagQueue>();
  for (const upload of uploads) {
    if (upload.kind === 'sightings' || isPhotoChange(upload)) continue;
    let queue = queuesByDeviceId.get(upload.tag.deviceId);
    if (!queue) {
      queue = { oldestUpload: upload, hasViolation: false, isSending: false };
      queuesByDeviceId.set(upload.tag.deviceId, queue);
    }
    // A requeued upload can be older than the one in flight.
    queue.isSending ||= sendingIds.includes(upload.id);
    queue.hasViolation ||=
      upload.kind === 'events' &&
      upload.summary.conditionEvent?.isViolation === true;
  }
  return [...queuesByDeviceId.values()];
}

/** Waits for earlier registrations, because the server skips an unknown tag. */
function findNextSightingUpload(
  uploads: readonly PendingUpload[],
  sendingIds: readonly string[],
) {
  const upload = uploads.find(
    ({ kind }) => kind === 'sightings' || kind === 'registration',
  );
  if (upload?.kind !== 'sightings') return undefined;
  const isSending = uploads.some(
    ({ id, kind }) => kind === 'sightings' && sendingIds.includes(id),
  );
  return isSending ? undefined : upload;
}
