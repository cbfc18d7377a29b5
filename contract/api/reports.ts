import type { EndpointTable } from './endpoint';

export const reportsApi = {} as const satisfies EndpointTable;
