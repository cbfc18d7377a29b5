/** A valid id for each small number. */
export function uuid(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const NOW = '2027-03-10T09:00:00.000Z';
export const SCHOOL_ID = uuid(1);
export const SITE_ID = uuid(2);
export const MY_ID = uuid(3);
export const COLLEAGUE_ID = uuid(4);

/** Bea, a first aider. The argument changes her member record. */
export function aMe(member = {}) {
  return {
    user: { id: uuid(5), email: 'bea@school.example' },
    member: {
      id: MY_ID,
      schoolId: SCHOOL_ID,
      userId: uuid(5),
      displayName: 'Bea',
      isAdmin: false,
      roles: ['firstAid'],
      mainSiteId: SITE_ID,
      doNotDisturb: false,
      doNotDisturbUntil: null,
      active: true,
      isNew: false,
      ...member,
    },
    school: {
      id: SCHOOL_ID,
      name: 'Istituto Verdi',
      inviteCode: member.isAdmin ? 'ABCD2345' : null,
      timeZone: 'Europe/Rome',
      retentionMonths: 24,
      createdAt: NOW,
    },
    sites: [
      {
        id: SITE_ID,
        schoolId: SCHOOL_ID,
        name: 'Main building',
        archived: false,
        address: 'Via Roma 1',
        ambulanceEntrance: 'North gate',
        aedPlace: 'Front hall',
        medicinePlace: 'Office',
        places: [],
      },
    ],
    shifts: [],
    duty: { shiftIds: [], changesAt: null },
    invitations: [],
    removedFrom: null,
    serverTime: NOW,
  };
}

/** An Open SOS from a colleague, which rings for Bea. */
export function anEmergency(fields = {}, number = 100) {
  const [id, callOutId] = [uuid(number), uuid(number + 1)];
  return {
    id,
    schoolId: SCHOOL_ID,
    version: 1,
    visibility: 'full',
    status: 'open',
    drill: false,
    level: 'conscious',
    siteId: SITE_ID,
    siteName: 'Main building',
    note: 'Gym',
    medicine: false,
    requestId: null,
    requesterId: COLLEAGUE_ID,
    requesterName: 'Anna',
    handlerId: null,
    handlerName: null,
    outcome: null,
    closeNote: '',
    createdAt: NOW,
    acceptedAt: null,
    closedAt: null,
    allClearAt: null,
    arrivalOverdue: false,
    notices: [],
    callOuts: [
      {
        id: callOutId,
        kind: 'sos',
        tier: 'onShift',
        open: (fields.status ?? 'open') === 'open',
        answeredById: null,
        answeredByName: null,
        createdAt: NOW,
      },
    ],
    jobs: [],
    alerts: [
      {
        id: uuid(number + 2),
        emergencyId: id,
        callOutId,
        memberId: MY_ID,
        memberName: 'Bea',
        role: 'firstAid',
        state: fields.handlerId === MY_ID ? 'accepted' : 'notified',
        updatedAt: NOW,
        version: fields.version ?? 1,
      },
    ],
    steps: [],
    milestones: [],
    ...fields,
  };
}
