import type { Emergency } from '@/contract/emergency';

/** Nobody is in charge, or a later call or a job still waits for someone. */
export function awaitsAnswer({ status, callOuts, jobs }: Emergency): boolean {
  return (
    status === 'open' ||
    callOuts.some(callOut => callOut.open) ||
    jobs.some(job => !job.takenById && !job.doneAt)
  );
}

function rank(emergency: Emergency): number {
  return (emergency.drill ? 2 : 0) + (awaitsAnswer(emergency) ? 0 : 1);
}

/** Real before drill, then unanswered first; otherwise in the order given. */
export function mostUrgentFirst(emergencies: Emergency[]): Emergency[] {
  return [...emergencies].sort((a, b) => rank(a) - rank(b));
}
