import { useWindowDimensions } from 'react-native';

/**
 * True when two blocks of text no longer fit side by side, as on a 360 px
 * phone with a font scale above 1.2.
 */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 300;
}
