import type { Logger } from 'pino';
import type { Clock } from '../ports';
import { describeFault } from './describeFault';

const TICK_MS = 250;
const STALLED_MS = 10_000;

interface Task {
  everyMs: number;
  work: () => void | Promise<void>;
  /** By the server's clock. */
  ranAt: number;
  /** By the process's own clock, which nobody can move. */
  succeededAt: number;
  failing: boolean;
  running?: Promise<void>;
}

export interface Scheduler {
  /**
   * Runs work at start and then at this interval of the server's clock, never
   * twice at once. An interval of 0 means four times a second.
   */
  every(name: string, everyMs: number, work: Task['work']): void;
  /** Runs whatever is due, and waits for it. */
  tick(): Promise<void>;
  isWorking(name: string): boolean;
  stop(): Promise<void>;
}

export function createScheduler(clock: Clock, log: Logger): Scheduler {
  const tasks = new Map<string, Task>();

  async function run(name: string, task: Task): Promise<void> {
    task.ranAt = clock.now();
    try {
      await task.work();
      task.succeededAt = performance.now();
      task.failing = false;
    } catch (error) {
      if (!task.failing)
        log.error({ task: name, fault: describeFault(error) }, 'task failed');
      task.failing = true;
    }
  }

  function startDue(): void {
    for (const [name, task] of tasks) {
      if (task.running || Math.abs(clock.now() - task.ranAt) < task.everyMs)
        continue;
      task.running = run(name, task).finally(() => {
        task.running = undefined;
      });
    }
  }

  async function settle(): Promise<void> {
    await Promise.all([...tasks.values()].map(task => task.running));
  }

  const timer = setInterval(startDue, TICK_MS);

  return {
    every(name, everyMs, work) {
      tasks.set(name, {
        everyMs,
        work,
        ranAt: -Infinity,
        succeededAt: performance.now(),
        failing: false,
      });
    },
    async tick() {
      await settle();
      startDue();
      await settle();
    },
    isWorking(name) {
      const task = tasks.get(name);
      return (
        !!task &&
        !task.failing &&
        performance.now() - task.succeededAt < STALLED_MS
      );
    },
    stop() {
      clearInterval(timer);
      return settle();
    },
  };
}
