import type { Site } from '@/contract/site';
import { useMe } from './useMe';

/** Comes from the copy kept on this device, so it is there offline too. */
export function useSite(siteId: string | null): Site | undefined {
  return useMe().sites.find(site => site.id === siteId);
}
