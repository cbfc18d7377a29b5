import type { Member } from '@/contract/member';

/**
 * When a person's do-not-disturb will end by itself. Denied notifications keep
 * it on past its date, and from then it is as good as open-ended.
 */
export function quietUntil(
  { doNotDisturbUntil: until }: Member,
  now: number
): string | null {
  return until && Date.parse(until) > now ? until : null;
}
