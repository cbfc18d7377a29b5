import type { ServerContext } from '../context';
import { describeFault } from '../health/describeFault';
import type { Api } from '../http/api';
import { limit } from '../http/limit';
import { Refusal } from '../http/refusal';
import { announceProfileChange } from '../schools/announce';
import { issueCode, redeemCode } from './codes';
import {
  clearExpiredDoNotDisturb,
  disableDoNotDisturb,
  enableDoNotDisturb,
} from './doNotDisturb';
import { describeMe } from './me';
import { signInMail } from './signInMail';
import { endSession } from './signOut';

const HOUR_MS = 3_600_000;

export function accountRoutes(api: Api, ctx: ServerContext): void {
  const { db, clock, live, scheduler } = ctx;
  // A whole school shares one IP address, so those limits are generous.
  const codesPerNetwork = limit({ windowMs: HOUR_MS / 4, limit: 1000 });
  const wrongCodesPerNetwork = limit({
    windowMs: HOUR_MS / 4,
    limit: 1000,
    skipSuccessfulRequests: true,
  });
  const codesPerMailbox = limit({
    windowMs: HOUR_MS,
    limit: 10,
    keyGenerator: (_request, response) => response.locals.call.body.email,
  });

  api.on(
    'POST /auth/codes',
    async ({ body: { email, language = 'en' } }) => {
      const code = issueCode(db, email, clock.now());
      try {
        await ctx.mailer.send(
          signInMail(email, code, language, ctx.publicUrl())
        );
      } catch (error) {
        ctx.log.error({ fault: describeFault(error) }, 'mail failed');
        throw new Refusal('mailUnavailable', 'The code could not be mailed.');
      }
    },
    codesPerMailbox,
    codesPerNetwork
  );

  api.on(
    'POST /auth/session',
    ({ body: { email, code } }) => {
      const token = redeemCode(db, email, code, clock.now());
      codesPerMailbox.resetKey(email);
      return { token };
    },
    wrongCodesPerNetwork
  );

  api.on('DELETE /auth/session', ({ sessionId, member }) => {
    endSession(ctx, sessionId);
    if (member) live.changed(member.schoolId, ['readiness'], 'administrators');
  });

  api.on('GET /me', ({ userId }) => describeMe(ctx, userId));

  api.on('PATCH /me', ({ userId, sessionId, member, body }) => {
    db.transaction(() => {
      if (body.displayName)
        db.run(
          'UPDATE members SET displayName = ? WHERE id = ?',
          body.displayName,
          member.id
        );
      if (body.doNotDisturb)
        enableDoNotDisturb(ctx, member, body.doNotDisturbUntil);
      if (body.doNotDisturb === false)
        disableDoNotDisturb(ctx, member, sessionId);
    });
    announceProfileChange(ctx, member);
    return describeMe(ctx, userId);
  });

  scheduler.every('do-not-disturb', 0, () => clearExpiredDoNotDisturb(ctx));
  scheduler.every('expired sign-ins', HOUR_MS, () => {
    db.run('DELETE FROM signInCodes WHERE expiresAt <= ?', clock.now());
    db.run('DELETE FROM sessions WHERE expiresAt <= ?', clock.now());
  });
}
