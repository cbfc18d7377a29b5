import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Calls `open` for a tapped notification, also one tapped before the app ran. */
export function useOpenRequests(open: (emergencyId: string) => void): void {
  const { toOpen } = useServices().responses;
  useEffect(() => {
    function take(emergencyId: string | null): void {
      if (!emergencyId) return;
      toOpen.set(null);
      open(emergencyId);
    }
    take(toOpen.get());
    return toOpen.subscribe(take);
  }, [toOpen, open]);
}
