import { useMe } from './useMe';

/** The sites in use, as a picker's options. */
export function useSiteOptions(): { value: string; label: string }[] {
  return useMe()
    .sites.filter(site => !site.archived)
    .map(site => ({ value: site.id, label: site.name }));
}
