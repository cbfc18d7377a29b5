import { fold } from '@/contract/fold';
import type { Shift } from '@/contract/shift';
import type { Site } from '@/contract/site';
import { splitList } from './readEntries';
import { saysNone } from './words';

interface ShiftMatch {
  name: string;
  site: Site;
  /** Every shift of that name at the site: Saturday may have its own "Morning". */
  shiftIds: string[];
}

/** Finds a school's sites and shifts by the names that people type. */
interface Directory {
  siteNamed(name: string): Site | undefined;
  /** A shift is at the person's own site, unless written as "Morning (Annex)". */
  shiftsIn(cell: string, ownSite: Site): ShiftMatch[];
}

export function createDirectory(sites: Site[], shifts: Shift[]): Directory {
  const sitesByName = new Map(sites.map(site => [fold(site.name), site]));
  const siteNamed = (name: string): Site | undefined =>
    sitesByName.get(fold(name));
  const shiftsByName = new Map<string, string[]>();
  for (const { id, siteId, name } of shifts) {
    const key = siteId + fold(name);
    shiftsByName.set(key, [...(shiftsByName.get(key) ?? []), id]);
  }

  function match(name: string, site: Site): ShiftMatch {
    return {
      name,
      site,
      shiftIds: shiftsByName.get(site.id + fold(name)) ?? [],
    };
  }

  function matchAnywhere(text: string, ownSite: Site): ShiftMatch {
    const own = match(text, ownSite);
    const bracket = text.indexOf('(');
    const site =
      bracket > 0 &&
      text.endsWith(')') &&
      siteNamed(text.slice(bracket + 1, -1));
    return site && !own.shiftIds.length
      ? match(text.slice(0, bracket).trim(), site)
      : own;
  }

  return {
    siteNamed,
    shiftsIn(cell, ownSite) {
      if (saysNone(cell)) return [];
      // A name may itself hold a separator, as "Mon/Wed" does.
      for (const names of [[cell], cell.split(/[,;\n]/)]) {
        const matches = names.map(name => matchAnywhere(name.trim(), ownSite));
        if (matches.every(({ shiftIds }) => shiftIds.length)) return matches;
      }
      return splitList(cell).map(name => matchAnywhere(name, ownSite));
    },
  };
}
