import type { Member } from '@/contract/member';
import type { Db } from '../database/db';
import { Refusal } from '../http/refusal';

/**
 * Call it in the transaction that ends this person's time as an administrator.
 * An imported administrator who has not joined yet does not count as another.
 */
export function requireAnotherAdministrator(db: Db, person: Member): void {
  if (!person.isAdmin) return;
  const another = db.get(
    `SELECT 1 FROM members WHERE schoolId = ? AND status = 'active' AND isAdmin AND id <> ?`,
    person.schoolId,
    person.id
  );
  if (!another)
    throw new Refusal(
      'lastAdministrator',
      'A school needs at least one administrator. Make someone else an administrator first.'
    );
}
