import { drillPageSchema, drillsQuery, scorecardSchema } from '../drill';
import { emergencySchema, sosBody } from '../emergency';
import type { EndpointTable } from './endpoint';

export const drillsApi = {
  'POST /drills': {
    summary: 'Start a drill, unless a real emergency is active',
    access: 'admin',
    body: sosBody,
    reply: emergencySchema,
    status: 201,
  },
  'GET /drills': {
    summary: "The school's drills, newest first",
    access: 'admin',
    query: drillsQuery,
    reply: drillPageSchema,
  },
  'GET /drills/:id': {
    summary: "A drill's scorecard",
    access: 'admin',
    reply: scorecardSchema,
  },
} as const satisfies EndpointTable;
