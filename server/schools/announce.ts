import type { Member } from '@/contract/member';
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

/** Announces a change of the member's display name or do-not-disturb. */
export function announceProfileChange(
  { live }: ServerContext,
  { id, schoolId }: Pick<Member, 'id' | 'schoolId'>
): void {
  live.changed(schoolId, ['me'], [id]);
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
