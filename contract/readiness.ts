import * as z from 'zod';
import { deviceSchema } from './device';
import { id, instant } from './fields';
import { memberSchema } from './member';
import { ROLES, TIERS } from './vocabulary';

/**
 * Best first. `unheard` and `silent` are connected: the first failed its last
 * test, and the second reports that it cannot sound.
 */
export const REACHES = [
  'reachable',
  'unheard',
  'silent',
  'offline',
  'noDevice',
] as const;
export type Reach = (typeof REACHES)[number];

const deviceReachSchema = deviceSchema
  .pick({
    id: true,
    platform: true,
    problems: true,
    testedAt: true,
    testHeard: true,
  })
  .extend({ reach: z.enum(REACHES), lastContactAt: instant });
export type DeviceReach = z.infer<typeof deviceReachSchema>;

/** A role holder or an administrator. */
const responderSchema = memberSchema
  .pick({
    id: true,
    displayName: true,
    isAdmin: true,
    roles: true,
    mainSiteId: true,
    doNotDisturb: true,
    doNotDisturbUntil: true,
  })
  .extend({
    /** That of their best device, which is listed first. */
    reach: z.enum(REACHES),
    devices: z.array(deviceReachSchema),
  });
export type Responder = z.infer<typeof responderSchema>;

/** `uncovered`: nobody with the role would ring. `unreachable`: none would hear. */
const GAP_STATES = ['unreachable', 'uncovered'] as const;

/** Who would ring now for one role at one site. */
const coverSchema = z.object({
  role: z.enum(ROLES),
  state: z.enum(['ready', 'offShift', ...GAP_STATES]),
  tier: z.enum(TIERS),
  /** The reachable ones first. */
  memberIds: z.array(id),
  reachable: z.int(),
});
export type Cover = z.infer<typeof coverSchema>;

export function isGap({ state }: Pick<Cover, 'state'>): boolean {
  return GAP_STATES.some(gap => gap === state);
}

const siteCoverSchema = z.object({
  id,
  name: z.string(),
  covers: z.array(coverSchema),
});
export type SiteCover = z.infer<typeof siteCoverSchema>;

export const readinessSchema = z.object({
  sites: z.array(siteCoverSchema),
  responders: z.array(responderSchema),
});
export type Readiness = z.infer<typeof readinessSchema>;

export const gapSchema = coverSchema
  .pick({ role: true, state: true })
  .extend({ siteId: id, siteName: z.string() });
export type Gap = z.infer<typeof gapSchema>;
