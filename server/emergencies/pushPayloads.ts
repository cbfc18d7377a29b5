import type { AlarmPush, NudgePush } from '@/contract/push';
import type { Draft, Nudge } from './draft';

/** A lock screen shows these fields, so `level` is null once medicine is involved. */
function getSharedFields({
  rescue: { emergency, siteName },
}: Draft): Omit<AlarmPush, 'type' | 'callOutId'> {
  return {
    emergencyId: emergency.id,
    version: emergency.version,
    level: emergency.medicine ? null : emergency.level,
    siteName,
    note: emergency.note,
    drill: !!emergency.drill,
  };
}

export function createAlarmPayload(draft: Draft, callOutId: string): AlarmPush {
  return { type: 'alarm', callOutId, ...getSharedFields(draft) };
}

export function createNudgePayload(
  draft: Draft,
  { id, kind }: Nudge
): NudgePush {
  return { type: 'nudge', id, kind, ...getSharedFields(draft) };
}
