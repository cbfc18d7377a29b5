import type { ServerContext } from '../context';

/** Has these members' open apps, and the administrators', show a change. */
export function announceStaffChange(
  { live }: ServerContext,
  schoolId: string,
  memberIds: string[] = []
): void {
  live.changed(schoolId, ['me', 'emergencies', 'log'], memberIds);
  live.changed(schoolId, ['members', 'readiness'], 'administrators');
}

/** Commits a change that anyone's app may show, then tells them all. */
export function changeSchool(
  { db, live }: ServerContext,
  schoolId: string,
  work: () => void
): void {
  db.transaction(work);
  live.changed(schoolId, [
    'me',
    'members',
    'sites',
    'shifts',
    'readiness',
    'emergencies',
  ]);
}
