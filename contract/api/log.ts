import { exportQuery, logPageSchema, logQuery } from '../log';
import type { EndpointTable } from './endpoint';

export const logApi = {
  'GET /log': {
    summary:
      'List emergencies, newest first: all of them for an administrator, otherwise those the caller raised or handled',
    access: 'member',
    query: logQuery,
    reply: logPageSchema,
  },
  'GET /log.csv': {
    summary: 'Export the filtered Log, without free text or initials',
    access: 'admin',
    query: exportQuery,
    reply: 'text/csv',
  },
} as const satisfies EndpointTable;
