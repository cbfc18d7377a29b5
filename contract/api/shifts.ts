import * as z from 'zod';
import { shiftBody, shiftSchema } from '../shift';
import type { EndpointTable } from './endpoint';

export const shiftsApi = {
  'GET /shifts': {
    summary: 'The shifts of every site',
    access: 'admin',
    reply: z.object({ rows: z.array(shiftSchema) }),
  },
  'POST /shifts': {
    summary: 'Add a shift',
    access: 'admin',
    body: shiftBody,
    reply: shiftSchema,
    status: 201,
  },
  'PATCH /shifts/:id': {
    summary: 'Change a shift or who works it',
    access: 'admin',
    body: shiftBody.partial(),
    reply: shiftSchema,
  },
  'DELETE /shifts/:id': { summary: 'Delete a shift', access: 'admin' },
} as const satisfies EndpointTable;
