import * as z from 'zod';
import {
  closeBody,
  emergencySchema,
  helpBody,
  jobBody,
  noteBody,
  sosBody,
  stepBody,
} from '../emergency';
import { instant } from '../fields';
import type { EndpointTable } from './endpoint';

const rescue = { access: 'member', reply: emergencySchema } as const;

export const emergenciesApi = {
  'POST /emergencies': {
    ...rescue,
    summary: 'Raise an SOS',
    body: sosBody,
    status: 201,
  },
  'GET /emergencies': {
    summary: "The school's active emergencies",
    access: 'member',
    reply: z.object({ rows: z.array(emergencySchema), serverTime: instant }),
  },
  'GET /sos-requests/:requestId': {
    ...rescue,
    summary: "Learn whether one's own SOS went out, after a lost reply",
  },
  'GET /emergencies/:id': { ...rescue, summary: 'One emergency' },
  'PATCH /emergencies/:id': {
    ...rescue,
    summary: 'Correct the place note',
    body: noteBody,
  },
  'POST /emergencies/:id/seen': {
    summary: 'Record that a person opened or touched the alarm',
    access: 'member',
  },
  'POST /emergencies/:id/accept': {
    ...rescue,
    summary: 'Take charge of an Open emergency, or answer a later call-out',
  },
  'POST /emergencies/:id/decline': {
    ...rescue,
    summary: 'Decline, or withdraw after saying that one is coming',
  },
  'POST /emergencies/:id/coming': {
    ...rescue,
    summary: 'Come too, without becoming the handler',
  },
  'POST /emergencies/:id/take-over': {
    ...rescue,
    summary: 'Replace the handler',
  },
  'POST /emergencies/:id/no-help-needed': {
    ...rescue,
    summary: "Stop the ringing after taking one's own emergency",
  },
  'POST /emergencies/:id/call-outs': {
    ...rescue,
    summary: 'Call for more help',
    body: helpBody,
  },
  'POST /emergencies/:id/jobs': {
    ...rescue,
    summary: 'Take the job of bringing the AED or giving first aid',
    body: jobBody,
  },
  'POST /emergencies/:id/aed-arrived': {
    ...rescue,
    summary: 'Record that the AED is at the pupil',
  },
  'POST /emergencies/:id/steps': {
    ...rescue,
    summary: 'Add a report step',
    body: stepBody,
    status: 201,
  },
  'POST /emergencies/:id/all-clear': {
    ...rescue,
    summary: "Give the all-clear for a coordinator's emergency",
  },
  'POST /emergencies/:id/cancel': {
    ...rescue,
    summary: "Cancel one's own Open emergency",
  },
  'POST /emergencies/:id/close': {
    ...rescue,
    summary: 'Close the report with its outcome',
    body: closeBody,
  },
} as const satisfies EndpointTable;
