type InTurn = (job: () => Promise<unknown>) => Promise<void>;

/** Runs jobs one after another. A job that fails does not hold up the rest. */
export function createTurns(): InTurn {
  let last = Promise.resolve();
  return job => {
    last = last.then(job).then(
      () => {},
      error => console.warn(error)
    );
    return last;
  };
}
