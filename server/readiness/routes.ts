import { isGap } from '@/contract/readiness';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { shiftsOf } from '../shifts/rows';
import { findSite } from '../sites/find';
import { checkReadiness } from './cover';
import { coverageOf } from './coverage';
import {
  equipmentOf,
  findEquipment,
  removeEquipment,
  saveEquipment,
} from './equipment';
import { listTraining, setTraining } from './training';

export function readinessRoutes(api: Api, ctx: ServerContext): void {
  const { db, clock, live, rosters } = ctx;

  function changeDates<Result>(schoolId: string, work: () => Result): Result {
    const result = db.transaction(work);
    live.changed(schoolId, ['members', 'sites'], 'administrators');
    return result;
  }

  api.on('GET /readiness', ({ member }) =>
    checkReadiness(ctx, member.schoolId)
  );

  api.on('GET /readiness/gaps', async ({ member }) => {
    const { sites } = await checkReadiness(ctx, member.schoolId);
    return {
      rows: sites.flatMap(({ id: siteId, name: siteName, covers }) =>
        covers
          .filter(isGap)
          .map(({ role, state }) => ({ siteId, siteName, role, state }))
      ),
    };
  });

  api.on('GET /sites/:id/coverage', async ({ member, params }) => {
    const { id: siteId, schoolId } = findSite(db, member.schoolId, params.id);
    const shifts = shiftsOf(db, schoolId).filter(
      shift => shift.siteId === siteId
    );
    return {
      rows: await coverageOf(
        { siteId, shifts, roster: rosters.of(schoolId) },
        clock.now()
      ),
    };
  });

  api.on('GET /expiries', ({ member }) => ({
    training: listTraining(ctx, member.schoolId),
    equipment: equipmentOf(ctx, member.schoolId),
  }));

  api.on('PUT /training', ({ member, body }) =>
    changeDates(member.schoolId, () => setTraining(ctx, member, body))
  );

  api.on('POST /equipment', ({ member, body }) =>
    changeDates(member.schoolId, () => saveEquipment(ctx, member, body))
  );

  api.on('PUT /equipment/:id', ({ member, params, body }) => {
    const before = findEquipment(ctx, member.schoolId, params.id);
    return changeDates(member.schoolId, () =>
      saveEquipment(ctx, member, body, before)
    );
  });

  api.on('DELETE /equipment/:id', ({ member, params }) =>
    changeDates(member.schoolId, () => removeEquipment(ctx, member, params.id))
  );
}
