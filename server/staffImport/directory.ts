import { fold } from '@/contract/fold';
import type { Shift } from '@/contract/shift';
import type { Site } from '@/contract/site';
import { splitList } from './readEntries';
import { saysNone } from './words';

const SHIFT_AT_SITE = /^([^(]+)\((.*)\)$/;
const LETTER = /\p{L}/u;

interface ShiftMatch {
  shiftName: string;
  /** Not necessarily the name of an existing site. */
  siteName: string;
  /** Every shift of that name at the site: Saturday may have its own "Morning". */
  shiftIds: string[];
}

/** Finds a school's sites and shifts by the names that people type. */
interface Directory {
  findSite(name: string): Site | undefined;
  /** A shift is at `mainSite`, unless written as "Morning (Annex)". */
  matchShifts(cell: string, mainSite: Site): ShiftMatch[];
}

export function createDirectory(sites: Site[], shifts: Shift[]): Directory {
  const sitesByName = new Map(sites.map(site => [fold(site.name), site]));
  const shiftsByName = new Map<string, string[]>();
  for (const { id, siteId, name } of shifts) {
    const key = siteId + fold(name);
    shiftsByName.set(key, [...(shiftsByName.get(key) ?? []), id]);
  }

  function findSite(name: string): Site | undefined {
    return sitesByName.get(fold(name));
  }

  function matchAtSite(shiftName: string, site: Site): ShiftMatch {
    const shiftIds = shiftsByName.get(site.id + fold(shiftName)) ?? [];
    return { shiftName, siteName: site.name, shiftIds };
  }

  function matchShift(text: string, mainSite: Site): ShiftMatch {
    const mainSiteMatch = matchAtSite(text, mainSite);
    if (mainSiteMatch.shiftIds.length) return mainSiteMatch;

    const parts = SHIFT_AT_SITE.exec(text);
    // The parentheses in "Morning (8-14)" hold hours, not a site.
    if (!parts || !LETTER.test(parts[2])) return mainSiteMatch;

    const shiftName = parts[1].trim();
    const siteName = parts[2].trim();
    const site = findSite(siteName);
    return site
      ? matchAtSite(shiftName, site)
      : { shiftName, siteName, shiftIds: [] };
  }

  return {
    findSite,
    matchShifts(cell, mainSite) {
      if (saysNone(cell)) return [];
      // A name may itself hold a separator, as "Mon/Wed" does.
      for (const names of [[cell], cell.split(/[,;\n]/)]) {
        const matches = names.map(name => matchShift(name.trim(), mainSite));
        if (matches.every(({ shiftIds }) => shiftIds.length)) return matches;
      }
      return splitList(cell).map(name => matchShift(name, mainSite));
    },
  };
}
