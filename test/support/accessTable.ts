export const CALLERS = [
  'signedOut',
  'removed',
  'otherSchool',
  'plain',
  'alerted',
  'handler',
  'requester',
  'administrator',
];

// One column for each caller above; `ok` is any 2xx. `otherSchool` is the
// administrator of another school, aiming at this one's records.
const PUBLIC = 'ok ok ok ok ok ok ok ok';
const SIGNED_IN = '401 401 ok ok ok ok ok ok';
const THIS_SCHOOL = '401 401 404 ok ok ok ok ok';
const INVOLVED = '401 401 404 403 ok ok ok ok';
const ADMINISTRATORS = '401 401 ok 403 403 403 403 ok';
const OWN_ADMINISTRATOR = '401 401 404 403 403 403 403 ok';
const OWN_ADMINISTRATOR_BY_BODY = '401 401 400 403 403 403 403 ok';
const ALREADY_IN_A_SCHOOL = '401 401 409 409 409 409 409 409';
const ALL_BUT_LAST_ADMINISTRATORS = '401 401 409 ok ok ok ok 409';

/** Each route: who may call it, the record in its path, its body, its query. */
export function accessTable(ids) {
  const { site, annexe, member, shift, equipment, open, accepted } = ids;
  const sos = { level: 'conscious', siteId: site };
  const hours = {
    name: 'Late',
    siteId: site,
    weekdays: [1],
    start: '14:00',
    end: '18:00',
  };
  const pads = {
    siteId: site,
    kind: 'other',
    label: 'Pads',
    expiresOn: '2028-01-01',
  };

  return {
    'GET /health': [PUBLIC],
    'POST /auth/codes': [PUBLIC, null, { email: 'new@school.example' }],
    'POST /auth/session': [
      PUBLIC,
      null,
      { email: 'new@school.example', code: ids.code },
    ],
    'DELETE /auth/session': [SIGNED_IN],
    'GET /me': [SIGNED_IN],
    'PATCH /me': [SIGNED_IN, null, { doNotDisturb: true }],
    'DELETE /school': ['401 401 ok 403 403 403 403 409'],
    'DELETE /me': [ALL_BUT_LAST_ADMINISTRATORS],
    'DELETE /me/membership': [ALL_BUT_LAST_ADMINISTRATORS],
    'POST /devices': [SIGNED_IN, null, { platform: 'web' }],
    'POST /devices/test': [SIGNED_IN],
    'PUT /devices/test': [SIGNED_IN, null, { heard: true }],

    'POST /emergencies': ['401 401 400 ok ok ok ok ok', null, sos],
    'GET /emergencies': [SIGNED_IN],
    'GET /sos-requests/:requestId': [
      '401 401 404 404 404 404 ok 404',
      'request-1',
    ],
    'GET /emergencies/:id': [THIS_SCHOOL, accepted],
    'PATCH /emergencies/:id': [
      '401 401 404 403 403 403 ok 403',
      accepted,
      { note: 'Lab' },
    ],
    'POST /emergencies/:id/seen': [THIS_SCHOOL, open],
    'POST /emergencies/:id/accept': ['401 401 404 403 ok ok 403 ok', open],
    'POST /emergencies/:id/decline': ['401 401 404 403 ok ok 403 403', open],
    'POST /emergencies/:id/cancel': ['401 401 404 403 403 403 ok 403', open],
    'POST /emergencies/:id/coming': ['401 401 404 403 ok ok 403 403', ids.fire],
    'POST /emergencies/:id/take-over': [
      '401 401 404 403 ok ok 403 ok',
      accepted,
    ],
    'POST /emergencies/:id/no-help-needed': [
      '401 401 404 403 403 ok 403 403',
      ids.handlersOwn,
    ],
    'POST /emergencies/:id/call-outs': [
      '401 401 404 403 403 ok ok 403',
      accepted,
      { kind: 'backup' },
    ],
    'POST /emergencies/:id/jobs': [INVOLVED, accepted, { kind: 'aed' }],
    'POST /emergencies/:id/aed-arrived': [INVOLVED, accepted],
    'POST /emergencies/:id/steps': [
      '401 401 404 403 403 ok 403 403',
      accepted,
      { type: 'arrived' },
    ],
    'POST /emergencies/:id/all-clear': [
      '401 401 404 403 403 ok 403 ok',
      ids.fire,
    ],
    'POST /emergencies/:id/close': [
      '401 401 404 403 403 ok 403 ok',
      accepted,
      { outcome: 'other' },
    ],
    'POST /emergencies/:id/printouts': [INVOLVED, accepted],
    'POST /emergencies/:id/redactions': [
      OWN_ADMINISTRATOR,
      accepted,
      { words: ['Gymnasium'] },
    ],

    'POST /schools': [
      ALREADY_IN_A_SCHOOL,
      null,
      { name: 'A', siteName: 'B', displayName: 'C', timeZone: 'UTC' },
    ],
    'POST /schools/join': [
      ALREADY_IN_A_SCHOOL,
      null,
      { inviteCode: ids.thirdInviteCode, displayName: 'C' },
    ],
    'POST /invitations/:id/accept': [ALREADY_IN_A_SCHOOL, ids.removed],
    'PATCH /school': [
      ADMINISTRATORS,
      null,
      { name: 'Renamed', timeZone: 'UTC' },
    ],
    'POST /school/invite-code': [ADMINISTRATORS],
    'GET /time-zones': [ADMINISTRATORS],

    'GET /members': [ADMINISTRATORS],
    'PATCH /members': [
      OWN_ADMINISTRATOR_BY_BODY,
      null,
      { memberIds: [member], addRoles: ['aed'] },
    ],
    'PATCH /members/:id': [OWN_ADMINISTRATOR, member, { isAdmin: true }],
    'PUT /members/:id/assignments': [
      OWN_ADMINISTRATOR,
      member,
      { shiftIds: [] },
    ],
    'DELETE /members/:id': [OWN_ADMINISTRATOR, member],
    'POST /members/:id/restore': [OWN_ADMINISTRATOR, ids.removed],
    'POST /members/import': [
      ADMINISTRATORS,
      null,
      'name,email\nIda,ida@school.example',
    ],

    'GET /sites': [SIGNED_IN],
    'POST /sites': [ADMINISTRATORS, null, { name: 'Pool' }],
    'PATCH /sites/:id': [OWN_ADMINISTRATOR, annexe, { name: 'Pool' }],
    'POST /sites/:id/archive': [OWN_ADMINISTRATOR, annexe, {}],
    'POST /sites/:id/restore': [OWN_ADMINISTRATOR, annexe],
    'PUT /sites/:id/coordinators': [OWN_ADMINISTRATOR, site, { memberIds: [] }],
    'GET /sites/:id/coverage': [OWN_ADMINISTRATOR, site],
    'GET /shifts': [ADMINISTRATORS],
    'POST /shifts': [OWN_ADMINISTRATOR_BY_BODY, null, hours],
    'PATCH /shifts/:id': [OWN_ADMINISTRATOR, shift, hours],
    'DELETE /shifts/:id': [OWN_ADMINISTRATOR, shift],

    'GET /readiness': [ADMINISTRATORS],
    'GET /readiness/gaps': [ADMINISTRATORS],
    'GET /expiries': [ADMINISTRATORS],
    'PUT /training': [
      OWN_ADMINISTRATOR_BY_BODY,
      null,
      { role: 'firstAid', memberIds: [member], expiresOn: '2028-01-01' },
    ],
    'POST /equipment': [OWN_ADMINISTRATOR_BY_BODY, null, pads],
    'PUT /equipment/:id': [OWN_ADMINISTRATOR, equipment, pads],
    'DELETE /equipment/:id': [OWN_ADMINISTRATOR, equipment],
    // No drill starts during a real emergency.
    'POST /drills': ['401 401 400 403 403 403 403 409', null, sos],
    'GET /drills': [ADMINISTRATORS],
    'GET /drills/:id': [OWN_ADMINISTRATOR, ids.drill],

    'GET /log': [SIGNED_IN],
    'GET /log.csv': [ADMINISTRATORS],
    'GET /reports': [ADMINISTRATORS],
    'GET /changes': [ADMINISTRATORS],
    'GET /retention/impact': [ADMINISTRATORS, null, undefined, '?months=12'],
    'PUT /retention': [ADMINISTRATORS, null, { months: 12 }],
  };
}
