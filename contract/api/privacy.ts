import type { EndpointTable } from './endpoint';

export const privacyApi = {} as const satisfies EndpointTable;
