import fc from 'fast-check';
import { LEVELS, ROLES } from '@/contract/vocabulary';
import { ROLES_BY_LEVEL, chooseRecipients } from '@/server/recipients/choose';
import { covers, nextDutyChange, wallTime } from '@/server/shifts/duty';

fc.configureGlobal({ seed: 112, numRuns: 1000 });

const DAY = 24 * 60;
const WEEK = 7 * DAY;
const SITES = ['north', 'south'];

const asText = minute => new Date(minute * 60_000).toISOString().slice(11, 16);
const asMinute = text => Date.parse(`1970-01-01T${text}Z`) / 60_000;

const time = fc.integer({ min: 0, max: 47 }).map(half => asText(half * 30));
const weekday = fc.integer({ min: 1, max: 7 });
const wall = fc.record({ weekday, time });
const shift = fc.record({
  siteId: fc.constantFrom(...SITES),
  weekdays: fc.uniqueArray(weekday, { minLength: 1 }),
  start: time,
  end: time,
});

/** Counts minutes round the week, where the real rule compares clock faces. */
function coversByCounting({ weekdays, start, end }, at) {
  const length = (asMinute(end) - asMinute(start) + DAY) % DAY || DAY;
  const minute = at.weekday * DAY + asMinute(at.time);
  return weekdays.some(
    day => (minute - day * DAY - asMinute(start) + WEEK) % WEEK < length
  );
}

test('a shift covers its length from each of its starts', () => {
  fc.assert(
    fc.property(shift, wall, (rule, at) => {
      expect(covers(rule, at)).toBe(coversByCounting(rule, at));
    })
  );
});

test('duty stays the same until its next change, on the nights the clocks change too', () => {
  const instant = fc
    .tuple(
      fc.constantFrom('2027-03-27T12:00Z', '2027-10-30T12:00Z'),
      fc.integer({ min: 0, max: 48 })
    )
    .map(([from, halves]) => Date.parse(from) + halves * 1_800_000);
  fc.assert(
    fc.property(shift, instant, (rule, now) => {
      const onDuty = at => covers(rule, wallTime(at, 'Europe/Rome'));
      let expected = now;
      const horizon = now + 8 * 86_400_000;
      while (expected < horizon && onDuty(expected) === onDuty(now))
        expected += 1_800_000;
      const answer = nextDutyChange([rule], now, 'Europe/Rome') ?? horizon;
      expect(Math.min(answer, horizon)).toBe(expected);
    }),
    { numRuns: 400 }
  );
});

const staff = fc
  .array(
    fc.record({
      isAdmin: fc.boolean(),
      doNotDisturb: fc.boolean(),
      roles: fc.subarray(ROLES.slice(0, 3)),
      coordinatorAt: fc.subarray(SITES),
      mainSiteId: fc.constantFrom(...SITES),
      shifts: fc.array(shift, { maxLength: 2 }),
    }),
    { minLength: 1, maxLength: 8 }
  )
  .map(people =>
    people.map((person, index) => ({ ...person, id: `p${index}` }))
  );

test('the recipients are the first tier that has anyone but the requester', () => {
  fc.assert(
    fc.property(
      staff,
      fc.constantFrom(...LEVELS),
      wall,
      (people, level, at) => {
        const roles = ROLES_BY_LEVEL[level];
        const others = people.slice(1);
        const here = person =>
          person.shifts.filter(rule => rule.siteId === 'north');
        const holders = others.filter(
          person =>
            !person.doNotDisturb &&
            (level === 'coordinator'
              ? person.coordinatorAt.includes('north')
              : roles.some(role => person.roles.includes(role)))
        );
        const tiers = [
          holders.filter(person =>
            here(person).some(rule => coversByCounting(rule, at))
          ),
          holders.filter(
            person =>
              level === 'coordinator' ||
              person.mainSiteId === 'north' ||
              here(person).length
          ),
          others.filter(person => person.isAdmin),
        ];
        const { recipients } = chooseRecipients(people, {
          roles,
          siteId: 'north',
          at,
          except: ['p0'],
        });
        expect(recipients.map(({ memberId }) => memberId)).toEqual(
          (tiers.find(tier => tier.length) ?? []).map(({ id }) => id)
        );
      }
    )
  );
});
