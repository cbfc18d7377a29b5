import type { Site } from '@/contract/site';
import type { Db } from '../database/db';
import { Refusal, invalid } from '../http/refusal';
import { openSitesOf, requireOpenSite } from './find';

function chooseDestination(
  db: Db,
  site: Site,
  moveToSiteId: string | undefined
): string {
  const other = openSitesOf(db, site.schoolId).find(({ id }) => id !== site.id);
  if (!other)
    throw new Refusal('lastSite', 'A school needs at least one site.');
  if (
    db.get(
      'SELECT 1 FROM emergencies WHERE schoolId = ? AND closedAt IS NULL AND siteId = ?',
      site.schoolId,
      site.id
    )
  ) {
    throw new Refusal('siteInEmergency', 'This site has an active emergency.');
  }

  if (moveToSiteId === site.id) throw invalid({ moveToSiteId: 'invalid' });
  requireOpenSite(db, site.schoolId, 'moveToSiteId', moveToSiteId);
  const hasPeople = db.get(
    `SELECT 1 FROM members WHERE schoolId = ? AND mainSiteId = ? AND status IN ('active', 'invited')`,
    site.schoolId,
    site.id
  );
  if (hasPeople && !moveToSiteId) throw invalid({ moveToSiteId: 'required' });
  return moveToSiteId ?? other.id;
}

/** Call it inside a transaction. */
export function archiveSite(
  db: Db,
  site: Site,
  moveToSiteId: string | undefined
): void {
  const move = {
    schoolId: site.schoolId,
    from: site.id,
    to: chooseDestination(db, site, moveToSiteId),
  };
  // Those who move keep their roles, so coordinators join the group there.
  db.run(
    `INSERT OR IGNORE INTO coordinators (memberId, siteId)
     SELECT memberId, @to FROM coordinators JOIN members ON id = memberId
     WHERE siteId = @from AND mainSiteId = @from`,
    move
  );
  db.run('DELETE FROM coordinators WHERE siteId = @from', move);
  db.run(
    'DELETE FROM shifts WHERE schoolId = @schoolId AND siteId = @from',
    move
  );
  db.run(
    'UPDATE members SET mainSiteId = @to WHERE schoolId = @schoolId AND mainSiteId = @from',
    move
  );
  db.run('UPDATE sites SET archived = 1 WHERE id = @from', move);
}
