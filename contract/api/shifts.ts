import type { EndpointTable } from './endpoint';

export const shiftsApi = {} as const satisfies EndpointTable;
