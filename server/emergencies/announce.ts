import { groupBy } from '../groupBy';
import type { Live } from '../realtime/live';
import type { Staffer } from '../recipients/roster';
import type { Draft } from './draft';
import { createNudgePayload } from './pushPayloads';
import { View, visibilityRule } from './view';

function stillStaff({ roster }: Draft, memberIds: string[]): Staffer[] {
  return memberIds
    .map(id => roster.byId.get(id)!)
    .filter(person => person.active);
}

/** Rings the open apps of the people whom a saved change alerts. */
export function announceAlarms(live: Live, draft: Draft): void {
  if (!draft.toRing.size) return;
  const emergency = new View(draft.rescue, draft.roster, 'full').summary();
  for (const [callOutId, called] of groupBy(
    draft.toRing,
    alert => alert.callOutId
  )) {
    for (const [role, alerts] of groupBy(called, alert => alert.role)) {
      const people = stillStaff(
        draft,
        alerts.map(alert => alert.memberId)
      );
      live.emit(people, 'alert.created', {
        emergencyId: emergency.id,
        emergency,
        callOutId,
        role,
      });
    }
  }
}

/** Tells the school of a saved change, each person as much as they may see. */
export function announceChanges(live: Live, draft: Draft): void {
  const { rescue, roster } = draft;
  const emergencyId = rescue.emergency.id;

  if (rescue.emergency.version === draft.version) {
    // The alarm of a new emergency has told its recipients all there is.
    const told = new Set(
      draft.isNew ? rescue.alerts.map(alert => alert.memberId) : []
    );
    const untold = roster.staff.filter(person => !told.has(person.id));

    for (const [visibility, people] of groupBy(
      untold,
      visibilityRule(rescue)
    )) {
      const view = new View(rescue, roster, visibility);
      if (draft.summaryChanged) {
        live.emit(people, 'emergency.updated', {
          emergencyId,
          emergency: view.summary(),
          milestones: view.milestones(draft.newMilestones),
        });
      }
      const alerts = draft.isNew ? [] : view.alerts([...draft.changedAlerts]);
      if (alerts.length)
        live.emit(people, 'alert.updated', { emergencyId, alerts });
      for (const step of view.steps(draft.newSteps))
        live.emit(people, 'step.added', { emergencyId, step });
    }
  }

  for (const nudge of draft.nudges) {
    live.emit(
      stillStaff(draft, nudge.memberIds),
      'signal',
      createNudgePayload(draft, nudge)
    );
  }
}
