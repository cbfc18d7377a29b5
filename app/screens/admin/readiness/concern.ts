import { REACHES, type Responder } from '@/contract/readiness';

/** Holds a role, but is not alerted for it. */
export function isResting(person: Responder): boolean {
  return person.doNotDisturb && person.roles.length > 0;
}

/** Do-not-disturb that nothing will end, which is easily forgotten. */
export function isQuietForGood(person: Responder): boolean {
  return isResting(person) && !person.doNotDisturbUntil;
}

function concern(person: Responder): number {
  return isQuietForGood(person)
    ? REACHES.length
    : REACHES.indexOf(person.reach);
}

export function mostWorryingFirst(people: Responder[]): Responder[] {
  const { compare } = new Intl.Collator();
  return [...people].sort(
    (a, b) => concern(b) - concern(a) || compare(a.displayName, b.displayName)
  );
}
