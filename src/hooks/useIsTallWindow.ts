import { useWindowDimensions } from 'react-native';

/** True if the window fits content that is `minHeight` high at the default text size. */
export function useIsTallWindow(minHeight: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= minHeight;
}
