import { notFound } from '../http/refusal';
import type { ServerParts } from '../parts';
import { Draft } from './draft';
import { loadRescue } from './sql';

/** Loads a stored emergency with its school's current roster. */
export function openDraft(
  { db, clock, rosters }: ServerParts,
  emergencyId: string
): Draft {
  const rescue = loadRescue(db, emergencyId);
  if (!rescue) throw notFound();
  return new Draft(rescue, rosters.of(rescue.emergency.schoolId), clock.now());
}
