import { useFormat } from '@/hooks/useFormat';

/** Words a time that may never have been measured. */
export function useSeconds(): (seconds: number | null) => string {
  const format = useFormat();
  return seconds => (seconds === null ? '–' : format.duration(seconds * 1000));
}
