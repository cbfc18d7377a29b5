import { EVERY_DAY, foundSchool, type Person } from '../foundSchool';
import type { DevServer } from '../startDevServer';
import { addExpiries } from './expiries';
import { getHistoryStart, playHistory } from './history';
import { HEAD_TEACHER, SCHOOL, SITES, STAFF } from './school';

const SHIFTS = [
  { name: 'Day', start: '07:00', end: '19:00', weekdays: EVERY_DAY },
  { name: 'Night', start: '19:00', end: '07:00', weekdays: EVERY_DAY },
];

/** Fills an empty database through the API, and leaves any other alone. */
export async function seedDemoSchool(server: DevServer): Promise<void> {
  if (server.context.db.get('SELECT 1 FROM schools')) return;

  // The change log lists entries in insertion order, so setup is dated first.
  server.clock.set(getHistoryStart());
  const { head, sites, hire } = await foundSchool(server, {
    name: SCHOOL,
    head: HEAD_TEACHER,
    sites: SITES.map(site => site.name),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  const people = new Map<string, Person>([[head.name, head]]);
  for (const [index, site] of sites.entries()) {
    await head.api('PATCH /sites/:id', {
      params: { id: site.id },
      body: SITES[index],
    });
    const siteShifts = await Promise.all(
      SHIFTS.map(shift =>
        head.api('POST /shifts', { body: { ...shift, siteId: site.id } })
      )
    );
    for (const person of STAFF.filter(each => each.site === index)) {
      const shifts = siteShifts.filter(shift =>
        person.shifts.some(name => name === shift.name)
      );
      people.set(
        person.name,
        await hire(person.name, { ...person, site, shifts })
      );
    }
  }

  await addExpiries(head, sites);
  await playHistory(server, sites, people);
}
