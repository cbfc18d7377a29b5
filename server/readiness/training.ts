import type { Training, TrainingRequest } from '@/contract/expiry';
import type { Member } from '@/contract/member';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { invalid } from '../http/refusal';
import { expiryJudge } from './dated';

const ON_THE_STAFF = `schoolId = ? AND status IN ('active', 'invited')`;

/** A date is kept but not listed while its owner lacks the role. */
export function trainingOf(ctx: ServerContext, schoolId: string): Training[] {
  const { byId } = ctx.rosters.of(schoolId);
  const judge = expiryJudge(ctx, schoolId);
  return ctx.db
    .all<Pick<Training, 'memberId' | 'role' | 'expiresOn'>>(
      `SELECT memberId, role, expiresOn FROM members JOIN trainings ON memberId = id
       WHERE ${ON_THE_STAFF} ORDER BY expiresOn, displayName`,
      schoolId
    )
    .flatMap(({ memberId, role, expiresOn }) => {
      const { roles, displayName: memberName } = byId.get(memberId)!;
      return roles.includes(role)
        ? { memberId, memberName, role, ...judge(expiresOn) }
        : [];
    });
}

export function setTraining(
  ctx: ServerContext,
  actor: Member,
  { role, memberIds, expiresOn }: TrainingRequest
): void {
  const { db } = ctx;
  const ids = JSON.stringify(memberIds);
  const { known } = db.get<{ known: number }>(
    `SELECT count(*) AS known FROM json_each(?) CROSS JOIN members ON members.id = value
     WHERE ${ON_THE_STAFF}`,
    ids,
    actor.schoolId
  )!;
  if (known < memberIds.length) throw invalid({ memberIds: 'unknown' });
  const { byId } = ctx.rosters.of(actor.schoolId);
  const people = memberIds.map(id => byId.get(id)!);
  if (people.some(person => !person.roles.includes(role)))
    throw invalid({ memberIds: 'invalid' });

  const count = db.run(
    expiresOn
      ? `INSERT INTO trainings (memberId, role, expiresOn)
         SELECT value, @role, @expiresOn FROM json_each(@ids) WHERE true
         ON CONFLICT DO UPDATE SET expiresOn = @expiresOn WHERE expiresOn <> @expiresOn`
      : 'DELETE FROM trainings WHERE role = @role AND memberId IN (SELECT value FROM json_each(@ids))',
    { ids, role, expiresOn }
  );
  if (count)
    recordChange(
      ctx,
      actor,
      'trainingSet',
      people.length > 1 ? { count } : { subject: people[0].displayName }
    );
}
