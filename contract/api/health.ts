import * as z from 'zod';
import type { EndpointTable } from './endpoint';

const part = z.enum(['ok', 'failing']);

export const healthApi = {
  'GET /health': {
    summary: '200 while database and escalation loop work, otherwise 503',
    access: 'public',
    reply: z.object({
      database: part,
      escalation: part,
      mail: part,
      push: part,
    }),
  },
} as const satisfies EndpointTable;
