import { useWindowDimensions } from 'react-native';

export const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system's text size leaves no room for a control beside a line of text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
