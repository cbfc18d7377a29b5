import { use, useCallback, useSyncExternalStore } from 'react';
import { NavigationContext } from '@react-navigation/native';

/** Like `useIsFocused`, and true outside any screen, where that one throws. */
export function useIsInFront(): boolean {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        screen?.addListener('focus', onChange),
        screen?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [screen]
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}
