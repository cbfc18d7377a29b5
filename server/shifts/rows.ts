import type { Shift } from '@/contract/shift';
import type { Db } from '../database/db';

type ShiftRow = Omit<Shift, 'weekdays'> & { weekdays: string };

export function shiftsOf(db: Db, schoolId: string): Shift[] {
  return db
    .all<ShiftRow>(
      'SELECT * FROM shifts WHERE schoolId = ? ORDER BY start, name',
      schoolId
    )
    .map(row => ({ ...row, weekdays: JSON.parse(row.weekdays) }));
}
