import fc from 'fast-check';
import { DateTime } from 'luxon';
import { ROLES } from '@/contract/vocabulary';
import { coverageOf } from '@/server/readiness/coverage';
import { chooseRecipients } from '@/server/recipients/choose';
import { wallTime } from '@/server/shifts/duty';
import { SEED } from '../support/scale';
import { startWorld } from '../support/world';

async function week(school, role = 'firstAid') {
  const { rows } = await school.admin.ok(
    `GET /sites/${school.site.id}/coverage`
  );
  const { days } = rows.find(row => row.role === role);
  return Object.fromEntries(
    days.map(({ date, spans }) => [
      date,
      spans.map(({ start, end, state, names }) =>
        [`${start}-${end}`, state, ...names].join(' ')
      ),
    ])
  );
}

test('a day shows who covers it, and the shift hours that nobody does', async () => {
  const school = await (await startWorld()).createSchool();
  const [morning, lunch] = await Promise.all(
    [
      ['08:00', '14:00'],
      ['12:00', '14:00'],
      ['14:00', '18:30'],
    ].map(([start, end]) => school.addShift({ weekdays: [3], start, end }))
  );
  await school.add('Bea', { roles: ['firstAid'], shifts: [morning] });
  await school.add('Ben', { roles: ['firstAid'], shifts: [lunch] });

  expect(await week(school)).toMatchObject({
    '2027-03-10': [
      '00:00-08:00 noShift',
      '08:00-12:00 one Bea',
      '12:00-14:00 several Bea Ben',
      '14:00-18:30 gap',
      '18:30-24:00 noShift',
    ],
    '2027-03-11': ['00:00-24:00 noShift'],
  });
  expect((await week(school, 'aed'))['2027-03-10']).toContain(
    '08:00-18:30 gap'
  );
});

test("the week starts on the school's date, and a night shift runs into it", async () => {
  const world = await startWorld({ now: '2027-03-10T23:30:00Z' });
  const school = await world.createSchool();
  const night = await school.addShift({
    weekdays: [3],
    start: '18:00',
    end: '08:00',
  });
  await school.add('Bea', { roles: ['firstAid'], shifts: [night] });

  const days = Object.entries(await week(school));
  expect(days).toHaveLength(7);
  expect(days[0]).toEqual([
    '2027-03-11',
    ['00:00-08:00 one Bea', '08:00-24:00 noShift'],
  ]);
  expect(days[6]).toEqual([
    '2027-03-17',
    ['00:00-18:00 noShift', '18:00-24:00 one Bea'],
  ]);
});

test('do-not-disturb is no cover until the day on which it ends', async () => {
  const school = await (await startWorld()).createSchool();
  const bea = await school.add('Bea', { roles: ['firstAid'] });
  const ben = await school.add('Ben', { roles: ['firstAid'] });
  await bea.ok('PATCH /me', {
    doNotDisturb: true,
    doNotDisturbUntil: '2027-03-12',
  });
  await ben.ok('PATCH /me', { doNotDisturb: true });
  expect(await week(school)).toMatchObject({
    '2027-03-11': ['00:00-24:00 gap'],
    '2027-03-12': ['00:00-24:00 one Bea'],
    '2027-03-16': ['00:00-24:00 one Bea'],
  });
});

test('do-not-disturb that denied notifications keep on past its date is no cover', async () => {
  const world = await startWorld();
  const school = await world.createSchool();
  const bea = await school.add('Bea', { roles: ['firstAid'] });
  await bea.ok('PATCH /me', {
    doNotDisturb: true,
    doNotDisturbUntil: '2027-03-11',
  });
  await bea.registerDevice({ problems: ['permission'] });
  await world.setTime('2027-03-11T09:00:00Z');

  expect(new Set(Object.values(await week(school)).flat())).toEqual(
    new Set(['00:00-24:00 gap'])
  );
  const { responders } = await school.admin.ok('GET /readiness');
  expect(responders.find(({ id }) => id === bea.id)).toMatchObject({
    doNotDisturb: true,
    doNotDisturbUntil: null,
  });
});

describe('for any school and any minute of the week', () => {
  const MINUTE = 60_000;
  const minutesAhead = fc.integer({ min: 1, max: 6 * 24 * 60 - 60 });
  const site = fc.constantFrom('here', 'here', 'there');
  const clock = fc.oneof(
    fc.constantFrom('00:00', '02:30', '08:00', '23:59'),
    fc
      .nat(1439)
      .map(minutes => new Date(minutes * MINUTE).toISOString().slice(11, 16))
  );
  const shift = fc.record({
    siteId: site,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    start: clock,
    end: clock,
  });
  const schools = fc
    .array(shift, { minLength: 1, maxLength: 5 })
    .chain(shifts =>
      fc.record({
        shifts: fc.constant(shifts),
        timeZone: fc.constantFrom(
          'Europe/Rome',
          'Pacific/Auckland',
          'Asia/Kathmandu'
        ),
        // Rome changes its clocks within the first two of these weeks.
        now: fc
          .constantFrom(
            '2027-03-25T23:30Z',
            '2027-10-29T07:00Z',
            '2027-12-29T12:00Z'
          )
          .map(Date.parse),
        people: fc.array(
          fc.record({
            isAdmin: fc.boolean(),
            roles: fc.subarray([...ROLES]),
            mainSiteId: site,
            coordinatorAt: fc.subarray(['here', 'there']),
            shifts: fc.subarray(shifts),
            quietFor: fc.oneof(
              fc.constant(0),
              fc.constantFrom(0, Infinity),
              fc.integer({ min: 1, max: 8 })
            ),
          }),
          { minLength: 2, maxLength: 8 }
        ),
      })
    );

  test('coverage names exactly the people on shift whom an SOS would alert', async () => {
    let covered = 0;
    await fc.assert(
      fc.asyncProperty(
        schools,
        fc.array(minutesAhead, { minLength: 20, maxLength: 20 }),
        async ({ shifts, timeZone, now, people }, probes) => {
          const local = instant =>
            DateTime.fromMillis(instant, { zone: timeZone });
          const staffAt = instant =>
            people.map(({ quietFor, ...person }, index) => {
              const until = now + quietFor * 24 * 60 * MINUTE;
              const dated = quietFor > 0 && quietFor < Infinity;
              return {
                ...person,
                id: `p${index}`,
                displayName: `p${index}`,
                doNotDisturb: instant < until,
                doNotDisturbUntil: dated ? new Date(until).toISOString() : null,
              };
            });
          const staff = staffAt(now);
          const roster = {
            timeZone,
            staff,
            byId: new Map(staff.map(person => [person.id, person])),
          };
          const weeks = await coverageOf(
            {
              siteId: 'here',
              roster,
              shifts: shifts.filter(({ siteId }) => siteId === 'here'),
            },
            now
          );

          const edges = weeks[0].days.slice(1).flatMap(({ date }) =>
            shifts
              .flatMap(({ start, end }) => [start, end])
              .map(time =>
                DateTime.fromISO(`${date}T${time}`, {
                  zone: timeZone,
                }).toMillis()
              )
          );
          for (const instant of [
            ...probes.map(minutes => now + minutes * MINUTE),
            ...edges,
          ]) {
            const at = wallTime(instant, timeZone);
            const date = local(instant).toISODate();
            for (const { role, days } of weeks) {
              const { tier, recipients } = chooseRecipients(staffAt(instant), {
                roles: [role],
                siteId: 'here',
                at,
                except: [],
              });
              const expected =
                tier === 'onShift'
                  ? recipients.map(({ memberId }) => memberId)
                  : [];
              const spans = days
                .find(day => day.date === date)
                .spans.filter(
                  ({ start, end }) => start <= at.time && at.time < end
                );
              expect(spans.map(span => span.names)).toEqual([expected]);
              covered += Math.sign(expected.length);
            }
          }
        }
      ),
      { seed: SEED, numRuns: 100 }
    );
    expect(covered).toBeGreaterThan(1000);
  });
});
