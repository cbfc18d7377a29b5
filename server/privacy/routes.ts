import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { invalid } from '../http/refusal';
import { countAffected, scheduleErasure } from './erasure';
import { announceRemoval, emptyJournal, redactWords } from './freeText';

export function privacyRoutes(api: Api, ctx: ServerContext): void {
  const { db, live, rescues } = ctx;
  const eraseNow = scheduleErasure(ctx);

  api.on('GET /retention/impact', async ({ member, query }) => ({
    affected: await countAffected(ctx, member.schoolId, query.months),
  }));

  api.on('PUT /retention', async ({ member, body: { months } }) => {
    db.transaction(() => {
      const changed = db.run(
        'UPDATE schools SET retentionMonths = @months WHERE id = @id AND retentionMonths <> @months',
        { months, id: member.schoolId }
      );
      if (changed) recordChange(ctx, member, 'retentionSet', { count: months });
    });
    live.changed(member.schoolId, ['me']);
    await eraseNow(member.schoolId);
  });

  api.on('POST /emergencies/:id/redactions', ({ member, params, body }) => {
    const { id: emergencyId } = rescues.read(params.id, member);
    db.transaction(() => {
      if (!redactWords(db, emergencyId, body.words))
        throw invalid({ words: 'unknown' });
      recordChange(ctx, member, 'textRedacted', { emergencyId });
    });
    emptyJournal(db);
    announceRemoval(ctx, member.schoolId);
    return rescues.read(emergencyId, member);
  });
}
