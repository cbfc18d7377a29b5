import type { Training, TrainingRequest } from '@/contract/expiry';
import type { Member } from '@/contract/member';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { invalid } from '../http/refusal';
import { MEMBER_COLUMNS, toMember, type MemberRow } from '../members/rows';
import { chosenStaff } from '../members/staff';
import { expiryJudge } from './dated';

/** A date is kept but not listed while its owner lacks the role. */
export function listTraining(ctx: ServerContext, schoolId: string): Training[] {
  const classifyExpiry = expiryJudge(ctx, schoolId);
  return ctx.db
    .all<MemberRow & Pick<Training, 'role' | 'expiresOn'>>(
      `SELECT ${MEMBER_COLUMNS}, role, expiresOn
       FROM members JOIN trainings ON trainings.memberId = members.id
       WHERE schoolId = ? AND status IN ('active', 'invited')
       ORDER BY expiresOn, displayName`,
      schoolId
    )
    .filter(row => toMember(row).roles.includes(row.role))
    .map(({ id, displayName, role, expiresOn }) => ({
      memberId: id,
      memberName: displayName,
      role,
      ...classifyExpiry(expiresOn),
    }));
}

export function setTraining(
  ctx: ServerContext,
  actor: Member,
  { role, memberIds, expiresOn }: TrainingRequest
): void {
  const { db } = ctx;
  const people = chosenStaff(db, actor.schoolId, memberIds);
  if (people.some(person => !person.roles.includes(role)))
    throw invalid({ memberIds: 'invalid' });

  const count = db.run(
    expiresOn
      ? `INSERT INTO trainings (memberId, role, expiresOn)
         SELECT value, @role, @expiresOn FROM json_each(@ids) WHERE true
         ON CONFLICT DO UPDATE SET expiresOn = @expiresOn WHERE expiresOn <> @expiresOn`
      : 'DELETE FROM trainings WHERE role = @role AND memberId IN (SELECT value FROM json_each(@ids))',
    { ids: JSON.stringify(memberIds), role, expiresOn }
  );
  if (count)
    recordChange(
      ctx,
      actor,
      'trainingSet',
      people.length > 1 ? { count } : { subject: people[0].displayName }
    );
}
