import {
  DRILL_TARGET_SECONDS,
  type Drill,
  type Participant,
  type Scorecard,
  type Stage,
} from '@/contract/drill';
import { isActive } from '@/contract/rescueRules';
import { iso } from '../database/instants';
import type { AlertRow, Rescue } from '../emergencies/record';
import { groupBy } from '../groupBy';
import { secondsTo } from '../log/entries';
import type { Roster } from '../recipients/roster';

const LEAST_FIRST: Participant['response'][] = [
  'notReached',
  'reached',
  'seen',
  'declined',
  'accepted',
];

function earliest(
  alerts: AlertRow[],
  moment: 'seenAt' | 'answeredAt'
): number | null {
  const instants = alerts.flatMap(alert => alert[moment] ?? []);
  return instants.length ? Math.min(...instants) : null;
}

function stagesOf({ emergency, alerts, jobs }: Rescue): Stage[] {
  const aed = jobs.find(job => job.kind === 'aed');
  const timed = (stage: Stage['stage'], at: number | null): Stage => {
    const seconds = secondsTo(emergency, at);
    return {
      stage,
      seconds,
      inTime: seconds !== null && seconds <= DRILL_TARGET_SECONDS,
    };
  };
  return [
    timed('seen', earliest(alerts, 'seenAt')),
    timed('accepted', emergency.acceptedAt),
    timed('arrived', emergency.arrivedAt),
    ...(aed ? [timed('aed', aed.doneAt)] : []),
  ];
}

function resultOf(
  { emergency, milestones }: Rescue,
  stages: Stage[]
): Drill['result'] {
  if (isActive(emergency)) return 'running';
  if (stages.every(stage => stage.inTime)) return 'met';
  return milestones.some(({ type }) => type === 'drillGaveWay')
    ? 'interrupted'
    : 'missed';
}

function headcount(alerts: AlertRow[]): number {
  return new Set(alerts.map(alert => alert.memberId)).size;
}

export function summariseDrill(rescue: Rescue): Drill {
  const { emergency, siteName, alerts } = rescue;
  const stages = stagesOf(rescue);
  return {
    id: emergency.id,
    siteName,
    level: emergency.level,
    createdAt: iso(emergency.createdAt),
    result: resultOf(rescue, stages),
    alerted: headcount(alerts),
    reached: headcount(alerts.filter(alert => alert.reachedAt !== null)),
    stages,
  };
}

function responseOf(alerts: AlertRow[]): Participant['response'] {
  const answer = LEAST_FIRST.findLast(response =>
    alerts.some(({ state }) => state === response)
  );
  return (
    answer ??
    (alerts.some(alert => alert.reachedAt !== null) ? 'reached' : 'notReached')
  );
}

/** A person appears once, however many call-outs alerted them. */
export function scoreDrill(rescue: Rescue, { byId }: Roster): Scorecard {
  const { emergency } = rescue;
  const alertsByMember = groupBy(rescue.alerts, alert => alert.memberId);

  const people = [...alertsByMember].map(([memberId, alerts]): Participant => {
    const response = responseOf(alerts);
    return {
      memberId,
      name: byId.get(memberId)!.displayName,
      role: alerts[0].role,
      response,
      seenSeconds: secondsTo(emergency, earliest(alerts, 'seenAt')),
      answeredSeconds: secondsTo(
        emergency,
        earliest(
          alerts.filter(({ state }) => state === response),
          'answeredAt'
        )
      ),
    };
  });
  return {
    ...summariseDrill(rescue),
    startedByName: byId.get(emergency.requesterId)!.displayName,
    people: people.sort(
      (a, b) =>
        LEAST_FIRST.indexOf(a.response) - LEAST_FIRST.indexOf(b.response) ||
        a.name.localeCompare(b.name)
    ),
  };
}
