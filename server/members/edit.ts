import {
  DUTY_FIELDS,
  changedDuties,
  editDuties,
  type Duties,
  type DutyField,
} from '@/contract/duties';
import type { Member, MemberEdit, StaffMember } from '@/contract/member';
import type { ChangeAction } from '@/contract/privacy';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { Refusal } from '../http/refusal';
import { shiftsOf } from '../shifts/rows';
import { sitesOf } from '../sites/rows';
import { requireAnotherAdministrator } from './lastAdministrator';
import { saveDuties } from './saveDuties';

const ACTIONS: Record<DutyField, ChangeAction> = {
  roles: 'rolesSet',
  mainSiteId: 'mainSiteSet',
  shiftIds: 'shiftsSet',
};

function setAdministrator(
  ctx: ServerContext,
  actor: Member,
  person: StaffMember,
  isAdmin = person.isAdmin
): void {
  if (isAdmin === person.isAdmin) return;
  requireAnotherAdministrator(ctx.db, person);
  ctx.db.run(
    'UPDATE members SET isAdmin = ? WHERE id = ?',
    Number(isAdmin),
    person.id
  );
  recordChange(ctx, actor, isAdmin ? 'adminGranted' : 'adminRevoked', {
    subject: person.displayName,
  });
}

interface Edited {
  before: StaffMember;
  after: Duties;
  fields: DutyField[];
}

/** The change log names one person and what they got, and only counts many. */
function recordEdits(ctx: ServerContext, actor: Member, edits: Edited[]): void {
  const names = new Map(
    [
      ...sitesOf(ctx.db, actor.schoolId),
      ...shiftsOf(ctx.db, actor.schoolId),
    ].map(({ id, name }) => [id, name])
  );

  function record(
    action: ChangeAction,
    [first, ...others]: Edited[],
    field?: DutyField
  ): void {
    if (!first) return;
    const values =
      field &&
      [first.after[field]].flat().map(value => names.get(value) ?? value);
    recordChange(
      ctx,
      actor,
      action,
      others.length
        ? { count: others.length + 1 }
        : { subject: first.before.displayName, values }
    );
  }

  record(
    'memberConfirmed',
    edits.filter(({ before }) => before.isNew)
  );
  for (const field of DUTY_FIELDS) {
    record(
      ACTIONS[field],
      edits.filter(({ fields }) => fields.includes(field)),
      field
    );
  }
}

/** Edits all of these people or none, and confirms the new ones among them. */
export function editMembers(
  ctx: ServerContext,
  actor: Member,
  people: StaffMember[],
  editFor: (person: StaffMember) => MemberEdit
): void {
  ctx.db.transaction(() => {
    const edits = people.flatMap(before => {
      if (before.status === 'removed')
        throw new Refusal(
          'conflict',
          'Restore this member before editing them.'
        );
      const edit = editFor(before);
      setAdministrator(ctx, actor, before, edit.isAdmin);
      const after = editDuties(before, edit);
      const fields = changedDuties(before, after);
      return fields.length || before.isNew
        ? [{ id: before.id, before, after, fields }]
        : [];
    });
    saveDuties(ctx.db, edits);
    recordEdits(ctx, actor, edits);
  });
}
