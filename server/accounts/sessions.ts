import { hash, randomBytes } from 'node:crypto';
import type { Member } from '@/contract/member';
import { isStorageFault, type Db } from '../database/db';
import { MEMBER_COLUMNS, toMember, type MemberRow } from '../members/rows';

const DAY_MS = 86_400_000;
const SESSION_MS = 400 * DAY_MS;

export interface Caller {
  sessionId: string;
  userId: string;
  member: Member | null;
}

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function bearerToken(header: string | undefined): string | undefined {
  return header?.match(/^Bearer (\S+)$/i)?.[1];
}

export function activeMember(db: Db, userId: string): Member | null {
  const row = db.get<MemberRow>(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE userId = ? AND status = 'active'`,
    userId
  );
  return row ? toMember(row) : null;
}

/** Answers with the token, of which only a hash is stored. */
export function startSession(db: Db, userId: string, now: number): string {
  const token = randomBytes(32).toString('base64url');
  db.run(
    'INSERT INTO sessions (id, userId, expiresAt) VALUES (?, ?, ?)',
    digest(token),
    userId,
    now + SESSION_MS
  );
  return token;
}

function renew(db: Db, sessionId: string, now: number): void {
  try {
    db.run(
      'UPDATE sessions SET expiresAt = ? WHERE id = ?',
      now + SESSION_MS,
      sessionId
    );
  } catch (error) {
    // A full disk must not stop people from reading; the next call renews.
    if (!isStorageFault(error)) throw error;
  }
}

/** Finds whose token this is, and renews their session at most once a day. */
export function identify(
  db: Db,
  token: string | undefined,
  now: number
): Caller | undefined {
  if (!token) return undefined;
  const sessionId = digest(token);
  const row = db.get<
    { owner: string; expiresAt: number } & (MemberRow | { id: null })
  >(
    `SELECT sessions.userId AS owner, expiresAt, ${MEMBER_COLUMNS}
     FROM sessions LEFT JOIN members
       ON members.userId = sessions.userId AND status = 'active'
     WHERE sessions.id = ?`,
    sessionId
  );
  if (!row || row.expiresAt <= now) return undefined;
  if (row.expiresAt < now + SESSION_MS - DAY_MS) renew(db, sessionId, now);
  const member = row.id === null ? null : toMember(row);
  return { sessionId, userId: row.owner, member };
}
