import { useEffect } from 'react';
import { CommonActions } from '@react-navigation/native';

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
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { name: 'EventDetail', params: target },
        ],
      }),
    );
    dispatch(pressedTargetChanged(null));
  }, [dispatch, navigation, target]);
}
