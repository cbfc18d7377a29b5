import type { ServerParts } from '../parts';
import { commitTogether, type Unit } from '../database/groupCommit';
import { Refusal } from '../http/refusal';
import type { Draft } from './draft';
import { openDraft } from './openDraft';
import { followUp } from './rules/followUp';
import { listNotices } from './rules/notices';
import { saveRescue } from './save';

/** How long receipts and "seen" wait for others to share their commit. */
const BATCH_DELAY_MS = 40;
/** Emergencies changed in one turn of the event loop; new ones never wait. */
const PER_TURN = 16;
const REPLIES_PER_TURN = 5;

interface Applied {
  draft: Draft;
  /** The rule said no, and the draft shows the state that it met. */
  refusal?: Refusal;
}

interface Command {
  rule(draft: Draft): void;
  refusal?: Refusal;
  resolve(applied: Applied): void;
  reject(error: unknown): void;
}

interface Saved {
  draft: Draft;
  reply(): void;
}

interface Queue {
  /** `start` gives the new emergency, or an earlier one for a repeat. */
  create(start: () => Draft): Promise<Draft>;
  change(
    emergencyId: string,
    rule: Command['rule'],
    priority?: 'immediate' | 'batched'
  ): Promise<Applied>;
  /** Saves all that waits. */
  drain(): void;
}

/** A reply can list hundreds of alerts, and an SOS must get between them. */
function replyInTurns(draft: Draft, commands: Command[]): void {
  for (const { resolve, refusal } of commands.splice(0, REPLIES_PER_TURN))
    resolve({ draft, refusal });
  if (commands.length) setImmediate(replyInTurns, draft, commands);
}

/**
 * Every change to an emergency passes through here, in order of arrival, which
 * is what makes the first accept win. Those that arrive together share one
 * load, one commit and one announcement.
 */
export function createQueue(
  parts: ServerParts,
  announce: (drafts: Draft[]) => void
): Queue {
  const creations: Unit<Saved>[] = [];
  const waiting = new Map<string, Command[]>();
  const ready = new Set<string>();
  let turn: NodeJS.Immediate | undefined;
  let batchTimer: NodeJS.Timeout | undefined;

  function save(draft: Draft): void {
    followUp(draft);
    saveRescue(parts.db, draft.rescue, draft.touched);
  }

  function apply(emergencyId: string, commands: Command[]): Saved {
    const draft = openDraft(parts, emergencyId);
    const notices = (): string =>
      listNotices(draft.rescue, draft.roster).join();
    const before = notices();
    for (const command of commands) {
      try {
        command.rule(draft);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        command.refusal = error;
      }
    }
    if (notices() !== before) draft.summaryChanged = true;
    save(draft);
    return {
      draft,
      reply: () => replyInTurns(draft, commands),
    };
  }

  function commit(units: Unit<Saved>[]): void {
    if (!units.length) return;
    const saved = commitTogether(parts.db, units);
    saved.forEach(({ reply }) => reply());
    announce(saved.map(({ draft }) => draft));
  }

  function takeCommands(id: string): Unit<Saved> {
    const commands = waiting.get(id)!;
    ready.delete(id);
    waiting.delete(id);
    return {
      work: () => apply(id, commands),
      failed: error => commands.forEach(({ reject }) => reject(error)),
    };
  }

  /** New emergencies are saved and rung before anything else is touched. */
  function takeTurn(): void {
    turn = undefined;
    commit(creations.splice(0));
    commit([...ready].slice(0, PER_TURN).map(takeCommands));
    if (ready.size) scheduleTurn();
  }

  function scheduleTurn(): void {
    turn ??= setImmediate(takeTurn);
  }

  function flushBatch(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    for (const id of waiting.keys()) ready.add(id);
    scheduleTurn();
  }

  return {
    create: start =>
      new Promise((resolve, failed) => {
        creations.push({
          failed,
          work() {
            const draft = start();
            save(draft);
            return { draft, reply: () => resolve(draft) };
          },
        });
        scheduleTurn();
      }),
    change: (emergencyId, rule, priority = 'immediate') =>
      new Promise((resolve, reject) => {
        const command = { rule, resolve, reject };
        if (!waiting.get(emergencyId)?.push(command))
          waiting.set(emergencyId, [command]);
        if (priority === 'batched')
          batchTimer ??= setTimeout(flushBatch, BATCH_DELAY_MS);
        else {
          ready.add(emergencyId);
          scheduleTurn();
        }
      }),
    drain() {
      flushBatch();
      while (ready.size || creations.length) takeTurn();
    },
  };
}
