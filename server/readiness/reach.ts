import { setImmediate as nextTurn } from 'node:timers/promises';
import { canSound } from '@/contract/canSound';
import {
  REACHES,
  type DeviceReach,
  type Reach,
  type Responder,
} from '@/contract/readiness';
import type { DevicePlatform } from '@/contract/vocabulary';
import type { ServerContext } from '../context';
import { iso } from '../database/instants';
import type { Staffer } from '../recipients/roster';
import { quietUntil } from './quietUntil';

const PEOPLE_PER_TURN = 200;

interface DeviceRow {
  id: string;
  sessionId: string;
  platform: DevicePlatform;
  problems: string;
  updatedAt: number;
  testedAt: number | null;
  testHeard: number | null;
}

function reachOf(
  device: Omit<DeviceReach, 'reach'>,
  connected: boolean
): Reach {
  if (!connected) return 'offline';
  if (!canSound(device)) return 'silent';
  return device.testHeard === false ? 'unheard' : 'reachable';
}

function devicesOf(
  { db, live, clock }: ServerContext,
  memberId: string
): DeviceReach[] {
  return db
    .all<DeviceRow>(
      `SELECT id, sessionId, platform, problems, updatedAt, testedAt, testHeard
       FROM devices WHERE memberId = ? ORDER BY updatedAt DESC`,
      memberId
    )
    .map(row => {
      const connected = live.isConnected(row.sessionId);
      const device = {
        id: row.id,
        platform: row.platform,
        problems: JSON.parse(row.problems),
        lastContactAt: iso(connected ? clock.now() : row.updatedAt),
        testedAt: iso(row.testedAt),
        testHeard: row.testHeard === null ? null : !!row.testHeard,
      };
      return Object.assign(device, { reach: reachOf(device, connected) });
    })
    .sort((a, b) => REACHES.indexOf(a.reach) - REACHES.indexOf(b.reach));
}

/** Whether an alarm would get to each of these people now. */
export async function describeResponders(
  ctx: ServerContext,
  staff: Staffer[]
): Promise<Responder[]> {
  const responders: Responder[] = [];
  for (const person of staff) {
    const devices = devicesOf(ctx, person.id);
    responders.push({
      id: person.id,
      displayName: person.displayName,
      isAdmin: person.isAdmin,
      roles: person.roles,
      mainSiteId: person.mainSiteId,
      doNotDisturb: person.doNotDisturb,
      doNotDisturbUntil: quietUntil(person, ctx.clock.now()),
      reach: devices[0]?.reach ?? 'noDevice',
      devices,
    });
    if (responders.length % PEOPLE_PER_TURN === 0) await nextTurn();
  }
  return responders;
}
