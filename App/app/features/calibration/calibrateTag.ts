import type { Acceleration, Tag } from '@haulfinch/data';

import { runTagOperation } from '@app/features/tag-operations/runTagOperation';
import type { OperationResult } from '@app/features/tag-operations/types';
import { saveTagEdit } from '@app/features/tags/saveTagUpdate';
import type { AppThunk } from '@app/redux/types';

export function calibrateTag(
  tag: Tag,
): AppThunk<Promise<OperationResult<Acceleration>>> {
  const { deviceId } = tag;
  return (dispatch, _getState, { tagClient }) =>
    dispatch(
      runTagOperation({ deviceId }, async options => {
        const calibration = await tagClient.calibrate(deviceId, options);
        await dispatch(saveTagEdit(tag, { calibration }));
        return calibration;
      }),
    );
}
