import type { ServerContext } from '../context';

// A session's device, and so its push handle, is deleted with it.

export function endSession(
  { db, live }: ServerContext,
  sessionId: string
): void {
  db.run('DELETE FROM sessions WHERE id = ?', sessionId);
  live.dismiss(sessionId);
}

/** Signs a user out on all their devices. Call it last in a transaction. */
export function endAllSessions(ctx: ServerContext, userId: string): void {
  for (const { id } of ctx.db.all<{ id: string }>(
    'SELECT id FROM sessions WHERE userId = ?',
    userId
  )) {
    endSession(ctx, id);
  }
}
