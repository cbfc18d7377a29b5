import type { Me } from '@/contract/account';
import type { ServerContext } from '../context';
import { iso } from '../database/instants';
import { schoolOf } from '../schools/rows';
import { covers, nextDutyChange, wallTime } from '../shifts/duty';
import { sitesOf } from '../sites/rows';
import { activeMember } from './sessions';

export function describeMe(
  { db, clock, rosters }: ServerContext,
  userId: string
): Me {
  const now = clock.now();
  const user = db.get<Me['user']>(
    'SELECT id, email FROM users WHERE id = ?',
    userId
  )!;
  const member = activeMember(db, userId);

  if (!member) {
    return {
      user,
      member,
      school: null,
      sites: [],
      shifts: [],
      duty: { shiftIds: [], changesAt: null },
      invitations: db.all(
        `SELECT members.id AS memberId, schools.name AS schoolName, displayName
         FROM members JOIN schools ON schools.id = schoolId
         WHERE invitedEmail = ? AND status = 'invited'`,
        user.email
      ),
      removedFrom:
        db.get<{ name: string }>(
          `SELECT schools.name FROM members JOIN schools ON schools.id = schoolId
         WHERE userId = ? AND status = 'removed'`,
          userId
        )?.name ?? null,
      serverTime: iso(now),
    };
  }

  const { timeZone, byId } = rosters.of(member.schoolId);
  const { shifts } = byId.get(member.id)!;
  const wall = wallTime(now, timeZone);
  return {
    user,
    member,
    school: schoolOf(db, member),
    sites: sitesOf(db, member.schoolId),
    shifts,
    duty: {
      shiftIds: shifts
        .filter(shift => covers(shift, wall))
        .map(shift => shift.id),
      changesAt: iso(nextDutyChange(shifts, now, timeZone)),
    },
    invitations: [],
    removedFrom: null,
    serverTime: iso(now),
  };
}
