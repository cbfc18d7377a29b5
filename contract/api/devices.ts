import { deviceBody, deviceSchema, testResultBody } from '../device';
import type { EndpointTable } from './endpoint';

export const devicesApi = {
  'POST /devices': {
    summary: "Register this session's device, or report its problems anew",
    access: 'member',
    body: deviceBody,
    reply: deviceSchema,
    status: 201,
  },
  'POST /devices/test': {
    summary: "Ring this session's device in 10 seconds",
    access: 'member',
  },
  'PUT /devices/test': {
    summary: 'Say whether the test alarm was heard',
    access: 'member',
    body: testResultBody,
    reply: deviceSchema,
  },
} as const satisfies EndpointTable;
