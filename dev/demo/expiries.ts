import { DateTime } from 'luxon';
import type { Site } from '@/contract/site';
import type { Person } from '../foundSchool';

const TRAINING = [
  ['firstAid', 410],
  ['aed', 45],
] as const;
const EQUIPMENT = [
  ['aedPads', 30],
  ['aedBattery', 700],
  ['firstAidKit', 220],
] as const;

function inDays(days: number): string {
  return DateTime.now().plus({ days }).toISODate();
}

/** Some fall within 60 days, so that Readiness has something to warn of. */
export async function addExpiries(
  { api }: Person,
  sites: Site[]
): Promise<void> {
  const { rows } = await api('GET /members');
  for (const [role, days] of TRAINING) {
    const memberIds = rows
      .filter(row => row.roles.includes(role))
      .map(row => row.id);
    await api('PUT /training', {
      body: { role, memberIds, expiresOn: inDays(days) },
    });
  }
  for (const [index, { id: siteId }] of sites.entries()) {
    for (const [kind, days] of EQUIPMENT) {
      await api('POST /equipment', {
        body: { siteId, kind, expiresOn: inDays(days + index * 180) },
      });
    }
  }
}
