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
    navigation.navigate('EventDetail', target);
    dispatch(pressedTargetChanged(null));
  }, [dispatch, navigation, target]);
}
