import { randomUUID } from 'node:crypto';
import type { ParsedOf } from '@/contract/api';
import { DEFAULT_RETENTION_MONTHS } from '@/contract/limits';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';
import { Refusal, notFound } from '../http/refusal';
import { removedPeople } from '../members/removal';
import { openSitesOf } from '../sites/find';
import { blankSite, saveSite } from '../sites/save';
import { newInviteCode, schoolWithCode } from './inviteCode';

// The three ways into a school. Each runs inside its route's transaction.

interface Invitation {
  id: string;
  schoolId: string;
}

function emailOf(db: Db, userId: string): string {
  return db.get<{ email: string }>(
    'SELECT email FROM users WHERE id = ?',
    userId
  )!.email;
}

function invitationsOf(db: Db, userId: string): Invitation[] {
  return db.all(
    `SELECT id, schoolId FROM members WHERE invitedEmail = ? AND status = 'invited'`,
    emailOf(db, userId)
  );
}

/** Someone who left and comes back takes up their old row, and so their Log. */
function addMember(
  { db, clock }: ServerContext,
  person: {
    schoolId: string;
    userId: string;
    displayName: string;
    isAdmin: 0 | 1;
  }
): void {
  db.run(
    `INSERT INTO members (id, schoolId, userId, status, displayName, isAdmin, isNew, mainSiteId, createdAt)
     VALUES (@id, @schoolId, @userId, 'active', @displayName, @isAdmin, NOT @isAdmin, @siteId, @now)
     ON CONFLICT (schoolId, userId) DO UPDATE SET status = 'active', displayName = @displayName, isNew = 1`,
    {
      ...person,
      id: randomUUID(),
      siteId: openSitesOf(db, person.schoolId)[0].id,
      now: clock.now(),
    }
  );
}

function takeUp(
  db: Db,
  userId: string,
  { id, schoolId }: Invitation,
  displayName?: string
): void {
  db.run(
    'UPDATE members SET userId = NULL WHERE schoolId = ? AND userId = ?',
    schoolId,
    userId
  );
  db.run(
    `UPDATE members SET status = 'active', joined = 1, userId = ?, invitedEmail = NULL,
       displayName = coalesce(?, displayName) WHERE id = ?`,
    userId,
    displayName,
    id
  );
}

export function foundSchool(
  ctx: ServerContext,
  userId: string,
  { name, siteName, displayName, timeZone }: ParsedOf<'POST /schools', 'body'>
): void {
  const { db, clock } = ctx;
  const schoolId = randomUUID();
  db.run(
    'INSERT INTO schools (id, name, inviteCode, timeZone, retentionMonths, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
    schoolId,
    name,
    newInviteCode(db),
    timeZone,
    DEFAULT_RETENTION_MONTHS,
    clock.now()
  );
  saveSite(db, blankSite(schoolId, siteName));
  addMember(ctx, { schoolId, userId, displayName, isAdmin: 1 });
}

export function joinByCode(
  ctx: ServerContext,
  userId: string,
  { inviteCode, displayName }: ParsedOf<'POST /schools/join', 'body'>
): void {
  const { db } = ctx;
  const schoolId = schoolWithCode(db, inviteCode);
  if (!schoolId) throw new Refusal('inviteNotValid', 'Code not valid');
  if (removedPeople(db, schoolId)(emailOf(db, userId))) {
    throw new Refusal(
      'removed',
      'You were removed from this school. Only an administrator can restore you.'
    );
  }
  const invitation = invitationsOf(db, userId).find(
    other => other.schoolId === schoolId
  );
  if (invitation) takeUp(db, userId, invitation, displayName);
  else addMember(ctx, { schoolId, userId, displayName, isAdmin: 0 });
}

export function acceptInvitation(db: Db, userId: string, id: string): void {
  const invitation = invitationsOf(db, userId).find(other => other.id === id);
  if (!invitation) throw notFound();
  takeUp(db, userId, invitation);
}
