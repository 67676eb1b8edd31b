import {
  getCurrentTimestamp,
  pickConfiguration,
  type Tag,
  type TagConfiguration,
  type UpdateTagBody,
} from '@haulfinch/data';

import {
  enqueueUpload,
  toUploadTarget,
} from '@app/features/uploads/enqueueUpload';
import type { AppThunk } from '@app/redux/types';

export function saveTagEdit(
  tag: Tag,
  body: UpdateTagBody,
): AppThunk<Promise<void>> {
  return enqueueUpload({ kind: 'edit', tag: toUploadTarget(tag), body });
}

export function saveTagMetadata(
  tag: Tag,
  body: UpdateTagBody,
): AppThunk<Promise<void>> {
  return enqueueUpload({ kind: 'metadata', tag: toUploadTarget(tag), body });
}

/** Records the configuration that the physical tag now holds. */
export function saveConfigurationChange(
  tag: Tag,
  configuration: TagConfiguration,
  profileId: string | null,
): AppThunk<Promise<void>> {
  // An older `configuredAt` is ignored, which a slow phone clock must not cause.
  const now = getCurrentTimestamp();
  const configuredAt = now > tag.configuredAt ? now : tag.configuredAt;
  return saveTagEdit(tag, {
    ...pickConfiguration(configuration),
    profileId,
    configuredAt,
  });
}
