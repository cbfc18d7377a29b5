import type { Device } from '@/contract/device';
import type { Db } from '../database/db';
import { iso } from '../database/instants';

type Target = Pick<Device, 'memberId' | 'pushHandle' | 'platform' | 'problems'>;
type Stored<Shape> = Omit<Shape, 'problems'> & { problems: string };

const TARGET = 'SELECT memberId, pushHandle, platform, problems FROM devices';

function toTarget(row: Stored<Target>): Target {
  return {
    memberId: row.memberId,
    pushHandle: row.pushHandle,
    platform: row.platform,
    problems: JSON.parse(row.problems),
  };
}

export function pushTargets(db: Db, memberId: string): Target[] {
  return db
    .all<Stored<Target>>(`${TARGET} WHERE memberId = ?`, memberId)
    .map(toTarget);
}

export function deviceByHandle(db: Db, handle: string): Target | undefined {
  const row = db.get<Stored<Target>>(`${TARGET} WHERE pushHandle = ?`, handle);
  return row && toTarget(row);
}

export function deviceOfSession(db: Db, sessionId: string): Device | undefined {
  const row = db.get<
    Stored<Target> & {
      id: string;
      updatedAt: number;
      testedAt: number | null;
      testHeard: number | null;
    }
  >('SELECT * FROM devices WHERE sessionId = ?', sessionId);
  return (
    row && {
      id: row.id,
      ...toTarget(row),
      updatedAt: iso(row.updatedAt),
      testedAt: iso(row.testedAt),
      testHeard: row.testHeard === null ? null : !!row.testHeard,
    }
  );
}
