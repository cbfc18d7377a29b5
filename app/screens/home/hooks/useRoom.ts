import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much height Home has to fit in without scrolling. */
export function useRoom(): 'tight' | 'usual' | 'ample' {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  return height < 630 ? 'tight' : height < 780 ? 'usual' : 'ample';
}
