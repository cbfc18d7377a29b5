import type { EndpointTable } from './endpoint';

export const staffImportApi = {} as const satisfies EndpointTable;
