import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useAppTheme } from '@/constants/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useAppTheme().animation.scale === 0;
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
  };
}
