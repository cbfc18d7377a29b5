import * as z from 'zod';
import { meSchema } from '../account';
import { joinBody, newSchoolBody, schoolBody, schoolSchema } from '../school';
import type { EndpointTable } from './endpoint';

export const schoolsApi = {
  'POST /schools': {
    summary: 'Create a school and its first site, as its administrator',
    access: 'user',
    body: newSchoolBody,
    reply: meSchema,
    status: 201,
  },
  'POST /schools/join': {
    summary: 'Join a school by its invite code',
    access: 'user',
    body: joinBody,
    reply: meSchema,
  },
  'POST /invitations/:id/accept': {
    summary: 'Join the school that imported your address',
    access: 'user',
    reply: meSchema,
  },
  'PATCH /school': {
    summary: 'Change the name or time zone of the school',
    access: 'admin',
    body: schoolBody.partial(),
    reply: schoolSchema,
  },
  'DELETE /school': {
    summary: 'Close a school whose only member is the caller',
    access: 'admin',
    reply: meSchema,
  },
  'GET /time-zones': {
    summary: 'The time zones that a school can choose from',
    access: 'admin',
    reply: z.object({ rows: z.array(z.string()) }),
  },
  'POST /school/invite-code': {
    summary: 'Replace the invite code',
    access: 'admin',
    reply: schoolSchema,
  },
  'DELETE /me/membership': {
    summary: 'Leave the school and stay signed in',
    access: 'member',
    reply: meSchema,
  },
  'DELETE /me': {
    summary: 'Leave the school and delete the account',
    access: 'user',
  },
} as const satisfies EndpointTable;
