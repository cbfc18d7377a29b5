import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** A value kept on this device until its user signs out or is removed. */
export function useUserValue<Value>(
  name: string
): [value: Value | undefined, set: (value: Value) => void, loaded: boolean] {
  const { values } = useServices();
  const { subscribe, get } = values.loaded;
  const value = useSyncExternalStore(subscribe, () => get()[name]);
  const loaded = useSyncExternalStore(subscribe, () => name in get());
  const set = useCallback(
    (next: Value) => values.write(name, next),
    [values, name]
  );
  useEffect(() => {
    if (!loaded) void values.read(name);
  }, [values, name, loaded]);
  return [value as Value | undefined, set, loaded];
}
