import type {
  Alert,
  Emergency,
  EmergencySummary,
  Milestone,
  Step,
  Visibility,
} from '@/contract/emergency';
import type { Member } from '@/contract/member';
import { isActive } from '@/contract/rescueRules';
import { iso } from '../database/instants';
import type { Roster } from '../recipients/roster';
import type { AlertRow, MilestoneRow, Rescue, StepRow } from './record';
import { listNotices } from './rules/notices';

/** Each of these sees all that the one before it sees, and more. */
const RANK: Record<Visibility, number> = {
  ended: 0,
  newMember: 1,
  medicine: 2,
  withoutText: 3,
  full: 4,
};

/** Who sees what, for members of the emergency's school. */
export function visibilityRule({
  emergency,
  handlers,
  alerts,
}: Rescue): (member: Member) => Visibility {
  const active = isActive(emergency);
  const involved = new Set([emergency.requesterId]);
  for (const { memberId } of active ? [...handlers, ...alerts] : handlers)
    involved.add(memberId);

  return member => {
    if (member.isAdmin || involved.has(member.id)) return 'full';
    if (!active) return 'ended';
    if (member.isNew) return 'newMember';
    return emergency.medicine ? 'medicine' : 'withoutText';
  };
}

/** The only way from stored rows to what REST and the sockets send. */
export class View {
  private readonly rescue: Rescue;
  private readonly roster: Roster;
  private readonly visibility: Visibility;

  constructor(rescue: Rescue, roster: Roster, visibility: Visibility) {
    this.rescue = rescue;
    this.roster = roster;
    this.visibility = visibility;
  }

  private from<Value>(least: Visibility, value: Value): Value | null {
    return RANK[this.visibility] >= RANK[least] ? value : null;
  }

  private list<Row, Item>(rows: Row[], toItem: (row: Row) => Item): Item[] {
    return this.from('withoutText', rows)?.map(toItem) ?? [];
  }

  private name(memberId: string): string {
    return this.roster.byId.get(memberId)!.displayName;
  }

  summary(): EmergencySummary {
    const { emergency: row, siteName, callOuts, jobs } = this.rescue;
    return {
      id: row.id,
      schoolId: row.schoolId,
      version: row.version,
      visibility: this.visibility,
      status: row.status,
      drill: !!row.drill,

      level: this.from('newMember', row.level),
      siteId: this.from('newMember', row.siteId),
      siteName: this.from('newMember', siteName),

      handlerId: this.from('medicine', row.handlerId),
      handlerName: this.from(
        'medicine',
        row.handlerId && this.name(row.handlerId)
      ),

      requesterId: this.from('withoutText', row.requesterId),
      requesterName: this.from('withoutText', this.name(row.requesterId)),
      createdAt: this.from('withoutText', iso(row.createdAt)),
      acceptedAt: this.from('withoutText', iso(row.acceptedAt)),
      allClearAt: this.from('withoutText', iso(row.allClearAt)),
      arrivalOverdue: !!this.from('withoutText', row.arrivalOverdue),
      notices:
        this.from('withoutText', listNotices(this.rescue, this.roster)) ?? [],
      callOuts: this.list(
        callOuts,
        ({ id, kind, tier, endedAt, answeredById, createdAt }) => ({
          id,
          kind,
          tier,
          open: endedAt === null,
          answeredById,
          answeredByName: answeredById && this.name(answeredById),
          createdAt: iso(createdAt),
        })
      ),
      jobs: this.list(jobs, ({ kind, takenById, doneAt }) => ({
        kind,
        takenById,
        takenByName: takenById && this.name(takenById),
        doneAt: iso(doneAt),
      })),

      note: this.from('full', row.note) ?? '',
      medicine: !!this.from('full', row.medicine),
      requestId: this.from('full', row.requestId),
      outcome: this.from('full', row.outcome),
      closeNote: this.from('full', row.closeNote) ?? '',
      closedAt: this.from('full', iso(row.closedAt)),
    };
  }

  alerts(rows: AlertRow[]): Alert[] {
    return this.list(rows, row => ({
      id: row.id,
      emergencyId: row.emergencyId,
      callOutId: row.callOutId,
      memberId: row.memberId,
      memberName: this.name(row.memberId),
      role: row.role,
      state: row.state,
      updatedAt: iso(row.updatedAt),
      version: row.version,
    }));
  }

  steps(rows: StepRow[]): Step[] {
    return this.list(rows, row => ({
      id: row.id,
      emergencyId: row.emergencyId,
      requestId: this.from('full', row.requestId),
      authorId: row.authorId,
      authorName: this.name(row.authorId),
      type: row.type,
      text: this.from('full', row.text) ?? '',
      pupilInitials: this.from('full', row.pupilInitials),
      createdAt: iso(row.createdAt),
    }));
  }

  milestones(rows: MilestoneRow[]): Milestone[] {
    return this.list(rows, ({ id, type, actorId, subjectId, createdAt }) => ({
      id,
      type,
      actorId,
      actorName: actorId && this.name(actorId),
      subjectId,
      subjectName: subjectId && this.name(subjectId),
      createdAt: iso(createdAt),
    }));
  }

  whole(): Emergency {
    return {
      ...this.summary(),
      alerts: this.alerts(this.rescue.alerts),
      steps: this.steps(this.rescue.steps),
      milestones: this.milestones(this.rescue.milestones),
    };
  }
}

export function viewFor(
  rescue: Rescue,
  roster: Roster,
  member: Member
): Emergency {
  return new View(rescue, roster, visibilityRule(rescue)(member)).whole();
}
