import type { UpdateTagBody } from '@haulfinch/data';

import { formatCount } from '@app/utils/formatCount';

import type { PendingUpload } from '../types';

/** Counts events, photos and edits. The phone's own reports are queued, but not counted. */
export function countQueuedItems(uploads: readonly PendingUpload[]): number {
  return uploads.reduce((count, upload) => count + countItems(upload), 0);
}

function countItems(upload: PendingUpload): number {
  if (upload.kind === 'events') return upload.eventCount;
  if (upload.kind === 'photoDeletion') return upload.wasUnsent ? 0 : 1;
  return upload.kind === 'metadata' || upload.kind === 'sightings' ? 0 : 1;
}

/** "Set-up · 124 readings" */
export function describeUploads(uploads: readonly PendingUpload[]): string {
  const labels = new Set<string>();
  let eventCount = 0;
  let photoCount = 0;
  for (const upload of uploads) {
    if (upload.kind === 'events') eventCount += upload.eventCount;
    else if (upload.kind === 'photo') photoCount += 1;
    else labels.add(getLabel(upload));
  }
  if (eventCount > 0) labels.add(formatCount(eventCount, 'reading'));
  if (photoCount > 0) labels.add(formatCount(photoCount, 'photo'));
  return [...labels].join(' · ');
}

function getLabel(
  upload: Exclude<PendingUpload, { kind: 'events' | 'photo' }>,
): string {
  switch (upload.kind) {
    case 'registration':
      return 'Set-up';
    case 'edit':
      return getEditLabel(upload.body);
    case 'metadata':
      return 'Tag details';
    case 'photoDeletion':
      return 'Deleted photo';
    case 'sightings':
      return 'Positions and battery levels';
  }
}

function getEditLabel({
  name,
  calibration,
  thresholds,
}: UpdateTagBody): string {
  if (name) return `New name “${name}”`;
  if (calibration) return 'Calibration';
  return thresholds ? 'Settings' : 'Delivery';
}

export function getUploadTitle(upload: PendingUpload): string {
  return upload.kind === 'sightings' ? 'Tags in range' : upload.tag.name;
}
