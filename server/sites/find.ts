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

/** Throws a validation error for `field` if site `id` is unknown or archived. */
export function getOpenSiteName(
  db: Db,
  schoolId: string,
  field: string,
  id: string
): string {
  const site = db.get<{ name: string; archived: number }>(
    'SELECT name, archived FROM sites WHERE id = ? AND schoolId = ?',
    id,
    schoolId
  );
  if (!site || site.archived)
    throw invalid({ [field]: site ? 'archived' : 'unknown' });
  return site.name;
}

/** Validates the site `id` of an optional request `field`. */
export function requireOpenSite(
  db: Db,
  schoolId: string,
  field: string,
  id: string | undefined
): void {
  if (id !== undefined) getOpenSiteName(db, schoolId, field, id);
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
