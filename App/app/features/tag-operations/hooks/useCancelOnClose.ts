import { useEffect } from 'react';

import { useAppDispatch } from '@app/redux/hooks';

import { cancelTagOperation } from '../runTagOperation';

/** Cancels the tag's operation if the screen closes while `isOwnOperation` holds. */
export function useCancelOnClose(
  deviceId: string,
  isOwnOperation: boolean,
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isOwnOperation) return;
    return () => dispatch(cancelTagOperation(deviceId));
  }, [dispatch, deviceId, isOwnOperation]);
}
