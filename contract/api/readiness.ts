import type { EndpointTable } from './endpoint';

export const readinessApi = {} as const satisfies EndpointTable;
