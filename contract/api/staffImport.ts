import { importQuery, importResultSchema } from '../staffImport';
import type { EndpointTable } from './endpoint';

export const staffImportApi = {
  'POST /members/import': {
    summary: 'Preview a staff list, or import all of it or nothing',
    access: 'admin',
    query: importQuery,
    body: 'text/csv',
    reply: importResultSchema,
  },
} as const satisfies EndpointTable;
