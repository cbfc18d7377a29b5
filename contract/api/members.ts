import type { EndpointTable } from './endpoint';

export const membersApi = {} as const satisfies EndpointTable;
