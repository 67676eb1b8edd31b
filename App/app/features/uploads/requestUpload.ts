import {
  batchResponseSchema,
  type CreateTagBody,
  type EvaluatedEvent,
  type EventInput,
  pickConfiguration,
  sightingBatchResponseSchema,
  type Tag,
  tagSchema,
  type UpdateTagBody,
} from '@haulfinch/data';

import { type ApiResult, UNREACHABLE_RESULT } from '@app/api/createApiClient';
import { sendApiRequest } from '@app/api/sendApiRequest';
import { selectAccountId } from '@app/features/auth/slice';
import type { AppThunk } from '@app/redux/types';
import { formatCount } from '@app/utils/formatCount';

import { uploadPhoto, uploadPhotoDeletion } from './photoUploads';
import { selectHasRejectedEvents, selectServerTagId } from './selectors';
import { tagAliasesAdded } from './slice';
import type { UploadPayload, UploadRow } from './types';
import { writeTagAlias } from './uploadStorage';

/** Resolves to the tag records in the response. */
type UploadThunk = AppThunk<Promise<ApiResult<Tag[]>>>;

const tagResponseSchema = tagSchema.transform(tag => [tag]);

/** Sends the API request of one upload. Every request is idempotent. */
export function requestUpload({ upload, payload }: UploadRow): UploadThunk {
  return async (dispatch, getState) => {
    // Another user can have signed in while the row was being read.
    if (selectAccountId(getState()) !== upload.accountId)
      return UNREACHABLE_RESULT;
    if (upload.kind === 'sightings') return dispatch(uploadSightings(payload));

    const tagId = selectServerTagId(getState(), upload.tag.id);
    switch (upload.kind) {
      case 'registration':
        return dispatch(registerTag(upload.body, upload.accountId));
      case 'edit':
        return dispatch(updateTag(tagId, upload.body));
      case 'metadata': {
        // The read-out is not complete for the server if it refused some events.
        const lastReadAt = selectHasRejectedEvents(getState(), upload.tag.id)
          ? null
          : upload.body.lastReadAt;
        return dispatch(updateTag(tagId, { ...upload.body, lastReadAt }));
      }
      case 'photo':
        return dispatch(uploadPhoto(tagId, upload));
      case 'photoDeletion':
        return dispatch(uploadPhotoDeletion(upload.photoId, upload.accountId));
      case 'events':
        return dispatch(
          uploadEvents(tagId, upload.summary.sequenceEpoch, payload),
        );
    }
  };
}

function registerTag(
  body: CreateTagBody & { id: string },
  accountId: string,
): UploadThunk {
  return async (dispatch, getState, { services }) => {
    const result = await dispatch(
      sendApiRequest({
        method: 'POST',
        path: '/tags',
        body,
        responseSchema: tagResponseSchema,
      }),
    );
    const serverId = result.data?.[0]?.id;
    if (!serverId || serverId === body.id) return result;

    // A colleague registered the same device meanwhile: continue with that
    // tag. The server keeps whichever configuration was written last.
    await writeTagAlias(services.storage, body.id, serverId);
    dispatch(tagAliasesAdded({ [body.id]: serverId }));
    if (selectAccountId(getState()) !== accountId) return UNREACHABLE_RESULT;
    const { profileId, configuredAt } = body;
    return dispatch(
      updateTag(serverId, {
        ...pickConfiguration(body),
        profileId,
        configuredAt,
      }),
    );
  };
}

function updateTag(tagId: string, body: UpdateTagBody): UploadThunk {
  return sendApiRequest({
    method: 'PATCH',
    path: `/tags/${tagId}`,
    body,
    responseSchema: tagResponseSchema,
  });
}

function uploadEvents(
  tagId: string,
  sequenceEpoch: number,
  { anchorEvent, events = [] }: UploadPayload,
): UploadThunk {
  return async dispatch => {
    const { data, error } = await dispatch(
      sendApiRequest({
        method: 'POST',
        path: `/tags/${tagId}/events`,
        body: { sequenceEpoch, anchorEvent, events: events.map(toEventInput) },
        responseSchema: batchResponseSchema,
      }),
    );
    if (error) return { error };
    if (data.rejected.length === 0) return { data: [data.tag] };

    // The batch is kept; sending it again cannot duplicate its accepted events.
    const message = `The server refused ${formatCount(data.rejected.length, 'reading')} as invalid.`;
    return {
      error: { kind: 'rejected', status: 200, code: 'invalidEvents', message },
    };
  };
}

function uploadSightings({ sightingBatch }: UploadPayload): UploadThunk {
  return async (dispatch, getState, { logger }) => {
    const sightings = sightingBatch?.sightings.map(sighting => ({
      ...sighting,
      tagId: selectServerTagId(getState(), sighting.tagId),
    }));
    const { data, error } = await dispatch(
      sendApiRequest({
        method: 'POST',
        path: '/sightings',
        body: { ...sightingBatch, sightings },
        responseSchema: sightingBatchResponseSchema,
      }),
    );
    if (error) return { error };
    if (data.unknownTagIds.length > 0) {
      logger.warn(
        `Sightings of unknown tags skipped: ${data.unknownTagIds.join(', ')}`,
      );
    }
    return { data: [] };
  };
}

function toEventInput(event: EvaluatedEvent): EventInput {
  const { tagSeq, sensor, value, occurredAt, lat, lng } = event;
  return { tagSeq, sensor, value, occurredAt, lat, lng };
}
