import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  applyEventSummary,
  applySighting,
  applyTagUpdate,
  createTag,
  pickConditionEvent,
  type Tag,
  type User,
} from '@haulfinch/data';

import { selectSession } from '@app/features/auth/slice';
import {
  selectPendingUploads,
  selectRejectedUploads,
  selectServerTagId,
  selectTagAliases,
} from '@app/features/uploads/selectors';
import type { PendingUpload } from '@app/features/uploads/types';
import type { RootState } from '@app/redux/types';

/** A new upload costs one merge, instead of one for each waiting upload. */
const applyUploadMemoized = weakMapMemoize(applyUpload);

function hasSameItems(left: unknown[], right: unknown[]): boolean {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/** Keeps `selectTagsById` memoized when a failed sighting upload changes the queue. */
const KEEP_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: hasSameItems },
};

const selectTagUploads = createSelector(
  [selectPendingUploads],
  uploads => uploads.filter(upload => upload.kind !== 'sightings'),
  KEEP_EQUAL_RESULT,
);

const selectQueuedSightingBatches = createSelector(
  [
    (state: RootState) => state.tags.pendingSightingBatches,
    selectPendingUploads,
  ],
  (batches, uploads) => {
    const queuedBatchIds = new Set(
      uploads
        .filter(upload => upload.kind === 'sightings')
        .map(upload => upload.batchId),
    );
    return batches.filter(batch => queuedBatchIds.has(batch.id));
  },
  KEEP_EQUAL_RESULT,
);

/** The tags as they will be once the server has every pending upload. */
const selectTagsById = createSelector(
  [
    (state: RootState) => state.tags.tagsById,
    selectQueuedSightingBatches,
    selectTagUploads,
    selectRejectedUploads,
    selectTagAliases,
    selectSession,
  ],
  (
    serverTags,
    sightingBatches,
    uploads,
    rejectedUploads,
    tagAliases,
    session,
  ): ReadonlyMap<string, Tag> => {
    if (!session) return new Map();
    const tags = new Map(Object.entries(serverTags));

    for (const upload of uploads) {
      const tagId = tagAliases[upload.tag.id] ?? upload.tag.id;
      const tag = applyUploadMemoized(tags.get(tagId), upload, session.user);
      if (tag) tags.set(tagId, tag);
    }
    // A refused violation is still one, but is not stored, so it is read again.
    for (const { upload } of rejectedUploads) {
      if (upload.kind !== 'events') continue;
      const tag = tags.get(tagAliases[upload.tag.id] ?? upload.tag.id);
      const { conditionEvent } = upload.summary;
      if (!tag || !conditionEvent?.isViolation) continue;
      tags.set(tag.id, {
        ...tag,
        condition: 'violation',
        conditionEvent: pickConditionEvent(tag.conditionEvent, conditionEvent),
      });
    }
    for (const batch of sightingBatches) {
      for (const { tagId, batteryPct } of batch.sightings) {
        const tag = tags.get(tagAliases[tagId] ?? tagId);
        if (tag) tags.set(tag.id, applySighting(tag, batch, batteryPct));
      }
    }
    return tags;
  },
);

function applyUpload(
  tag: Tag | undefined,
  upload: Exclude<PendingUpload, { kind: 'sightings' }>,
  user: User,
): Tag | undefined {
  switch (upload.kind) {
    case 'registration':
      return tag ?? createTag(upload.body, user, upload.queuedAtMs);
    case 'edit':
    case 'metadata':
      return (
        tag && applyTagUpdate(tag, upload.body, getUploadTimeMs(tag, upload))
      );
    case 'events':
      return tag && applyEventSummary(tag, upload.summary);
    case 'photo':
    case 'photoDeletion':
      return tag;
  }
}

/** The server's clock is at least at `configuredAt`, even if this phone's is not. */
function getUploadTimeMs(tag: Tag, upload: PendingUpload): number {
  return Math.max(upload.queuedAtMs, Date.parse(tag.configuredAt));
}

export const selectTagsByDeviceId = createSelector(
  [selectTagsById],
  (tags): ReadonlyMap<string, Tag> =>
    new Map(Array.from(tags.values(), tag => [tag.deviceId, tag])),
);

export function selectTag(state: RootState, tagId: string): Tag | undefined {
  return selectTagsById(state).get(selectServerTagId(state, tagId));
}
