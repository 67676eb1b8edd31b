import type { Advertisement } from '@haulfinch/tag-client';

import { baseApi } from '@app/api/baseApi';
import { isNameTaken } from '@app/features/tags/editing/isNameTaken';
import { tagsApi } from '@app/features/tags/endpoints';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import type { AppThunk } from '@app/redux/types';

export type SetupConflict =
  'nameTaken' | 'ownOrganisation' | 'otherOrganisation' | 'ownerUnknown';

/** Checks that the tag and `name` are free, before anything is written. */
export function findSetupConflict(
  { deviceId, isUnconfigured }: Advertisement,
  name: string,
): AppThunk<Promise<SetupConflict | null>> {
  return async (dispatch, getState) => {
    // The phone's own list includes set-ups that the server does not have yet.
    const tags = selectTagsByDeviceId(getState());
    if (tags.has(deviceId)) return 'ownOrganisation';
    if (isNameTaken(tags, name, deviceId)) return 'nameTaken';

    const { data: availability, isSuccess } = await dispatch(
      tagsApi.endpoints.getTagAvailability.initiate(
        { deviceId, name },
        { subscribe: false, forceRefetch: true },
      ),
    );
    // A configured tag can be on another organisation's load.
    if (!isSuccess) return isUnconfigured ? null : 'ownerUnknown';
    if (availability.deviceOwner !== 'none') {
      dispatch(baseApi.util.invalidateTags(['Tags']));
      return availability.deviceOwner;
    }
    return availability.isNameAvailable ? null : 'nameTaken';
  };
}
