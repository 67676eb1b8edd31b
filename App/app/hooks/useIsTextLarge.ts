import { useWindowDimensions } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Whether the user's text size leaves no room for two things side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
