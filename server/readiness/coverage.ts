import { setImmediate as nextTurn } from 'node:timers/promises';
import { DateTime } from 'luxon';
import {
  END_OF_DAY,
  NAMES_PER_SPAN,
  type CoverageDay,
  type CoverageWeek,
  type Span,
} from '@/contract/coverage';
import { ROLES, type Role } from '@/contract/vocabulary';
import { chooseRecipients } from '../recipients/choose';
import type { Roster, Staffer } from '../recipients/roster';
import { covers, type ShiftRule } from '../shifts/duty';
import { quietUntil } from './quietUntil';

interface Timetable {
  siteId: string;
  /** The site's shifts, whether or not anyone works them. */
  shifts: ShiftRule[];
  roster: Roster;
}

/** Who is on shift for each role, from `time` until the next sample. */
interface Sample {
  time: string;
  shiftRuns: boolean;
  onShift: Map<Role, Staffer[]>;
}

/** Someone whose do-not-disturb ends by itself, and when by the wall clock. */
interface Comeback {
  person: Staffer;
  date: string;
  time: string;
}

function comebacksOf(staff: Staffer[], now: number, zone: string): Comeback[] {
  return staff.flatMap(person => {
    const until = quietUntil(person, now);
    if (!until) return [];
    const end = DateTime.fromISO(until, { zone });
    return {
      person: { ...person, doNotDisturb: false },
      date: end.toISODate()!,
      time: end.toISOTime()!.slice(0, 5),
    };
  });
}

/** Cover can change only at midnight, at a shift's edge or at a comeback. */
async function sampleDay(
  { siteId, shifts, roster }: Timetable,
  staff: Staffer[],
  comebacks: Comeback[],
  { date, weekday }: Omit<CoverageDay, 'spans'>
): Promise<Sample[]> {
  const times = new Set([
    '00:00',
    ...shifts.flatMap(({ start, end }) => [start, end]),
    ...comebacks.map(({ time }) => time),
  ]);
  const samples: Sample[] = [];
  for (const time of [...times].sort()) {
    const at = { weekday, time };
    const present = staff.concat(
      comebacks
        .filter(back => back.date + back.time <= date + time)
        .map(back => back.person)
    );
    const onShiftFor = (role: Role): Staffer[] => {
      const { tier, recipients } = chooseRecipients(present, {
        roles: [role],
        siteId,
        at,
        except: [],
      });
      return tier === 'onShift'
        ? recipients.map(({ memberId }) => roster.byId.get(memberId)!)
        : [];
    };
    samples.push({
      time,
      shiftRuns: shifts.some(shift => covers(shift, at)),
      onShift: new Map(ROLES.map(role => [role, onShiftFor(role)])),
    });
    await nextTurn();
  }
  return samples;
}

function stateOf(count: number, shiftRuns: boolean): Span['state'] {
  if (count) return count > 1 ? 'several' : 'one';
  return shiftRuns ? 'gap' : 'noShift';
}

function spansOf(samples: Sample[], role: Role): Span[] {
  const spans: Span[] = [];
  let before: Staffer[] = [];
  for (const { time, shiftRuns, onShift } of samples) {
    const people = onShift.get(role)!;
    const state = stateOf(people.length, shiftRuns);
    const last = spans.at(-1);
    const same =
      people.length === before.length &&
      people.every((person, index) => person === before[index]);
    if (same && last?.state === state) continue;
    if (last) last.end = time;
    spans.push({
      start: time,
      end: END_OF_DAY,
      state,
      count: people.length,
      names: people
        .slice(0, NAMES_PER_SPAN)
        .map(person => person.displayName)
        .sort(),
    });
    before = people;
  }
  return spans;
}

/** A site's next seven days, by the rule that picks recipients. */
export async function coverageOf(
  timetable: Timetable,
  now: number
): Promise<CoverageWeek[]> {
  const { siteId, roster } = timetable;
  const staff = roster.staff.filter(person =>
    person.shifts.some(shift => shift.siteId === siteId)
  );
  const comebacks = comebacksOf(staff, now, roster.timeZone);
  const today = DateTime.fromMillis(now, { zone: roster.timeZone });
  const weeks = ROLES.map((role): CoverageWeek => ({ role, days: [] }));

  for (let days = 0; days < 7; days++) {
    const moment = today.plus({ days });
    const day = { date: moment.toISODate()!, weekday: moment.weekday };
    const samples = await sampleDay(timetable, staff, comebacks, day);
    for (const week of weeks)
      week.days.push({ ...day, spans: spansOf(samples, week.role) });
  }
  return weeks;
}
