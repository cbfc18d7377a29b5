import * as z from 'zod';
import {
  assignmentsBody,
  bulkEditBody,
  memberBody,
  staffMemberSchema,
} from '../member';
import type { EndpointTable } from './endpoint';

export const membersApi = {
  'GET /members': {
    summary: 'The staff, imported and removed people included',
    access: 'admin',
    reply: z.object({ rows: z.array(staffMemberSchema) }),
  },
  'PATCH /members': {
    summary: 'Edit and confirm many members, all or none',
    access: 'admin',
    body: bulkEditBody,
  },
  'PATCH /members/:id': {
    summary: 'Edit a member. Any edit, even an empty one, confirms a new one',
    access: 'admin',
    body: memberBody,
    reply: staffMemberSchema,
  },
  'PUT /members/:id/assignments': {
    summary: 'Set the shifts of a member',
    access: 'admin',
    body: assignmentsBody,
    reply: staffMemberSchema,
  },
  'DELETE /members/:id': {
    summary: 'Remove a member and sign them out everywhere',
    access: 'admin',
  },
  'POST /members/:id/restore': {
    summary: 'Let a removed member back in',
    access: 'admin',
    reply: staffMemberSchema,
  },
} as const satisfies EndpointTable;
