import type { Member, MemberEdit, StaffMember } from '@/contract/member';
import type { ChangeAction } from '@/contract/privacy';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { Refusal } from '../http/refusal';
import { shiftsOf } from '../shifts/rows';
import { sitesOf } from '../sites/rows';
import {
  changedDuties,
  editDuties,
  saveDuties,
  type DutyField,
} from './duties';
import { requireAnotherAdministrator } from './lastAdministrator';

const ACTIONS: Record<DutyField, ChangeAction> = {
  roles: 'rolesSet',
  mainSiteId: 'mainSiteSet',
  shiftIds: 'shiftsSet',
};

interface Made {
  action: ChangeAction;
  values: string[];
}

function editOne(
  ctx: ServerContext,
  actor: Member,
  person: StaffMember,
  edit: MemberEdit
): Made[] {
  if (person.status === 'removed')
    throw new Refusal('conflict', 'Restore this member before editing them.');
  const { isAdmin = person.isAdmin } = edit;
  if (isAdmin !== person.isAdmin) {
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

  const duties = editDuties(person, edit);
  const made = changedDuties(person, duties).map((field): Made => ({
    action: ACTIONS[field],
    values: [duties[field]].flat(),
  }));
  if (person.isNew) made.unshift({ action: 'memberConfirmed', values: [] });
  if (made.length) saveDuties(ctx.db, person.id, person, duties);
  return made;
}

/** Edits all of these people or none. The change log sums up an edit of many. */
export function editMembers(
  ctx: ServerContext,
  actor: Member,
  people: StaffMember[],
  editFor: (person: StaffMember) => MemberEdit
): void {
  const { db } = ctx;
  db.transaction(() => {
    const made = people.flatMap(person =>
      editOne(ctx, actor, person, editFor(person))
    );
    if (people.length > 1) {
      for (const action of new Set(made.map(change => change.action))) {
        recordChange(ctx, actor, action, {
          count: made.filter(change => change.action === action).length,
        });
      }
      return;
    }
    const names = new Map(
      [...sitesOf(db, actor.schoolId), ...shiftsOf(db, actor.schoolId)].map(
        ({ id, name }) => [id, name]
      )
    );
    for (const { action, values } of made) {
      recordChange(ctx, actor, action, {
        subject: people[0].displayName,
        values: values.map(value => names.get(value) ?? value),
      });
    }
  });
}
