import { isStorageFault, type Db } from './db';

/** One unit of a group: it is saved whole or not at all. */
export interface Unit<Result> {
  work(): Result;
  failed(error: unknown): void;
}

/**
 * Runs the units in one transaction, so that they share one wait for the disk,
 * and answers with the results of those that are now durable.
 */
export function commitTogether<Result>(
  db: Db,
  units: Unit<Result>[]
): Result[] {
  try {
    return db.transaction(() =>
      units.flatMap(unit => {
        if (units.length === 1) return [unit.work()];
        try {
          return [db.transaction(unit.work)];
        } catch (error) {
          if (isStorageFault(error)) throw error;
          unit.failed(error);
          return [];
        }
      })
    );
  } catch (error) {
    units.forEach(unit => unit.failed(error));
    return [];
  }
}
