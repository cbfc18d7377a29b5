import type { Emergency } from '@/contract/emergency';

/** Nobody is in charge, or a later call for help still waits for an answer. */
export function awaitsAnswer({ status, callOuts }: Emergency): boolean {
  return status === 'open' || callOuts.some(callOut => callOut.open);
}

function rank(emergency: Emergency): number {
  return (emergency.drill ? 2 : 0) + (awaitsAnswer(emergency) ? 0 : 1);
}

/** Real before drill, then unanswered first; otherwise in the order given. */
export function mostUrgentFirst(emergencies: Emergency[]): Emergency[] {
  return [...emergencies].sort((a, b) => rank(a) - rank(b));
}
