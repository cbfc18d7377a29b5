import { useWindowDimensions } from 'react-native';

/** True when the window has room for several columns at the current font scale. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= 840;
}
