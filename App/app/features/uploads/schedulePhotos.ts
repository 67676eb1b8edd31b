import type { PendingUpload } from './types';

export function isPhotoChange(upload: PendingUpload) {
  return upload.kind === 'photo' || upload.kind === 'photoDeletion';
}

/**
 * The photo changes that can be sent next, by priority. Deletions go first,
 * since they can cancel an upload. A failing photo starves no other.
 */
export function getPhotoCandidates(
  uploads: readonly PendingUpload[],
  sendingIds: readonly string[],
): PendingUpload[] {
  const photoChanges = uploads.filter(isPhotoChange);
  if (photoChanges.some(({ id }) => sendingIds.includes(id))) return [];

  const unregisteredDeviceIds = new Set(
    uploads
      .filter(upload => upload.kind === 'registration')
      .map(({ tag }) => tag.deviceId),
  );
  return photoChanges
    .filter(({ tag }) => !unregisteredDeviceIds.has(tag.deviceId))
    .sort(
      (left, right) =>
        Number(left.kind === 'photo') - Number(right.kind === 'photo') ||
        left.attempts - right.attempts,
    );
}
