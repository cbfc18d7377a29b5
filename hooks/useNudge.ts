import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { NudgePush } from '@/contract/push';

export function useNudge(listener: (nudge: NudgePush) => void): void {
  const { nudges } = useServices().signals;
  useEffect(() => nudges.subscribe(listener), [nudges, listener]);
}
