import type { Site } from '@/contract/site';
import type { Db } from '../database/db';

type SiteRow = Omit<Site, 'archived' | 'places'> & {
  archived: number;
  places: string;
};

export function sitesOf(db: Db, schoolId: string): Site[] {
  return db
    .all<SiteRow>(
      'SELECT * FROM sites WHERE schoolId = ? ORDER BY rowid',
      schoolId
    )
    .map(row => ({
      ...row,
      archived: !!row.archived,
      places: JSON.parse(row.places),
    }));
}
