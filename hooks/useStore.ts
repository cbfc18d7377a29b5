import { useSyncExternalStore } from 'react';
import type { Readable } from '@/services/store';

export function useStore<Value>(store: Readable<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}
