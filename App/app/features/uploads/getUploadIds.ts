import type { PendingUpload, RejectedUpload } from './types';

export function getUploadIds(queue: {
  pendingUploads: readonly PendingUpload[];
  rejectedUploads: readonly RejectedUpload[];
}): Set<string> {
  return new Set([
    ...queue.pendingUploads.map(upload => upload.id),
    ...queue.rejectedUploads.map(({ upload }) => upload.id),
  ]);
}
