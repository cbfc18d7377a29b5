import { randomUUID } from 'node:crypto';
import type { NudgeKind } from '@/contract/push';
import type { AlertState, MilestoneType } from '@/contract/vocabulary';
import type { Roster } from '../recipients/roster';
import type { AlertRow, MilestoneRow, Rescue, StepRow } from './record';

export interface Nudge {
  id: string;
  kind: NudgeKind;
  memberIds: string[];
}

/**
 * A rescue while the rules change it. They touch neither database nor network:
 * the draft remembers what to save, and what to tell people once it is saved.
 */
export class Draft {
  readonly rescue: Rescue;
  readonly roster: Roster;
  readonly now: number;
  /** The version that the emergency gets if anything visible changes. */
  readonly version: number;

  readonly touched = new Set<object>();
  summaryChanged = false;
  readonly changedAlerts = new Set<AlertRow>();
  readonly toRing = new Set<AlertRow>();
  readonly newSteps: StepRow[] = [];
  readonly newMilestones: MilestoneRow[] = [];
  readonly nudges: Nudge[] = [];

  constructor(rescue: Rescue, roster: Roster, now: number) {
    this.rescue = rescue;
    this.roster = roster;
    this.now = now;
    this.version = rescue.emergency.version + 1;
  }

  get isNew(): boolean {
    return this.version === 1;
  }

  add<Row extends { emergencyId: string }>(
    list: Row[],
    fields: Omit<Row, 'emergencyId'>
  ): Row {
    const row = fields as Row;
    row.emergencyId = this.rescue.emergency.id;
    list.push(row);
    this.touched.add(row);
    return row;
  }

  /** For bookkeeping that nobody needs to hear about. */
  keep<Row extends object>(row: Row, fields: Partial<Row>): void {
    this.touched.add(Object.assign(row, fields));
  }

  edit<Row extends object>(row: Row, fields: Partial<Row>): void {
    this.keep(row, fields);
    this.summaryChanged = true;
  }

  setAlertState(alert: AlertRow, state: AlertState): void {
    if (alert.state === state) return;
    this.keep(alert, { state, version: this.version, updatedAt: this.now });
    this.changedAlerts.add(alert);
  }

  ring(alert: AlertRow): void {
    this.keep(alert, { pushOwed: 1 });
    this.toRing.add(alert);
  }

  nudge(kind: NudgeKind, memberIds: string[]): void {
    this.nudges.push({
      id: randomUUID(),
      kind,
      memberIds: [...new Set(memberIds)],
    });
  }

  /** Puts an entry in the timeline. */
  mark(
    type: MilestoneType,
    actorId: string | null = null,
    subjectId: string | null = null
  ): void {
    const { milestones } = this.rescue;
    this.newMilestones.push(
      this.add(milestones, {
        position: milestones.length,
        id: randomUUID(),
        type,
        actorId,
        subjectId,
        createdAt: this.now,
      })
    );
    this.summaryChanged = true;
  }

  isDue(dueAt: number | null): boolean {
    return dueAt !== null && dueAt <= this.now;
  }
}
