import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back button for as long as it is enabled. */
export function useHardwareBack(onBack?: () => void, enabled = true): void {
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [enabled]);
}
