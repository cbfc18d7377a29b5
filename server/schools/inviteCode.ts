import { randomInt } from 'node:crypto';
import { LIMITS } from '@/contract/limits';
import type { Db } from '../database/db';

/** Without the characters that get misread: 0 O, 1 I L, 2 Z, 5 S, 6 G, 8 B, U. */
const ALPHABET = 'ACDEFHJKMNPQRTVWXY3479';

export function newInviteCode(db: Db): string {
  const code = Array.from(
    { length: LIMITS.inviteCode },
    () => ALPHABET[randomInt(ALPHABET.length)]
  ).join('');
  return schoolWithCode(db, code) ? newInviteCode(db) : code;
}

export function schoolWithCode(db: Db, code: string): string | undefined {
  return db.get<{ id: string }>(
    'SELECT id FROM schools WHERE inviteCode = ?',
    code
  )?.id;
}

export function replaceInviteCode(db: Db, schoolId: string): void {
  db.run(
    'UPDATE schools SET inviteCode = ? WHERE id = ?',
    newInviteCode(db),
    schoolId
  );
}
