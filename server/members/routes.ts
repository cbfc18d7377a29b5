import type { Member, MemberEdit, StaffMember } from '@/contract/member';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { requireShifts } from '../shifts/find';
import { requireOpenSite } from '../sites/find';
import { announceStaffChange } from '../schools/announce';
import { editMembers } from './edit';
import { removeMember, restoreMember } from './removal';
import { chosenStaff, findStaffMember, staffOf } from './staff';

function amend<Item>(list: Item[], add: Item[], remove: Item[]): Item[] {
  return [...new Set([...list.filter(item => !remove.includes(item)), ...add])];
}

export function memberRoutes(api: Api, ctx: ServerContext): void {
  const { db } = ctx;

  function edit(actor: Member, id: string, body: MemberEdit): StaffMember {
    const { schoolId } = actor;
    const person = findStaffMember(db, schoolId, id);
    requireOpenSite(db, schoolId, 'mainSiteId', body.mainSiteId);
    requireShifts(db, schoolId, 'shiftIds', body.shiftIds);
    editMembers(ctx, actor, [person], () => body);
    announceStaffChange(ctx, schoolId, [id]);
    return findStaffMember(db, schoolId, id);
  }

  api.on('GET /members', async ({ member }) => ({
    rows: await staffOf(db, member.schoolId),
  }));

  api.on('PATCH /members/:id', ({ member, params, body }) =>
    edit(member, params.id, body)
  );

  api.on('PUT /members/:id/assignments', ({ member, params, body }) =>
    edit(member, params.id, body)
  );

  api.on('PATCH /members', ({ member, body }) => {
    const { schoolId } = member;
    requireOpenSite(db, schoolId, 'mainSiteId', body.mainSiteId);
    requireShifts(db, schoolId, 'addShiftIds', body.addShiftIds);
    requireShifts(db, schoolId, 'removeShiftIds', body.removeShiftIds);
    editMembers(
      ctx,
      member,
      chosenStaff(db, schoolId, body.memberIds),
      person => ({
        mainSiteId: body.mainSiteId,
        roles: amend(person.roles, body.addRoles, body.removeRoles),
        shiftIds: amend(person.shiftIds, body.addShiftIds, body.removeShiftIds),
      })
    );
    announceStaffChange(ctx, schoolId, body.memberIds);
  });

  api.on('DELETE /members/:id', ({ member, params }) => {
    removeMember(ctx, member, findStaffMember(db, member.schoolId, params.id));
    announceStaffChange(ctx, member.schoolId);
  });

  api.on('POST /members/:id/restore', ({ member, params }) => {
    const person = restoreMember(
      ctx,
      member,
      findStaffMember(db, member.schoolId, params.id)
    );
    announceStaffChange(ctx, member.schoolId, [person.id]);
    return person;
  });
}
