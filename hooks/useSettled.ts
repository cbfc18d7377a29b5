import { useEffect, useState } from 'react';

const SETTLE_MS = 500;

/**
 * False for a moment after mounting and after each change of `key`, so that a
 * tap meant for what was there before cannot press what took its place.
 */
export function useSettled(key = ''): boolean {
  const [settledOn, setSettledOn] = useState<string>();
  useEffect(() => {
    const wait = setTimeout(() => setSettledOn(key), SETTLE_MS);
    return () => clearTimeout(wait);
  }, [key]);
  return settledOn === key;
}
