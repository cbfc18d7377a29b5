import type { Emergency, EmergencySummary } from '@/contract/emergency';
import { isActive } from '@/contract/rescueRules';
import { createStore, type Readable } from '../store';
import { mergeEmergency, mergeLists, NO_LISTS, type Lists } from './merge';

export interface BoardEntry {
  emergency: Emergency;
  /** Its lists are whole, and not only what events have brought. */
  complete: boolean;
}

/** All that the server has said about emergencies, by reply or by event. */
export interface Board {
  entries: Readable<ReadonlyMap<string, BoardEntry>>;
  /** Oldest first. */
  active: Readable<Emergency[]>;
  takeWhole(emergency: Emergency): void;
  takeSummary(update: EmergencySummary & Partial<Lists>): void;
  takeLists(id: string, lists: Partial<Lists>): void;
  /** Forgets those that ended unheard, until the server says how they ended. */
  markOver(ids: string[]): void;
  clear(): void;
}

export function createBoard(schoolId: () => string | undefined): Board {
  const entries = createStore<ReadonlyMap<string, BoardEntry>>(new Map());
  const active = createStore<Emergency[]>([]);
  const over = new Set<string>();
  // An event can overtake the reply that first mentions its emergency.
  const early = new Map<string, Lists>();

  function listActive(): void {
    active.set(
      [...entries.get().values()]
        .map(entry => entry.emergency)
        .filter(isActive)
        .sort(
          (a, b) =>
            Date.parse(a.createdAt ?? '') - Date.parse(b.createdAt ?? '')
        )
    );
  }

  function put(entry: BoardEntry): void {
    entries.set(new Map(entries.get()).set(entry.emergency.id, entry));
    listActive();
  }

  function take(
    update: EmergencySummary & Partial<Lists>,
    whole: boolean
  ): void {
    if (update.schoolId !== schoolId()) return;
    if (over.has(update.id) && isActive(update)) return;
    const known = entries.get().get(update.id) ?? {
      emergency: { ...update, ...(early.get(update.id) ?? NO_LISTS) },
      complete: false,
    };
    early.delete(update.id);
    const emergency = mergeEmergency(known.emergency, update);
    const { visibility } = emergency;
    put({
      emergency,
      complete:
        (whole && update.visibility === visibility) ||
        (known.complete && known.emergency.visibility === visibility),
    });
  }

  return {
    entries,
    active,
    takeWhole: emergency => take(emergency, true),
    takeSummary: update => take(update, false),
    takeLists(id, lists) {
      const known = entries.get().get(id);
      if (!known) {
        early.set(id, mergeLists(early.get(id) ?? NO_LISTS, lists));
      } else if (known.emergency.visibility !== 'ended') {
        // An event shows a step as it first was, so it never replaces one.
        const steps = lists.steps?.filter(
          step => !known.emergency.steps.some(held => held.id === step.id)
        );
        const merged = mergeLists(known.emergency, { ...lists, steps });
        put({ ...known, emergency: { ...known.emergency, ...merged } });
      }
    },
    markOver(ids) {
      if (ids.length === 0) return;
      ids.forEach(id => over.add(id));
      entries.set(
        new Map([...entries.get()].filter(([id]) => !ids.includes(id)))
      );
      listActive();
    },
    clear() {
      over.clear();
      early.clear();
      entries.set(new Map());
      listActive();
    },
  };
}
