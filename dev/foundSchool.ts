import type { Shift } from '@/contract/shift';
import type { Site } from '@/contract/site';
import type { Role } from '@/contract/vocabulary';
import { createApiClient, type ApiClient } from './apiClient';
import type { DevServer } from './startDevServer';

export interface Person {
  /** Their member id. */
  id: string;
  name: string;
  email: string;
  token: string;
  api: ApiClient;
}

interface Duties {
  roles?: Role[];
  isAdmin?: boolean;
  /** By default, the first site. */
  site?: Site;
  /** By default, anyone with a role is on shift at their site at all hours. */
  shifts?: Pick<Shift, 'id'>[];
}

export interface SchoolPlan {
  name?: string;
  head?: string;
  sites?: string[];
  timeZone?: string;
}

interface FoundedSchool {
  head: Person;
  sites: Site[];
  inviteCode: string;
  /** Joins with the invite code, and stays marked New. */
  join(name: string): Promise<Person>;
  /** Joins, and is given these duties by the head teacher. */
  hire(name: string, duties?: Duties): Promise<Person>;
}

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** "Niccolò D'Angelo" gets niccolo.dangelo@school.example. */
export function addressOf(name: string): string {
  const letters = name.normalize('NFD').replace(/[^\w ]/g, '');
  return `${letters.slice(0, 60).trim().toLowerCase().replace(/ +/g, '.')}@school.example`;
}

/** Sets a school up through the API, as its staff would. */
export async function foundSchool(
  server: Pick<DevServer, 'origin' | 'signIn'>,
  {
    name: schoolName = 'Riverside School',
    head: headName = 'Helen Head',
    sites: [siteName, ...otherSites] = ['Main building'],
    timeZone = 'Europe/Rome',
  }: SchoolPlan = {}
): Promise<FoundedSchool> {
  async function enrol(
    name: string,
    enter: (api: ApiClient) => Promise<unknown>
  ): Promise<Person> {
    const email = addressOf(name);
    const token = await server.signIn(email);
    const api = createApiClient(server.origin, token);
    await enter(api);
    const { member } = await api('GET /me');
    return { id: member!.id, name, email, token, api };
  }

  const head = await enrol(headName, api =>
    api('POST /schools', {
      body: { name: schoolName, siteName, displayName: headName, timeZone },
    })
  );
  const { school, sites } = await head.api('GET /me');
  const inviteCode = school!.inviteCode!;
  for (const name of otherSites) {
    sites.push(await head.api('POST /sites', { body: { name } }));
  }

  const allDayShifts: Record<string, Promise<Shift>> = {};
  function allDayAt({ id: siteId }: Site): Promise<Shift> {
    const hours = { weekdays: EVERY_DAY, start: '00:00', end: '00:00' };
    return (allDayShifts[siteId] ??= head.api('POST /shifts', {
      body: { name: 'All day', siteId, ...hours },
    }));
  }

  function join(displayName: string): Promise<Person> {
    return enrol(displayName, api =>
      api('POST /schools/join', { body: { inviteCode, displayName } })
    );
  }

  async function hire(name: string, duties: Duties = {}): Promise<Person> {
    const { roles = [], isAdmin = false, site = sites[0] } = duties;
    const person = await join(name);
    const params = { id: person.id };
    await head.api('PATCH /members/:id', {
      params,
      body: { roles, isAdmin, mainSiteId: site.id },
    });
    const shifts =
      duties.shifts ?? (roles.length ? [await allDayAt(site)] : []);
    await head.api('PUT /members/:id/assignments', {
      params,
      body: { shiftIds: shifts.map(shift => shift.id) },
    });
    return person;
  }

  return { head, sites, inviteCode, join, hire };
}
