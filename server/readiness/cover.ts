import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Cover, Readiness, SiteCover } from '@/contract/readiness';
import { ROLES, type Tier } from '@/contract/vocabulary';
import type { ServerContext } from '../context';
import { chooseRecipients } from '../recipients/choose';
import { wallTime } from '../shifts/duty';
import { openSitesOf } from '../sites/find';
import { describeResponders } from './reach';

function stateOf(tier: Tier, reachable: number): Cover['state'] {
  if (tier === 'administrators' || tier === 'nobody') return 'uncovered';
  if (!reachable) return 'unreachable';
  return tier === 'onShift' ? 'ready' : 'offShift';
}

/** Asks the rule that picks recipients, as if each role were called now. */
export async function checkReadiness(
  ctx: ServerContext,
  schoolId: string
): Promise<Readiness> {
  const { staff, timeZone } = ctx.rosters.of(schoolId);
  const at = wallTime(ctx.clock.now(), timeZone);
  const alertable = staff.filter(
    ({ isAdmin, roles }) => isAdmin || roles.length > 0
  );
  const responders = await describeResponders(ctx, alertable);
  const inReach = new Set(
    responders.filter(({ reach }) => reach === 'reachable').map(({ id }) => id)
  );

  const sites: SiteCover[] = [];
  for (const { id: siteId, name } of openSitesOf(ctx.db, schoolId)) {
    const covers = ROLES.map((role): Cover => {
      const { tier, recipients } = chooseRecipients(alertable, {
        roles: [role],
        siteId,
        at,
        except: [],
      });
      const ids = recipients.map(({ memberId }) => memberId);
      const reachable = ids.filter(id => inReach.has(id));
      return {
        role,
        tier,
        state: stateOf(tier, reachable.length),
        memberIds: [...reachable, ...ids.filter(id => !inReach.has(id))],
        reachable: reachable.length,
      };
    });
    sites.push({ id: siteId, name, covers });
    await nextTurn();
  }
  return { sites, responders };
}
