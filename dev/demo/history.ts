import type { Site } from '@/contract/site';
import type { Level, Outcome, Role, StepType } from '@/contract/vocabulary';
import type { Person } from '../foundSchool';
import type { DevServer } from '../startDevServer';
import { HEAD_TEACHER, SITES, STAFF } from './school';

interface Story {
  level: Level;
  role: Role;
  steps: StepType[];
  outcome: Outcome;
  drill?: boolean;
}

const GRAZE: Story = {
  level: 'conscious',
  role: 'firstAid',
  steps: ['firstAidGiven'],
  outcome: 'returnedToClass',
};
const SPRAIN: Story = {
  ...GRAZE,
  steps: ['firstAidGiven', 'parentArrived'],
  outcome: 'collectedByParents',
};
const COLLAPSE: Story = {
  level: 'unconscious',
  role: 'firstAid',
  steps: ['called112', 'firstAidGiven', 'ambulanceArrived'],
  outcome: 'leftByAmbulance',
};
const ALLERGY: Story = {
  level: 'medicine',
  role: 'medicine',
  steps: ['medicineGiven', 'parentArrived'],
  outcome: 'collectedByParents',
};
const SMOKE: Story = {
  level: 'coordinator',
  role: 'coordinator',
  steps: [],
  outcome: 'other',
};
const DRILL: Story = { ...COLLAPSE, steps: [], outcome: 'other', drill: true };

const STORIES = [GRAZE, SPRAIN, ALLERGY, GRAZE, COLLAPSE, SPRAIN, SMOKE, DRILL];
const DAYS_AGO = [
  131, 118, 104, 97, 90, 76, 69, 61, 55, 47, 40, 33, 26, 19, 12, 8, 5, 2, 1,
];

const DAY_MS = 86_400_000;

/** A timestamp that precedes every emergency of `playHistory`. */
export function getHistoryStart(): number {
  return Date.now() - (Math.max(...DAYS_AGO) + 1) * DAY_MS;
}

/** Acts out a term's emergencies with the clock turned back. */
export async function playHistory(
  { clock }: DevServer,
  sites: Site[],
  people: Map<string, Person>
): Promise<void> {
  function staffAt(site: number, role?: Role): Person {
    const { name } = STAFF.find(
      each =>
        each.site === site &&
        (role ? each.roles.includes(role) : !each.roles.length)
    )!;
    return people.get(name)!;
  }

  async function play(index: number): Promise<void> {
    const { level, role, steps, outcome, drill } =
      STORIES[index % STORIES.length];
    const site = index % 3 === 2 ? 1 : 0;
    const { places } = SITES[site];
    const { api } = staffAt(site, role);
    const aedOfficer = level === 'unconscious' ? staffAt(site, 'aed') : null;
    const requester = drill ? people.get(HEAD_TEACHER)! : staffAt(site);
    const params = await requester.api(
      drill ? 'POST /drills' : 'POST /emergencies',
      {
        body: {
          level,
          siteId: sites[site].id,
          note: places[index % places.length],
        },
      }
    );
    // Saves the receipts before the clock jumps.
    await api('POST /emergencies/:id/seen', { params });

    clock.advance((6 + ((index * 7) % 30)) * 1000);
    await api('POST /emergencies/:id/accept', { params });
    await aedOfficer?.api('POST /emergencies/:id/jobs', {
      params,
      body: { kind: 'aed' },
    });
    clock.advance((45 + ((index * 17) % 70)) * 1000);
    await aedOfficer?.api('POST /emergencies/:id/aed-arrived', { params });
    for (const type of ['arrived' as const, ...steps]) {
      await api('POST /emergencies/:id/steps', { params, body: { type } });
      clock.advance((2 + (index % 5)) * 60_000);
    }
    await api('POST /emergencies/:id/close', { params, body: { outcome } });
  }

  for (const { api } of people.values()) {
    await api('POST /devices', { body: { platform: 'android' } });
  }
  for (const [index, daysAgo] of DAYS_AGO.entries()) {
    const day = new Date(Date.now() - daysAgo * DAY_MS);
    clock.set(day.setHours(8 + ((index * 3) % 8), (index * 23) % 60));
    await play(index);
  }
  clock.set(Date.now());
  // Those phones were only acted, so Readiness must not count on them.
  for (const { api } of people.values()) await api('DELETE /auth/session');
}
