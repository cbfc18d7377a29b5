import type { Member } from '@/contract/member';
import type { Shift } from '@/contract/shift';
import type { Db } from '../database/db';
import { MEMBER_COLUMNS, toMember, type MemberRow } from '../members/rows';
import { shiftsOf } from '../shifts/rows';

export interface Staffer extends Member {
  shifts: Shift[];
  coordinatorAt: string[];
}

export interface Roster {
  timeZone: string;
  /** Active members only. */
  staff: Staffer[];
  /** Everyone who ever belonged, for the names in old reports. */
  byId: Map<string, Staffer>;
}

export interface Rosters {
  /** Always current. The result is shared, so it must not be changed. */
  of(schoolId: string): Roster;
}

function loadStaff(db: Db, schoolId: string): Omit<Roster, 'timeZone'> {
  const everyone = db
    .all<MemberRow>(
      `SELECT ${MEMBER_COLUMNS} FROM members WHERE schoolId = ? AND joined ORDER BY id`,
      schoolId
    )
    .map((row): Staffer =>
      Object.assign(toMember(row), { shifts: [], coordinatorAt: [] })
    );
  const byId = new Map(everyone.map(person => [person.id, person]));
  const shifts = new Map(
    shiftsOf(db, schoolId).map(shift => [shift.id, shift])
  );

  for (const { memberId, shiftId } of db.all<{
    memberId: string;
    shiftId: string;
  }>(
    'SELECT memberId, shiftId FROM members JOIN shiftAssignments ON memberId = id WHERE schoolId = ? AND joined',
    schoolId
  )) {
    byId.get(memberId)!.shifts.push(shifts.get(shiftId)!);
  }
  for (const { memberId, siteId } of db.all<{
    memberId: string;
    siteId: string;
  }>(
    'SELECT memberId, siteId FROM members JOIN coordinators ON memberId = id WHERE schoolId = ? AND joined',
    schoolId
  )) {
    byId.get(memberId)!.coordinatorAt.push(siteId);
  }
  return { staff: everyone.filter(person => person.active), byId };
}

/** Triggers change a school's stamp whenever anything in its roster changes. */
export function createRosters(db: Db): Rosters {
  const kept = new Map<string, Roster & { rosterStamp: number }>();
  return {
    of(schoolId) {
      const school = db.get<{ timeZone: string; rosterStamp: number }>(
        'SELECT timeZone, rosterStamp FROM schools WHERE id = ?',
        schoolId
      )!;
      let roster = kept.get(schoolId);
      if (
        roster?.rosterStamp !== school.rosterStamp ||
        roster.timeZone !== school.timeZone
      ) {
        kept.set(
          schoolId,
          (roster = { ...school, ...loadStaff(db, schoolId) })
        );
      }
      return roster;
    },
  };
}
