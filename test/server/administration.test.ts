import { alerted, startTeam } from '../support/team';

const rowOf = async (head, person) =>
  (await head.ok('GET /members')).rows.find(row => row.id === person.id);
const fieldsOf = reply => reply.body.error.fields;

test('an edit reaches the open app of that member and the change log', async () => {
  const { world, school, head, teacher } = await startTeam();
  const annex = await school.addSite('Annex');
  await teacher.connect();
  const edit = { roles: ['aed'], mainSiteId: annex.id };
  await head.ok(`PATCH /members/${teacher.id}`, edit);
  await head.ok(`PATCH /members/${teacher.id}`, edit);
  await world.settle();
  expect(teacher.heard('school.changed')[0].topics).toContain('me');
  expect(
    world.db.all(
      'SELECT action, subject, newValues FROM changes ORDER BY id DESC LIMIT 3'
    )
  ).toEqual([
    { action: 'mainSiteSet', subject: 'Teacher', newValues: '["Annex"]' },
    { action: 'rolesSet', subject: 'Teacher', newValues: '["aed"]' },
    { action: 'siteCreated', subject: 'Annex', newValues: '[]' },
  ]);
});

test('the coordinator role and the groups never disagree', async () => {
  const { school, head, teacher, bea } = await startTeam();
  const annex = await school.addSite('Annex');
  expect(
    (await head.ok(`PATCH /members/${teacher.id}`, { roles: ['coordinator'] }))
      .coordinatorAt
  ).toEqual([school.site.id]);

  await head.ok(`PUT /sites/${annex.id}/coordinators`, {
    memberIds: [bea.id, teacher.id],
  });
  await head.ok(`PATCH /members/${bea.id}`, { roles: ['aed', 'coordinator'] });
  expect(alerted(await head.raise('coordinator'))).toEqual(['Teacher']);
  expect(
    alerted(await head.raise('coordinator', { siteId: annex.id }))
  ).toEqual(['Bea', 'Teacher']);

  expect(
    (await head.ok(`PATCH /members/${teacher.id}`, { roles: [] })).coordinatorAt
  ).toEqual([]);
  await head.ok(`PUT /sites/${annex.id}/coordinators`, { memberIds: [] });
  expect((await rowOf(head, bea)).roles).toEqual(['aed']);
});

test('many people are edited at once, keeping what was not mentioned', async () => {
  const { school, head, bea, carla, ben } = await startTeam();
  const annex = await school.addSite('Annex');
  const [allDay, evening] = [
    await school.allDay(school.site),
    await school.addShift({ siteId: annex.id }),
  ];
  await head.ok('PATCH /members', {
    memberIds: [bea.id, carla.id],
    mainSiteId: annex.id,
    addRoles: ['coordinator'],
    removeRoles: ['aed'],
    addShiftIds: [evening.id],
    removeShiftIds: [allDay.id],
  });
  expect(await rowOf(head, bea)).toMatchObject({
    roles: ['firstAid', 'coordinator'],
    mainSiteId: annex.id,
    shiftIds: [evening.id],
    coordinatorAt: [annex.id],
  });
  expect((await rowOf(head, carla)).roles).toEqual(['coordinator']);
  expect(await rowOf(head, ben)).toMatchObject({
    roles: ['firstAid'],
    shiftIds: [allDay.id],
  });
});

test('people, sites and shifts of another school are refused, and nothing is stored', async () => {
  const { world, school, head, bea } = await startTeam();
  const other = await world.createSchool();
  const theirShift = await other.addShift();
  const state = () =>
    Promise.all([head.ok('GET /members'), head.ok('GET /shifts')]);
  const before = await state();
  const memberIds = [bea.id, other.admin.id];
  for (const [line, body, field] of [
    [
      `PATCH /members/${bea.id}`,
      { roles: [], mainSiteId: other.site.id },
      'mainSiteId',
    ],
    [
      `PUT /members/${bea.id}/assignments`,
      { shiftIds: [theirShift.id] },
      'shiftIds',
    ],
    ['PATCH /members', { memberIds, addRoles: ['aed'] }, 'memberIds'],
    [`PUT /sites/${school.site.id}/coordinators`, { memberIds }, 'memberIds'],
    ['POST /shifts', theirShift, 'siteId'],
    [
      'POST /shifts',
      { ...theirShift, siteId: school.site.id, memberIds },
      'memberIds',
    ],
  ]) {
    expect(fieldsOf(await head.call(line, body))).toEqual({
      [field]: 'unknown',
    });
  }
  expect(await state()).toEqual(before);
});

test('a shift is staffed, moved and deleted, and alarms follow', async () => {
  const { school, head, teacher, bea, ben } = await startTeam();
  const nina = await school.add('Nina', { roles: ['firstAid'], shifts: [] });
  const shift = await school.addShift({
    weekdays: [3, 2, 3],
    start: '10:00',
    end: '14:00',
    memberIds: [nina.id],
  });
  expect(shift.weekdays).toEqual([2, 3]);
  expect(alerted(await teacher.raise())).toEqual(['Bea', 'Ben', 'Nina']);

  await head.ok(`PATCH /shifts/${shift.id}`, { start: '08:00', end: '10:00' });
  expect(alerted(await teacher.raise())).toEqual(['Bea', 'Ben']);

  await head.ok(`PATCH /shifts/${shift.id}`, {
    weekdays: [2],
    start: '11:00',
    end: '11:00',
    memberIds: [nina.id, ben.id],
  });
  await head.ok(`DELETE /shifts/${(await school.allDay(school.site)).id}`);
  expect(alerted(await teacher.raise())).toEqual(['Ben', 'Nina']);
  expect((await rowOf(head, bea)).shiftIds).toEqual([]);
});

test('a bad shift is refused field by field', async () => {
  const { school, head } = await startTeam();
  const reply = await head.call('POST /shifts', {
    name: ' ',
    siteId: school.site.id,
    weekdays: [],
    start: '8',
    end: '24:00',
  });
  expect(fieldsOf(reply)).toEqual({
    name: 'required',
    weekdays: 'required',
    start: 'time',
    end: 'time',
  });
});

test('the time zone of the school decides who is on duty', async () => {
  const { school, head, teacher } = await startTeam();
  const shift = await school.addShift({
    start: '10:00',
    end: '11:00',
    memberIds: [teacher.id],
  });
  expect((await teacher.ok('GET /me')).duty.shiftIds).toEqual([shift.id]);
  expect(
    fieldsOf(await head.call('PATCH /school', { timeZone: 'Rome' }))
  ).toEqual({ timeZone: 'timeZone' });

  await head.ok('PATCH /school', {
    name: 'Green School',
    timeZone: 'Europe/London',
  });
  expect(await teacher.ok('GET /me')).toMatchObject({
    school: { name: 'Green School' },
    duty: { shiftIds: [] },
  });
});

test('staff get the details of a site, and no two sites share a name', async () => {
  const { school, head, teacher } = await startTeam();
  const details = {
    address: 'Via Roma 1',
    ambulanceEntrance: 'North gate',
    aedPlace: 'Hall',
    medicinePlace: 'Office',
    places: ['Gym', 'Lab'],
  };
  await head.ok(`PATCH /sites/${school.site.id}`, details);
  await head.ok(`PATCH /sites/${school.site.id}`, { name: 'Città' });
  expect((await teacher.ok('GET /me')).sites).toMatchObject([
    { name: 'Città', ...details },
  ]);
  expect(fieldsOf(await head.call('POST /sites', { name: 'CITTA' }))).toEqual({
    name: 'duplicate',
  });
});

test('the last site, or one with an active emergency, cannot be archived', async () => {
  const { school, head, teacher } = await startTeam();
  const archive = body =>
    head.call(`POST /sites/${school.site.id}/archive`, body);
  expect((await archive({})).body.error.code).toBe('lastSite');

  const annex = await school.addSite('Annex');
  const emergency = await teacher.raise();
  expect((await archive({ moveToSiteId: annex.id })).body.error.code).toBe(
    'siteInEmergency'
  );
  await teacher.act(emergency, 'cancel');
  expect(fieldsOf(await archive({}))).toEqual({ moveToSiteId: 'required' });
});

test('an archived site hands over its people, takes no SOS and stays in the Log', async () => {
  const { school, head, teacher, bea } = await startTeam();
  const annex = await school.addSite('Annex');
  await head.ok(`PUT /sites/${school.site.id}/coordinators`, {
    memberIds: [bea.id],
  });
  await teacher.act(await teacher.raise(), 'cancel');

  await head.ok(`POST /sites/${school.site.id}/archive`, {
    moveToSiteId: annex.id,
  });
  expect(await rowOf(head, bea)).toMatchObject({
    mainSiteId: annex.id,
    shiftIds: [],
    roles: ['firstAid', 'coordinator'],
    coordinatorAt: [annex.id],
  });
  expect(
    fieldsOf(
      await teacher.call('POST /emergencies', {
        level: 'conscious',
        siteId: school.site.id,
      })
    )
  ).toEqual({ siteId: 'archived' });
  expect(
    (await head.ok(`GET /log?siteId=${school.site.id}`)).rows
  ).toHaveLength(1);
  expect(
    alerted(await teacher.raise('conscious', { siteId: annex.id }))
  ).toEqual(['Bea', 'Ben']);

  await head.ok(`POST /sites/${school.site.id}/restore`);
  expect((await teacher.raise()).siteId).toBe(school.site.id);
});
