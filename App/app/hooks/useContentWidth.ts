import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@app/theme';

/** The width of a card on a full screen. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  return Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
}
