import { emergencySchema } from '../emergency';
import { reportQuery, reportSchema } from '../reports';
import type { EndpointTable } from './endpoint';

export const reportsApi = {
  'GET /reports': {
    summary: 'Count real emergencies and their response times',
    access: 'admin',
    query: reportQuery,
    reply: reportSchema,
  },
  'POST /emergencies/:id/printouts': {
    summary: 'Fetch an emergency for printing, and note that in the change log',
    access: 'member',
    reply: emergencySchema,
  },
} as const satisfies EndpointTable;
