import * as z from 'zod';
import { archiveBody, coordinatorsBody, siteBody, siteSchema } from '../site';
import type { EndpointTable } from './endpoint';

export const sitesApi = {
  'GET /sites': {
    summary: 'The sites, archived ones included',
    access: 'member',
    reply: z.object({ rows: z.array(siteSchema) }),
  },
  'POST /sites': {
    summary: 'Add a site',
    access: 'admin',
    body: siteBody,
    reply: siteSchema,
    status: 201,
  },
  'PATCH /sites/:id': {
    summary: 'Rename a site or change its details',
    access: 'admin',
    body: siteBody.partial(),
    reply: siteSchema,
  },
  'POST /sites/:id/archive': {
    summary: 'Archive a site, moving its people and deleting its shifts',
    access: 'admin',
    body: archiveBody,
    reply: siteSchema,
  },
  'POST /sites/:id/restore': {
    summary: 'Put an archived site back in use',
    access: 'admin',
    reply: siteSchema,
  },
  'PUT /sites/:id/coordinators': {
    summary: 'Set the coordinator group of a site',
    access: 'admin',
    body: coordinatorsBody,
    reply: coordinatorsBody,
  },
} as const satisfies EndpointTable;
