import type { Emergency } from '@/contract/emergency';
import { TIMING } from '@/contract/limits';
import type { ApiClient } from '../api/client';
import { ApiFailure, isConnectionFailure, toFailure } from '../api/failure';
import type { ServerClock } from '../api/serverClock';
import type { Board } from './board';
import type { LostReplies, SosDetails } from './lostReplies';

/** Settles within 5 seconds. After that, the request can create nothing. */
export type RaiseSos = (details: SosDetails) => Promise<Emergency>;

export function createSos(
  api: ApiClient,
  clock: ServerClock,
  board: Board,
  lostReplies: LostReplies,
  newId: () => string
): RaiseSos {
  async function send(
    details: SosDetails,
    requestId: string
  ): Promise<Emergency> {
    const end = performance.now() + TIMING.sosDeadline;

    async function attempt(): Promise<Emergency | null> {
      const deadline = end - performance.now();
      if (deadline <= 0) return null;
      const expiresAt = new Date(clock.earliest() + deadline).toISOString();
      const body = { ...details, requestId, expiresAt };
      try {
        return await api.call('POST /emergencies', { body, deadline });
      } catch (error) {
        if (toFailure(error).code === 'expired') return null;
        throw error;
      }
    }

    // A refusal as expired has put the clock right for the second attempt.
    const emergency = (await attempt()) ?? (await attempt());
    if (!emergency) throw new ApiFailure('timeout');
    board.takeWhole(emergency);
    return emergency;
  }

  return async details => {
    const requestId = lostReplies.repeatOf(details) ?? newId();
    let stopWatching = (): void => {};
    // The live link may tell of the emergency though the reply never comes.
    const announced = new Promise<Emergency>(resolve => {
      stopWatching = board.active.subscribe(active => {
        const own = active.find(each => each.requestId === requestId);
        if (own) resolve(own);
      });
    });
    try {
      return await Promise.race([send(details, requestId), announced]);
    } catch (error) {
      if (isConnectionFailure(error)) lostReplies.add(requestId, details);
      throw error;
    } finally {
      stopWatching();
    }
  };
}
