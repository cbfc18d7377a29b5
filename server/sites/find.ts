import { fold } from '@/contract/fold';
import type { Site } from '@/contract/site';
import type { Db } from '../database/db';
import { invalid, notFound } from '../http/refusal';
import { sitesOf } from './rows';

export function findSite(db: Db, schoolId: string, id: string): Site {
  const site = sitesOf(db, schoolId).find(other => other.id === id);
  if (!site) throw notFound();
  return site;
}

/** Oldest first, and never empty. */
export function openSitesOf(db: Db, schoolId: string): Site[] {
  return sitesOf(db, schoolId).filter(site => !site.archived);
}

/** Checks the site in a request's field, if it has one. */
export function requireOpenSite(
  db: Db,
  schoolId: string,
  field: string,
  id: string | undefined
): void {
  if (id === undefined) return;
  const site = sitesOf(db, schoolId).find(other => other.id === id);
  if (!site || site.archived)
    throw invalid({ [field]: site ? 'archived' : 'unknown' });
}

/** Two sites of one name could not be told apart when raising an SOS. */
export function requireFreeName(
  db: Db,
  { id, schoolId, name }: Pick<Site, 'id' | 'schoolId' | 'name'>
): void {
  if (
    openSitesOf(db, schoolId).some(
      site => site.id !== id && fold(site.name) === fold(name)
    )
  ) {
    throw invalid({ name: 'duplicate' });
  }
}
