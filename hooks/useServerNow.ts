import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Reads the server's time in milliseconds, whatever this device's clock says. */
export function useServerClock(): () => number {
  return useServices().clock.now;
}

/** Redraws its component on every tick, so it belongs in a small one. */
export function useServerNow(every = 1_000): number {
  const read = useServerClock();
  const [now, setNow] = useState(read);
  useEffect(() => {
    const ticker = setInterval(() => setNow(read()), every);
    return () => clearInterval(ticker);
  }, [read, every]);
  return now;
}
