interface Timer {
  /** Replaces whatever was waiting. */
  set(delay: number, run: () => void): void;
  clear(): void;
}

// A longer delay overflows, and then fires at once.
const LONGEST_DELAY = 2 ** 31 - 1;

export function createTimer(): Timer {
  let handle: ReturnType<typeof setTimeout> | undefined;
  return {
    set(delay, run) {
      clearTimeout(handle);
      handle = setTimeout(run, Math.min(delay, LONGEST_DELAY));
    },
    clear: () => clearTimeout(handle),
  };
}
