import type { Server } from 'node:http';

const MOST_TURNS_SKIPPED = 16;

/**
 * Node accepts one connection in each turn of its loop, and every app that is
 * let in fetches what it missed. After a restart, an SOS would wait behind all
 * that. So apps are let in one a turn, and hardly at all while connections wait.
 */
export function createAdmission(http: Server): (letIn: () => void) => void {
  const queue: (() => void)[] = [];
  let accepting = false;
  let skipped = 0;
  http.on('connection', () => {
    accepting = true;
  });

  function takeTurn(): void {
    if (!accepting || ++skipped > MOST_TURNS_SKIPPED) {
      skipped = 0;
      queue.shift()!();
    }
    accepting = false;
    if (queue.length) setImmediate(takeTurn);
  }

  return letIn => {
    if (queue.push(letIn) === 1) setImmediate(takeTurn);
  };
}
