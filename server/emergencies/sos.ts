import type { SosRequest } from '@/contract/emergency';
import type { Member } from '@/contract/member';
import { iso } from '../database/instants';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { getOpenSiteName } from '../sites/find';
import type { Draft } from './draft';
import { openDraft } from './openDraft';
import { raiseSos } from './rules/calls';
import { idOfRequest } from './sql';

/**
 * Validates an SOS and returns its unsaved emergency. A repeated `requestId`
 * returns the stored one instead, even after `expiresAt`.
 */
export function createSosDraft(
  parts: ServerParts,
  requester: Member,
  sos: SosRequest,
  drill: boolean
): Draft {
  const { db, clock, rosters } = parts;
  const existingId =
    sos.requestId && idOfRequest(db, requester.id, sos.requestId);
  if (existingId) return openDraft(parts, existingId);

  const now = clock.now();
  if (sos.expiresAt && Date.parse(sos.expiresAt) < now) {
    throw new Refusal(
      'expired',
      'The SOS arrived too late, and nobody was alerted.',
      { serverTime: iso(now) }
    );
  }
  const { schoolId } = requester;
  const siteName = getOpenSiteName(db, schoolId, 'siteId', sos.siteId);
  return raiseSos(
    { ...sos, requester, siteName, drill },
    rosters.of(schoolId),
    now
  );
}
