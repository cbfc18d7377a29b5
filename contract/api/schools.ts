import type { EndpointTable } from './endpoint';

export const schoolsApi = {} as const satisfies EndpointTable;
