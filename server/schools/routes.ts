import type { Me } from '@/contract/account';
import { describeMe } from '../accounts/me';
import { activeMember } from '../accounts/sessions';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { limit } from '../http/limit';
import { Refusal } from '../http/refusal';
import { announceStaffChange, changeSchool } from './announce';
import { closeSchool } from './closing';
import { replaceInviteCode } from './inviteCode';
import { acceptInvitation, foundSchool, joinByCode } from './joining';
import { deleteAccount, leaveSchool } from './leaving';
import { schoolOf } from './rows';

const WRONG_GUESSES = { windowMs: 15 * 60_000, skipSuccessfulRequests: true };

export function schoolRoutes(api: Api, ctx: ServerContext): void {
  const { db, live } = ctx;

  function enter(userId: string, work: () => void): Me {
    db.transaction(() => {
      if (activeMember(db, userId)) {
        throw new Refusal('alreadyMember', 'You already belong to a school.');
      }
      work();
    });
    const { id, schoolId } = activeMember(db, userId)!;
    announceStaffChange(ctx, schoolId, [id]);
    return describeMe(ctx, userId);
  }

  api.on('POST /schools', ({ userId, body }) =>
    enter(userId, () => foundSchool(ctx, userId, body))
  );

  api.on(
    'POST /schools/join',
    ({ userId, body }) => enter(userId, () => joinByCode(ctx, userId, body)),
    limit({
      ...WRONG_GUESSES,
      limit: 10,
      keyGenerator: (_request, response) => response.locals.call.userId,
    }),
    limit({ ...WRONG_GUESSES, limit: 1000 })
  );

  api.on('POST /invitations/:id/accept', ({ userId, params }) =>
    enter(userId, () => acceptInvitation(db, userId, params.id))
  );

  api.on('PATCH /school', ({ member, body }) => {
    const before = schoolOf(db, member);
    const school = { ...before, ...body };
    changeSchool(ctx, school.id, () => {
      db.run(
        'UPDATE schools SET name = @name, timeZone = @timeZone WHERE id = @id',
        school
      );
      if (school.name !== before.name) {
        recordChange(ctx, member, 'schoolRenamed', { values: [school.name] });
      }
      if (school.timeZone !== before.timeZone) {
        recordChange(ctx, member, 'timeZoneSet', { values: [school.timeZone] });
      }
    });
    return school;
  });

  api.on('DELETE /school', ({ userId, member }) => {
    closeSchool(db, member);
    live.emit([member], 'school.changed', { topics: ['me'] });
    return describeMe(ctx, userId);
  });

  // Phones have no such list of their own.
  api.on('GET /time-zones', () => ({
    rows: Intl.supportedValuesOf('timeZone'),
  }));

  api.on('POST /school/invite-code', ({ member }) => {
    db.transaction(() => {
      replaceInviteCode(db, member.schoolId);
      recordChange(ctx, member, 'inviteCodeReplaced');
    });
    live.changed(member.schoolId, ['me'], 'administrators');
    return schoolOf(db, member);
  });

  api.on('DELETE /me/membership', ({ userId, member }) => {
    leaveSchool(ctx, member);
    announceStaffChange(ctx, member.schoolId);
    live.emit([member], 'school.changed', { topics: ['me'] });
    return describeMe(ctx, userId);
  });

  api.on('DELETE /me', ({ userId, member }) => {
    deleteAccount(ctx, userId, member);
    if (member) announceStaffChange(ctx, member.schoolId);
  });
}
