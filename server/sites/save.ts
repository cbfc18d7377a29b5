import { randomUUID } from 'node:crypto';
import type { Site } from '@/contract/site';
import type { Db } from '../database/db';
import { requireFreeName } from './find';

export function blankSite(schoolId: string, name: string): Site {
  return {
    id: randomUUID(),
    schoolId,
    name,
    archived: false,
    address: '',
    ambulanceEntrance: '',
    aedPlace: '',
    medicinePlace: '',
    places: [],
  };
}

export function saveSite(db: Db, site: Site): void {
  if (!site.archived) requireFreeName(db, site);
  db.run(
    `INSERT INTO sites (id, schoolId, name, address, ambulanceEntrance, aedPlace, medicinePlace, places)
     VALUES (@id, @schoolId, @name, @address, @ambulanceEntrance, @aedPlace, @medicinePlace, @places)
     ON CONFLICT DO UPDATE SET name = @name, archived = @archived, address = @address,
       ambulanceEntrance = @ambulanceEntrance, aedPlace = @aedPlace,
       medicinePlace = @medicinePlace, places = @places`,
    {
      ...site,
      archived: Number(site.archived),
      places: JSON.stringify(site.places),
    }
  );
}
