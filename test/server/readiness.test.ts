import { alerted, startTeam } from '../support/team';
import { startWorld } from '../support/world';

async function check(head, role = 'firstAid') {
  const { sites, responders } = await head.ok('GET /readiness');
  const named = id => responders.find(person => person.id === id);
  const cover = sites[0].covers.find(each => each.role === role);
  return {
    ...cover,
    named,
    names: cover.memberIds.map(id => named(id).displayName),
  };
}

async function hangUp(world, person) {
  const [socket] = world.server.context.live.socketsOf(person.sessionId);
  const gone = new Promise(resolve => socket.once('disconnect', resolve));
  person.disconnect();
  await gone;
  await world.settle();
}

test('a gap clears when a responder connects, and returns when they go', async () => {
  const { world, school, head, ben } = await startTeam();
  const gaps = async () => (await head.ok('GET /readiness/gaps')).rows;
  const gap = {
    siteId: school.site.id,
    siteName: 'Main building',
    role: 'firstAid',
    state: 'unreachable',
  };
  expect(await gaps()).toContainEqual(gap);

  await ben.connect();
  expect(await check(head)).toMatchObject({
    state: 'ready',
    reachable: 1,
    names: ['Ben', 'Bea'],
  });
  expect((await gaps()).map(({ role }) => role)).toEqual([
    'aed',
    'medicine',
    'coordinator',
  ]);

  await world.advance(300);
  await hangUp(world, ben);
  await world.advance(300);
  expect(await gaps()).toContainEqual(gap);
  expect((await check(head)).named(ben.id)).toMatchObject({
    reach: 'offline',
    devices: [{ lastContactAt: '2027-03-10T09:05:00.000Z' }],
  });
});

test('at every tier it names the people whom an SOS then alerts', async () => {
  const world = await startWorld();
  const school = await world.createSchool();
  const teacher = await school.add('Teacher');
  const morning = await school.addShift({ start: '08:00', end: '14:00' });
  const bea = await school.add('Bea', {
    roles: ['firstAid'],
    shifts: [morning],
  });
  const ben = await school.add('Ben', { roles: ['firstAid'], shifts: [] });
  await Promise.all([bea.connect(), school.admin.connect()]);

  async function expectCover(state, names) {
    const cover = await check(school.admin);
    expect([cover.state, cover.names.sort()]).toEqual([state, names]);
    expect(alerted(await teacher.raise())).toEqual(names);
  }

  await expectCover('ready', ['Bea']);
  await world.setTime('2027-03-10T13:00:00Z');
  await expectCover('offShift', ['Bea', 'Ben']);
  await bea.ok('PATCH /me', { doNotDisturb: true });
  await expectCover('unreachable', ['Ben']);
  await ben.ok('PATCH /me', { doNotDisturb: true });
  await expectCover('uncovered', ['Head']);
});

test.each([
  ['android', ['batteryOptimised'], 'reachable'],
  ['android', ['permission'], 'silent'],
  ['android', ['channelMuted'], 'silent'],
  ['web', ['soundBlocked'], 'silent'],
])('a connected %s device with %j is %s', async (platform, problems, reach) => {
  const { head, carla } = await startTeam();
  await carla.registerDevice({ platform, problems });
  await carla.connect();
  const cover = await check(head, 'aed');
  expect(cover.named(carla.id)).toMatchObject({
    reach,
    devices: [{ problems }],
  });
  expect(cover.state).toBe(reach === 'reachable' ? 'ready' : 'unreachable');
});

test('a device whose test was not heard is no cover until one is', async () => {
  const { head, carla } = await startTeam();
  await carla.connect();
  await carla.ok('PUT /devices/test', { heard: false });
  const cover = await check(head, 'aed');
  expect(cover.state).toBe('unreachable');
  expect(cover.named(carla.id).devices).toMatchObject([
    {
      reach: 'unheard',
      testHeard: false,
      testedAt: '2027-03-10T09:00:00.000Z',
    },
  ]);

  await carla.ok('PUT /devices/test', { heard: true });
  expect((await check(head, 'aed')).state).toBe('ready');
});

test('one device must be both connected and able to sound', async () => {
  const { world, head, carla } = await startTeam();
  const browser = await world.signIn(carla.email);
  await browser.registerDevice({ platform: 'web', problems: ['soundBlocked'] });
  await browser.connect();
  const reach = async () => (await check(head)).named(carla.id).reach;
  expect(await reach()).toBe('silent');
  await carla.connect();
  expect(await reach()).toBe('reachable');
});

test('plain, imported and removed staff and archived sites are left out', async () => {
  const world = await startWorld();
  const school = await world.createSchool();
  const head = school.admin;
  await school.add('Teacher');
  await school.add('Nora', { roles: ['aed'], device: false });
  const gone = await school.add('Gone', { roles: ['firstAid'] });
  await head.ok(`DELETE /members/${gone.id}`);
  await head.ok(
    'POST /members/import',
    'name,email,roles\nIda,ida@school.example,first aid'
  );
  await head.ok(
    `POST /sites/${(await school.addSite('Annex')).id}/archive`,
    {}
  );

  const { sites, responders } = await head.ok('GET /readiness');
  expect(sites.map(site => site.name)).toEqual(['Main building']);
  expect(
    responders.map(person => `${person.displayName} ${person.reach}`).sort()
  ).toEqual(['Head offline', 'Nora noDevice']);
  expect((await check(head)).state).toBe('uncovered');
});

test('it shows no push handle or session', async () => {
  const { head, bea } = await startTeam();
  const reply = JSON.stringify(await head.ok('GET /readiness'));
  expect(reply).toContain(bea.device.id);
  expect(reply).not.toContain(bea.device.pushHandle);
  expect(reply).not.toContain(bea.sessionId);
});
