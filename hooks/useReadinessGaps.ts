import type { Gap } from '@/contract/readiness';
import { useApiQuery } from './useApiQuery';
import { useMe } from './useMe';

/** No event marks the start or end of a shift, so readiness is also polled. */
export const READINESS_POLL_MS = 30_000;

/** Where no role holder would hear an alarm now. Empty unless an administrator. */
export function useReadinessGaps(): Gap[] {
  const { isAdmin } = useMe().member;
  const { data } = useApiQuery('GET /readiness/gaps', {
    enabled: isAdmin,
    refetchInterval: READINESS_POLL_MS,
  });
  return (isAdmin && data?.rows) || [];
}
