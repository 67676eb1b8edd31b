import {
  createPageSchema,
  MAX_TAG_IDS_PER_QUERY,
  splitIntoChunks,
  type Tag,
  tagRevisionsSchema,
  tagSchema,
} from '@haulfinch/data';

import {
  type ApiError,
  type ApiResult,
  UNREACHABLE_RESULT,
} from '@app/api/createApiClient';
import { sendApiRequest } from '@app/api/sendApiRequest';
import type { AppThunk } from '@app/redux/types';

import { tagListLoaded, tagListPartiallyLoaded } from './slice';

const tagPageSchema = createPageSchema(tagSchema);

/** Downloads the tags whose revision has changed, and drops the removed ones. */
export function refreshTagList(): AppThunk<Promise<ApiResult<null>>> {
  return async (dispatch, getState) => {
    // Read before the request, so that a tag registered meanwhile is not removed.
    const { tagsById, revisionDigest } = getState().tags;
    const { session } = getState().auth;
    const result = await dispatch(
      sendApiRequest({
        path: '/tags/revisions',
        query: { digest: revisionDigest },
        responseSchema: tagRevisionsSchema,
      }),
    );
    if (result.error) return result;
    const { digest, revisions } = result.data;
    if (!revisions) return { data: null };

    const changedIds = Object.entries(revisions)
      .filter(([id, revision]) => revision > (tagsById[id]?.revision ?? -1))
      .map(([id]) => id);
    const { tags, error } = await dispatch(fetchTags(changedIds));
    if (getState().auth.session?.token !== session?.token)
      return UNREACHABLE_RESULT;
    if (error) {
      dispatch(tagListPartiallyLoaded(tags));
      return { error };
    }

    const removedIds = Object.keys(tagsById).filter(id => !(id in revisions));
    dispatch(tagListLoaded({ tags, removedIds, digest }));
    return { data: null };
  };
}

/** Also returns the tags received before an error, so the next refresh resumes. */
function fetchTags(
  tagIds: string[],
): AppThunk<Promise<{ tags: Tag[]; error?: ApiError }>> {
  return async dispatch => {
    const tags: Tag[] = [];
    for (const ids of splitIntoChunks(tagIds, MAX_TAG_IDS_PER_QUERY)) {
      const { data, error } = await dispatch(
        sendApiRequest({
          path: '/tags',
          query: { ids: ids.join(','), limit: ids.length },
          responseSchema: tagPageSchema,
        }),
      );
      if (error) return { tags, error };
      tags.push(...data.items);
    }
    return { tags };
  };
}
