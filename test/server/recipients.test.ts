import { alerted, startTeam } from '../support/team';
import { startWorld } from '../support/world';

const quiet = person => person.ok('PATCH /me', { doNotDisturb: true });

async function emptySchool(options?) {
  const world = await startWorld(options);
  const school = await world.createSchool();
  return { world, school, teacher: await school.add('Teacher') };
}

test.each([
  ['conscious', ['Bea', 'Ben']],
  ['unconscious', ['Bea', 'Ben', 'Carla']],
  ['medicine', ['Mia']],
  ['coordinator', ['Cora']],
])('%s alerts %j', async (level, names) => {
  const { school, teacher } = await startTeam();
  await school.add('Cora', { roles: ['coordinator'] });
  const sos = await teacher.raise(level);
  expect(alerted(sos)).toEqual(names);
  expect(sos.notices).toEqual([]);
});

test('the alarm goes over the socket and the gateway, to recipients only', async () => {
  const { world, teacher, bea, carla } = await startTeam();
  await Promise.all([bea.connect(), carla.connect()]);
  const sos = await teacher.raise('conscious', { note: 'Gym' });
  await world.settle();

  expect(bea.heard('alert.created')).toMatchObject([
    { emergencyId: sos.id, role: 'firstAid', emergency: { note: 'Gym' } },
  ]);
  expect(bea.pushes()).toMatchObject([
    { level: 'conscious', siteName: 'Main building', note: 'Gym' },
  ]);
  expect(world.push.sends[0].options).toEqual({
    channel: 'alarm',
    sound: 'alarm.wav',
  });
  expect(carla.heard('alert.created')).toEqual([]);
  expect(carla.pushes()).toEqual([]);
});

test('the tiers are on shift, off shift, administrators and nobody', async () => {
  const { school, teacher } = await emptySchool();
  const onShift = await school.add('On', { roles: ['firstAid'] });
  const offShift = await school.add('Off', { roles: ['firstAid'], shifts: [] });
  const outcome = async person => {
    const sos = await person.raise();
    return [alerted(sos), sos.notices];
  };

  expect(await outcome(teacher)).toEqual([['On'], []]);
  expect(await outcome(onShift)).toEqual([['Off'], ['offShiftOnly']]);
  await quiet(onShift);
  expect(await outcome(teacher)).toEqual([['Off'], ['offShiftOnly']]);
  await Promise.all([quiet(offShift), quiet(school.admin)]);
  expect(await outcome(teacher)).toEqual([['Head'], ['noResponderOnDuty']]);
  expect(await outcome(school.admin)).toEqual([[], ['nobodyAlerted']]);
});

test('the fallback takes those whose main site it is, or who have a shift there', async () => {
  const { school, teacher } = await emptySchool();
  const annexe = await school.addSite('Annexe');
  const evening = await school.addShift({ start: '18:00', end: '22:00' });
  await school.add('Visitor', {
    roles: ['firstAid'],
    site: annexe,
    shifts: [evening],
  });
  await school.add('Away', {
    roles: ['firstAid'],
    shifts: [await school.allDay(annexe)],
  });
  await school.add('Elsewhere', { roles: ['firstAid'], site: annexe });
  expect(alerted(await teacher.raise())).toEqual(['Away', 'Visitor']);
});

test('Unconscious does not fall back for one role, but says that it is missing', async () => {
  const { school, teacher } = await emptySchool();
  const bea = await school.add('Bea', { roles: ['firstAid'] });
  await school.add('Carla', { roles: ['aed'], shifts: [] });
  const sos = await teacher.raise('unconscious');
  expect(alerted(sos)).toEqual(['Bea']);
  expect(sos.notices).toEqual(['noAedOfficer']);
  expect((await bea.read(sos)).notices).toEqual(['noAedOfficer']);
});

test("the coordinator group is each site's own, wherever its people work", async () => {
  const { school, teacher } = await emptySchool();
  const annexe = await school.addSite('Annexe');
  await school.add('Here', {
    roles: ['coordinator'],
    shifts: [await school.allDay(annexe)],
  });
  const picked = await school.add('Picked');
  await school.admin.ok(`PUT /sites/${annexe.id}/coordinators`, {
    memberIds: [picked.id],
  });
  expect(
    alerted(await teacher.raise('coordinator', { siteId: annexe.id }))
  ).toEqual(['Picked']);
});

test('several roles, shifts, devices and reconnects still make one alert', async () => {
  const { world, school, teacher } = await emptySchool();
  const both = await school.add('Both', {
    roles: ['firstAid', 'aed'],
    shifts: [await school.addShift(), await school.addShift()],
  });
  await (await world.signIn(both.email)).registerDevice();
  for (let count = 0; count < 5; count++) await both.connect();
  const sos = await teacher.raise('unconscious');
  await world.settle();
  expect(alerted(sos)).toEqual(['Both']);
  expect(sos.notices).toEqual([]);
  expect(both.heard('alert.created')).toHaveLength(1);
  expect(both.pushes()).toHaveLength(2);
});

test('a change of role, shift or membership counts for the very next SOS', async () => {
  const { school, head, teacher, bea, ben, carla } = await startTeam();
  await teacher.raise();
  await head.ok(`DELETE /members/${bea.id}`);
  expect(alerted(await teacher.raise())).toEqual(['Ben']);
  await head.ok(`PATCH /members/${carla.id}`, { roles: ['firstAid'] });
  expect(alerted(await teacher.raise())).toEqual(['Ben', 'Carla']);
  await head.ok(`PUT /members/${ben.id}/assignments`, { shiftIds: [] });
  expect(alerted(await teacher.raise())).toEqual(['Carla']);
  await head.ok(`DELETE /shifts/${(await school.allDay(school.site)).id}`);
  expect((await teacher.raise()).notices).toEqual(['offShiftOnly']);
});

const mornings = { weekdays: [1, 2, 3, 4, 5], start: '08:00', end: '14:00' };
const wednesdayNight = { weekdays: [3], start: '18:00', end: '08:00' };

test.each([
  [mornings, '2027-03-26T06:30:00Z', 'offShift'],
  [mornings, '2027-03-29T06:30:00Z', 'onShift'],
  [mornings, '2027-03-10T08:00:00+01:00', 'onShift'],
  [mornings, '2027-03-10T14:00:00+01:00', 'offShift'],
  [wednesdayNight, '2027-03-10T01:00:00+01:00', 'offShift'],
  [wednesdayNight, '2027-03-11T01:00:00+01:00', 'onShift'],
])('in Rome, %j at %s is %s', async (rule, now, tier) => {
  const { school, teacher } = await emptySchool({ now });
  const bea = await school.add('Bea', {
    roles: ['firstAid'],
    shifts: [await school.addShift(rule)],
  });
  expect((await teacher.raise()).callOuts[0].tier).toBe(tier);
  expect((await bea.ok('GET /me')).duty.shiftIds).toHaveLength(
    tier === 'onShift' ? 1 : 0
  );
});
