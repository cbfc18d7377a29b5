import type { Member } from '@/contract/member';
import {
  allowedActions,
  isActive,
  type RescueAction,
  type RescueState,
} from '@/contract/rescueRules';
import { Refusal } from '../../http/refusal';
import type { Draft } from '../draft';
import type { Rescue } from '../record';

export function stateOf({
  emergency,
  callOuts,
  alerts,
  jobs,
}: Rescue): Omit<RescueState, 'alerts'> & Pick<Rescue, 'alerts'> {
  return {
    ...emergency,
    drill: !!emergency.drill,
    callOuts: callOuts.map(({ id, kind, endedAt }) => ({
      id,
      kind,
      open: endedAt === null,
    })),
    alerts,
    jobs,
  };
}

/** Whether only the emergency's progress is in the way, and not who asks. */
function isMatterOfTiming(
  state: RescueState,
  member: Member,
  action: RescueAction
): boolean {
  const untouched: RescueState = {
    ...state,
    level: state.level === 'unconscious' ? 'conscious' : state.level,
    allClearAt: null,
    callOuts: [{ id: '', kind: 'sos', open: true }],
    jobs: state.jobs.map(job => ({ ...job, takenById: null, doneAt: null })),
  };
  return (['open', 'accepted'] as const).some(
    status => allowedActions({ ...untouched, status }, member)[action]
  );
}

/** A rule calls this before it changes anything: a refusal undoes nothing. */
export function permit(
  { rescue }: Draft,
  member: Member,
  action: RescueAction
): void {
  const state = stateOf(rescue);
  if (allowedActions(state, member)[action]) return;
  if (!isActive(state))
    throw new Refusal('finished', 'This emergency has ended.');
  if (!isMatterOfTiming(state, member, action))
    throw new Refusal(
      'forbidden',
      'That is not yours to do in this emergency.'
    );
  if (action === 'accept' || action === 'cancel' || action.startsWith('job.')) {
    throw new Refusal('taken', 'Someone has already taken it.');
  }
  throw new Refusal(
    'conflict',
    'That does not fit the present state of this emergency.'
  );
}
