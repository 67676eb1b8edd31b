import { useEffect } from 'react';

import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { pressedTargetChanged, selectPressedTarget } from '../slice';

export function useOpenPressedNotification(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const target = useAppSelector(selectPressedTarget);

  useEffect(() => {
    if (!target) return;
    // A screen pushed over a modal would be a modal too, with no way back.
    const mainKey = navigation.getState().routes[0]?.key;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Main', key: mainKey },
        { name: 'EventDetail', params: target },
      ],
    });
    dispatch(pressedTargetChanged(null));
  }, [dispatch, navigation, target]);
}
