import type { ChangeAction } from '@/contract/privacy';
import type { ServerContext } from '../context';

interface Actor {
  /** Null when the server acts by itself. */
  id: string | null;
  schoolId: string;
}

/** Kept for good, so never a mail address, an invite code or free text. */
interface Particulars {
  subject?: string;
  values?: readonly string[];
  count?: number;
  emergencyId?: string;
}

/** Call it inside the transaction that makes the change. */
export function recordChange(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  actor: Actor,
  action: ChangeAction,
  { subject, values = [], count, emergencyId }: Particulars = {}
): void {
  db.run(
    `INSERT INTO changes (schoolId, actorId, actorName, action, subject, newValues, count, emergencyId, createdAt)
     VALUES (@schoolId, @actorId, (SELECT displayName FROM members WHERE id = @actorId),
             @action, @subject, @newValues, @count, @emergencyId, @now)`,
    {
      schoolId: actor.schoolId,
      actorId: actor.id,
      action,
      subject,
      newValues: JSON.stringify(values),
      count,
      emergencyId,
      now: clock.now(),
    }
  );
}
