import type { EndpointTable } from './endpoint';

export const sitesApi = {} as const satisfies EndpointTable;
