import { emergencySchema } from '../emergency';
import {
  changesPageSchema,
  changesQuery,
  redactionBody,
  retentionBody,
  retentionImpactSchema,
  retentionQuery,
} from '../privacy';
import type { EndpointTable } from './endpoint';

export const privacyApi = {
  'GET /retention/impact': {
    summary: 'Count the emergencies whose text a retention period would erase',
    access: 'admin',
    query: retentionQuery,
    reply: retentionImpactSchema,
  },
  'PUT /retention': {
    summary: 'Set how many months free text and initials are kept',
    access: 'admin',
    body: retentionBody,
  },
  'POST /emergencies/:id/redactions': {
    summary: 'Black out words in all the free text of an emergency, for good',
    access: 'admin',
    body: redactionBody,
    reply: emergencySchema,
  },
  'GET /changes': {
    summary:
      'List administrative changes, exports and redactions, newest first',
    access: 'admin',
    query: changesQuery,
    reply: changesPageSchema,
  },
} as const satisfies EndpointTable;
