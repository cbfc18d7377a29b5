import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Member } from '@/contract/member';
import type { Shift } from '@/contract/shift';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { setTeam } from '../members/teams';
import { changeSchool } from '../schools/announce';
import { requireOpenSite } from '../sites/find';
import { findShift } from './find';
import { shiftsOf } from './rows';

export function shiftRoutes(api: Api, ctx: ServerContext): void {
  const { db } = ctx;

  function save(shift: Shift): void {
    requireOpenSite(db, shift.schoolId, 'siteId', shift.siteId);
    db.run(
      `INSERT INTO shifts (id, schoolId, siteId, name, weekdays, start, end)
       VALUES (@id, @schoolId, @siteId, @name, @weekdays, @start, @end)
       ON CONFLICT DO UPDATE SET siteId = @siteId, name = @name,
         weekdays = @weekdays, start = @start, end = @end`,
      { ...shift, weekdays: JSON.stringify(shift.weekdays) }
    );
  }

  function setPeople(
    actor: Member,
    shift: Shift,
    memberIds: string[] | undefined
  ): void {
    if (memberIds && setTeam(db, 'shiftAssignments', shift, memberIds)) {
      recordChange(ctx, actor, 'shiftStaffSet', {
        subject: shift.name,
        count: memberIds.length,
      });
    }
  }

  api.on('GET /shifts', ({ member }) => ({
    rows: shiftsOf(db, member.schoolId),
  }));

  api.on('POST /shifts', ({ member, body: { memberIds, ...fields } }) => {
    const shift = { id: randomUUID(), schoolId: member.schoolId, ...fields };
    changeSchool(ctx, member.schoolId, () => {
      save(shift);
      recordChange(ctx, member, 'shiftCreated', { subject: shift.name });
      setPeople(member, shift, memberIds);
    });
    return shift;
  });

  api.on(
    'PATCH /shifts/:id',
    ({ member, params, body: { memberIds, ...fields } }) => {
      const before = findShift(db, member.schoolId, params.id);
      const shift = { ...before, ...fields };
      changeSchool(ctx, member.schoolId, () => {
        if (!isDeepStrictEqual(shift, before)) {
          save(shift);
          recordChange(ctx, member, 'shiftEdited', { subject: shift.name });
        }
        setPeople(member, shift, memberIds);
      });
      return shift;
    }
  );

  api.on('DELETE /shifts/:id', ({ member, params }) => {
    const shift = findShift(db, member.schoolId, params.id);
    changeSchool(ctx, member.schoolId, () => {
      db.run('DELETE FROM shifts WHERE id = ?', shift.id);
      recordChange(ctx, member, 'shiftDeleted', { subject: shift.name });
    });
  });
}
