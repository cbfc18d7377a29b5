import type { EndpointTable } from './endpoint';

export const logApi = {} as const satisfies EndpointTable;
