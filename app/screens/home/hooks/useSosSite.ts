import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Site } from '@/contract/site';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useServerClock } from '@/hooks/useServerNow';
import { useUserValue } from '@/hooks/useUserValue';

export interface SosSite {
  sites: Site[];
  siteId: string;
  siteName: string;
  /** The site of the present shift, when another one is chosen. */
  shiftSite: Site | undefined;
  choose(siteId: string): void;
}

function useToday(): string {
  const { day } = useFormat();
  const clock = useServerClock();
  const [today, setToday] = useState(() => day(clock()));
  useEffect(() => {
    const look = (): void => setToday(day(clock()));
    const ticker = setInterval(look, 60_000);
    const waking = AppState.addEventListener('change', look);
    return () => {
      clearInterval(ticker);
      waking.remove();
    };
  }, [day, clock]);
  return today;
}

/** A chosen site lasts for the day; then the main site is back. */
export function useSosSite(): SosSite {
  const { member, sites: all, shifts, duty } = useMe();
  const today = useToday();
  const [choice, setChoice] = useUserValue<{ siteId: string; day: string }>(
    'sosSite'
  );
  const sites = all.filter(site => !site.archived);
  const find = (id: string | undefined): Site | undefined =>
    sites.find(site => site.id === id);

  const siteId =
    choice?.day === today && find(choice.siteId)
      ? choice.siteId
      : member.mainSiteId;
  const onShiftAt = shifts
    .filter(({ id }) => duty.shiftIds.includes(id))
    .map(shift => shift.siteId);
  return {
    sites,
    siteId,
    siteName: find(siteId)?.name ?? '',
    shiftSite: onShiftAt.includes(siteId) ? undefined : find(onShiftAt[0]),
    choose: id => setChoice({ siteId: id, day: today }),
  };
}
