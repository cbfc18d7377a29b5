import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export function useStackOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
  };
}
