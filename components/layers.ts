import { useEffect, useId, useSyncExternalStore } from 'react';

let open: { id: string; rank: number }[] = [];
const listeners = new Set<() => void>();

function setOpen(layers: typeof open): void {
  open = layers.sort((a, b) => a.rank - b.rank);
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Joins the pile of open layers, above those of the same or a lower rank.
 * Tells whether another covers it, which screen readers cannot see themselves.
 */
export function useLayer(rank = 0): boolean {
  const id = useId();
  useEffect(() => {
    setOpen([...open, { id, rank }]);
    return () => setOpen(open.filter(layer => layer.id !== id));
  }, [id, rank]);
  return useSyncExternalStore(subscribe, () =>
    open.slice(0, -1).some(layer => layer.id === id)
  );
}

export function useAnyLayer(): boolean {
  return useSyncExternalStore(subscribe, () => open.length > 0);
}
