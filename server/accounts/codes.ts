import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '@/contract/limits';
import type { Db } from '../database/db';
import { Refusal } from '../http/refusal';
import { digest, startSession } from './sessions';

export const CODE_MINUTES = 10;
const TRIES = 5;

/** A new code replaces the address's earlier one. */
export function issueCode(db: Db, email: string, now: number): string {
  const code = String(randomInt(10 ** LIMITS.signInCode)).padStart(
    LIMITS.signInCode,
    '0'
  );
  db.run(
    'REPLACE INTO signInCodes (email, codeHash, expiresAt) VALUES (?, ?, ?)',
    email,
    digest(email + code),
    now + CODE_MINUTES * 60_000
  );
  return code;
}

/** Uses up the code and answers with a session token. */
export function redeemCode(
  db: Db,
  email: string,
  code: string,
  now: number
): string {
  // Outside the transaction below, so that a wrong try stays counted.
  const [issued] = db.all<{ codeHash: string }>(
    'UPDATE signInCodes SET tries = tries + 1 WHERE email = ? AND expiresAt > ? AND tries < ? RETURNING codeHash',
    email,
    now,
    TRIES
  );
  if (issued?.codeHash !== digest(email + code)) {
    throw new Refusal('codeNotValid', 'The code is wrong or has expired.', {
      fields: { code: 'invalid' },
    });
  }
  return db.transaction(() => {
    db.run('DELETE FROM signInCodes WHERE email = ?', email);
    db.run(
      'INSERT INTO users (id, email, createdAt) VALUES (?, ?, ?) ON CONFLICT (email) DO NOTHING',
      randomUUID(),
      email,
      now
    );
    const user = db.get<{ id: string }>(
      'SELECT id FROM users WHERE email = ?',
      email
    )!;
    return startSession(db, user.id, now);
  });
}
