import * as z from 'zod';
import { weekSchema } from '../coverage';
import {
  equipmentBody,
  equipmentSchema,
  expiriesSchema,
  trainingBody,
} from '../expiry';
import { gapSchema, readinessSchema } from '../readiness';
import type { EndpointTable } from './endpoint';

export const readinessApi = {
  'GET /readiness': {
    summary: 'Who would ring now at each site, and whether they are reachable',
    access: 'admin',
    reply: readinessSchema,
  },
  'GET /readiness/gaps': {
    summary: 'The sites and roles where no role holder would hear an alarm now',
    access: 'admin',
    reply: z.object({ rows: z.array(gapSchema) }),
  },
  'GET /sites/:id/coverage': {
    summary: "Who is on shift for each role over a site's next seven days",
    access: 'admin',
    reply: z.object({ rows: z.array(weekSchema) }),
  },
  'GET /expiries': {
    summary: 'The expiry dates of training and equipment',
    access: 'admin',
    reply: expiriesSchema,
  },
  'PUT /training': {
    summary:
      "Set or remove the date on which people's training for a role expires",
    access: 'admin',
    body: trainingBody,
  },
  'POST /equipment': {
    summary: 'Add dated equipment to a site',
    access: 'admin',
    body: equipmentBody,
    reply: equipmentSchema,
    status: 201,
  },
  'PUT /equipment/:id': {
    summary: 'Change a piece of equipment',
    access: 'admin',
    body: equipmentBody,
    reply: equipmentSchema,
  },
  'DELETE /equipment/:id': {
    summary: 'Remove a piece of equipment',
    access: 'admin',
  },
} as const satisfies EndpointTable;
