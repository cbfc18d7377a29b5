import { setImmediate as nextTurn } from 'node:timers/promises';
import { DRILLS_PER_PAGE, type Drill } from '@/contract/drill';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import {
  activeDrillIds,
  activeIds,
  idOfRequest,
  loadRescue,
} from '../emergencies/sql';
import type { Api } from '../http/api';
import { Refusal, notFound } from '../http/refusal';
import { scoreDrill, summariseDrill } from './scorecard';

export function drillRoutes(api: Api, ctx: ServerContext): void {
  const { db, rescues, rosters } = ctx;

  api.on('POST /drills', async ({ member, body }) => {
    const { schoolId } = member;
    const earlier =
      body.requestId && idOfRequest(db, member.id, body.requestId);
    if (earlier) return rescues.read(earlier, member);
    if (activeIds(db, schoolId).length > activeDrillIds(db, schoolId).length) {
      throw new Refusal(
        'conflict',
        'No drill can start during a real emergency.'
      );
    }
    const drill = await rescues.raise(member, body, { drill: true });
    // Two copies of a request can arrive before either is saved.
    const logged = db.get(
      'SELECT 1 FROM changes WHERE schoolId = ? AND emergencyId = ?',
      schoolId,
      drill.id
    );
    if (!logged) {
      recordChange(ctx, member, 'drillStarted', {
        subject: drill.siteName!,
        emergencyId: drill.id,
      });
    }
    return drill;
  });

  api.on('GET /drills', async ({ member, query }) => {
    const found = db.all<{ id: string; seq: number }>(
      `SELECT id, seq FROM emergencies INDEXED BY drillsBySchool
       WHERE schoolId = ? AND drill = 1 AND seq <= ? ORDER BY seq DESC LIMIT ?`,
      member.schoolId,
      Number(query.cursor ?? Number.MAX_SAFE_INTEGER),
      DRILLS_PER_PAGE + 1
    );
    const rows: Drill[] = [];
    for (const { id } of found.slice(0, DRILLS_PER_PAGE)) {
      rows.push(summariseDrill(loadRescue(db, id)!));
      await nextTurn();
    }
    return {
      rows,
      nextCursor: found.at(DRILLS_PER_PAGE)?.seq.toString() ?? null,
    };
  });

  api.on('GET /drills/:id', ({ member, params }) => {
    const rescue = loadRescue(db, params.id);
    if (
      rescue?.emergency.schoolId !== member.schoolId ||
      !rescue.emergency.drill
    )
      throw notFound();
    return scoreDrill(rescue, rosters.of(member.schoolId));
  });
}
