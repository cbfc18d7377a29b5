import type { AlertRole, Level, Role, Tier } from '@/contract/vocabulary';
import { covers, type WallTime } from '../shifts/duty';
import type { Staffer } from './roster';

/** Whoever holds several of a level's roles is alerted for the first. */
export const ROLES_BY_LEVEL: Record<Level, Role[]> = {
  conscious: ['firstAid'],
  unconscious: ['firstAid', 'aed'],
  medicine: ['medicine'],
  coordinator: ['coordinator'],
};

interface Need {
  roles: Role[];
  siteId: string;
  at: WallTime;
  /** Who asks, and anyone already at the scene. */
  except: string[];
}

export interface Recipient {
  memberId: string;
  role: AlertRole;
}

/** The coordinator role counts only at the sites whose group one is in. */
function holdsRole(person: Staffer, role: Role, siteId: string): boolean {
  return role === 'coordinator'
    ? person.coordinatorAt.includes(siteId)
    : person.roles.includes(role);
}

function isOnShift(person: Staffer, siteId: string, at: WallTime): boolean {
  return person.shifts.some(
    shift => shift.siteId === siteId && covers(shift, at)
  );
}

function worksAt(person: Staffer, siteId: string): boolean {
  return (
    person.mainSiteId === siteId ||
    person.shifts.some(shift => shift.siteId === siteId)
  );
}

/** The last resort, which do-not-disturb does not hold back. */
export function administrators(
  staff: Staffer[],
  except: string[]
): Recipient[] {
  return staff
    .filter(person => person.isAdmin && !except.includes(person.id))
    .map(person => ({ memberId: person.id, role: 'administrator' }));
}

/** `staff` are the school's active members. */
export function chooseRecipients(
  staff: Staffer[],
  { roles, siteId, at, except }: Need
): { tier: Tier; recipients: Recipient[] } {
  const onShift: Recipient[] = [];
  const offShift: Recipient[] = [];
  for (const person of staff) {
    if (person.doNotDisturb || except.includes(person.id)) continue;
    const role = roles.find(needed => holdsRole(person, needed, siteId));
    if (!role) continue;
    const recipient = { memberId: person.id, role };
    if (isOnShift(person, siteId, at)) onShift.push(recipient);
    else if (role === 'coordinator' || worksAt(person, siteId))
      offShift.push(recipient);
  }

  if (onShift.length) return { tier: 'onShift', recipients: onShift };
  if (offShift.length) return { tier: 'offShift', recipients: offShift };
  const recipients = administrators(staff, except);
  return { tier: recipients.length ? 'administrators' : 'nobody', recipients };
}
