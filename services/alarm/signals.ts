import type { Emergency } from '@/contract/emergency';
import type { AlarmPush, NudgePush, PushPayload } from '@/contract/push';
import { isActive } from '@/contract/rescueRules';
import type { JobKind } from '@/contract/vocabulary';
import type { Board } from '../emergencies/board';
import type { Loader } from '../emergencies/loader';
import type { LiveLink } from '../liveLink';
import type { Profile } from '../session/profile';
import { createChannel, type Channel } from '../store';

const REMEMBERED_IDS = 100;

/** Each fires once, by whichever way it came first. */
export interface Signals {
  nudges: Channel<NudgePush>;
  tests: Channel<void>;
}

function isOutdated(nudge: NudgePush, known: Emergency | undefined): boolean {
  if (!known || known.version <= nudge.version) return false;
  const isTaken = (kind: JobKind): boolean =>
    known.jobs.some(job => job.kind === kind && (job.takenById ?? job.doneAt));
  return (
    (nudge.kind !== 'allClear' && !isActive(known)) ||
    (nudge.kind === 'aedNeeded' && isTaken('aed')) ||
    (nudge.kind === 'firstAidNeeded' && isTaken('firstAid')) ||
    (nudge.kind === 'noArrival' && !known.arrivalOverdue)
  );
}

export function createSignals(
  link: LiveLink,
  board: Board,
  loader: Loader,
  profile: Profile
): Signals {
  const nudges = createChannel<NudgePush>();
  const tests = createChannel();
  let heard: string[] = [];

  const known = (id: string): Emergency | undefined =>
    board.entries.get().get(id)?.emergency;

  // A push never rings by itself: it makes the app ask what is true now.
  function checkAlarm({ emergencyId, callOutId, version }: AlarmPush): void {
    const emergency = known(emergencyId);
    const upToDate =
      emergency &&
      emergency.version >= version &&
      emergency.alerts.some(
        alert =>
          alert.callOutId === callOutId &&
          alert.memberId === profile.member()?.id
      );
    if (!upToDate) void loader.sync();
  }

  function receive(payload: PushPayload): void {
    if (payload.type === 'alarm') return checkAlarm(payload);
    if (heard.includes(payload.id)) return;
    heard = [...heard.slice(-REMEMBERED_IDS), payload.id];
    if (payload.type === 'test') return tests.emit();
    if (!isOutdated(payload, known(payload.emergencyId))) nudges.emit(payload);
  }

  link.events.on('signal', receive);
  link.events.on('push', (payload, receipt) => {
    receipt();
    receive(payload);
  });

  return { nudges, tests };
}
