import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much height Home has. When cramped it scrolls, so the levels go first. */
export function useRoom(): 'cramped' | 'tight' | 'usual' | 'ample' {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const room = (height - top - bottom) / Math.max(1, fontScale);
  if (room < 540) return 'cramped';
  return room < 630 ? 'tight' : room < 780 ? 'usual' : 'ample';
}
