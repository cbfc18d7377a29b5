import type { Shift } from '@/contract/shift';
import type { Db } from '../database/db';
import { invalid, notFound } from '../http/refusal';
import { shiftsOf } from './rows';

export function findShift(db: Db, schoolId: string, id: string): Shift {
  const shift = shiftsOf(db, schoolId).find(other => other.id === id);
  if (!shift) throw notFound();
  return shift;
}

/** Checks the shifts in a request's field. */
export function requireShifts(
  db: Db,
  schoolId: string,
  field: string,
  ids: string[] = []
): void {
  const known = new Set(shiftsOf(db, schoolId).map(shift => shift.id));
  if (!ids.every(id => known.has(id))) throw invalid({ [field]: 'unknown' });
}
