import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type HeightClass = 'extraSmall' | 'small' | 'medium' | 'large';

/** Classifies the safe area's height, divided by the font scale. */
export function useHeightClass(): HeightClass {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const effectiveHeight = (height - top - bottom) / Math.max(1, fontScale);
  if (effectiveHeight < 540) return 'extraSmall';
  if (effectiveHeight < 630) return 'small';
  if (effectiveHeight < 780) return 'medium';
  return 'large';
}
