import * as z from 'zod';
import { codeBody, meSchema, profileBody, sessionBody } from '../account';
import type { EndpointTable } from './endpoint';

export const accountsApi = {
  'POST /auth/codes': {
    summary: 'Mail a sign-in code',
    access: 'public',
    body: codeBody,
  },
  'POST /auth/session': {
    summary: 'Trade a sign-in code for a session token',
    access: 'public',
    body: sessionBody,
    reply: z.object({ token: z.string() }),
  },
  'DELETE /auth/session': {
    summary: 'Sign out, ending the session, its sockets and its device',
    access: 'user',
  },
  'GET /me': {
    summary: 'The signed-in person, their school and their duty',
    access: 'user',
    reply: meSchema,
  },
  'PATCH /me': {
    summary: 'Change display name or do-not-disturb',
    access: 'member',
    body: profileBody,
    reply: meSchema,
  },
} as const satisfies EndpointTable;
