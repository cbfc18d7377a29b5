import type { EndpointTable } from './endpoint';

export const drillsApi = {} as const satisfies EndpointTable;
