import type { Emergency, SosRequest } from '@/contract/emergency';
import { TIMING } from '@/contract/limits';
import type { ApiClient } from '../api/client';
import { toFailure } from '../api/failure';
import { createStore, type Readable } from '../store';
import { createTimer } from '../timer';
import type { Board } from './board';

const ASK_EVERY = 2_000;
const REPEAT_WINDOW = 60_000;

export type SosDetails = Pick<SosRequest, 'level' | 'siteId' | 'note'>;

/** Finds out, by reading only, whether an unanswered SOS went out after all. */
export interface LostReplies {
  wentOut: Readable<Emergency | null>;
  dismiss(): void;
  add(requestId: string, details: SosDetails): void;
  /** Hands back the id of a doubtful SOS that the user is now trying again. */
  repeatOf(details: SosDetails): string | undefined;
}

function describe({ level, siteId, note }: SosDetails): string {
  return [level, siteId, note].join();
}

export function createLostReplies(
  api: ApiClient,
  board: Board,
  token: Readable<string | null>
): LostReplies {
  const wentOut = createStore<Emergency | null>(null);
  const doubts = new Map<string, { sos: string; since: number }>();
  const nextRound = createTimer();

  async function ask(requestId: string, since: number): Promise<void> {
    const tooLateToArrive = Date.now() - since > TIMING.sosDeadline;
    try {
      const params = { requestId };
      const found = await api.call('GET /sos-requests/:requestId', { params });
      if (doubts.has(requestId)) board.takeWhole(found);
    } catch (error) {
      const absent = toFailure(error).code === 'notFound';
      if (absent && tooLateToArrive) doubts.delete(requestId);
    }
  }

  async function askAll(): Promise<void> {
    await Promise.all([...doubts].map(([id, { since }]) => ask(id, since)));
    if (doubts.size > 0) nextRound.set(ASK_EVERY, askAll);
  }

  board.entries.subscribe(entries => {
    if (doubts.size === 0) return;
    for (const { emergency } of entries.values()) {
      if (doubts.delete(emergency.requestId ?? '')) wentOut.set(emergency);
    }
  });

  token.subscribe(() => {
    doubts.clear();
    nextRound.clear();
    wentOut.set(null);
  });

  return {
    wentOut,
    dismiss: () => wentOut.set(null),
    add(requestId, details) {
      doubts.set(requestId, { sos: describe(details), since: Date.now() });
      void askAll();
    },
    repeatOf(details) {
      const [requestId] =
        [...doubts].find(
          ([, { sos, since }]) =>
            sos === describe(details) && Date.now() - since < REPEAT_WINDOW
        ) ?? [];
      if (requestId) doubts.delete(requestId);
      return requestId;
    },
  };
}
