import { alerted, ringing, startTeam, states, timeline } from '../support/team';

test('the alarm is sent again at 60 s, and to administrators at 120 s, once each', async () => {
  const { world, head, teacher, bea } = await startTeam();
  const sos = await teacher.raise();
  const pushes = () => [bea.pushes().length, head.pushes().length];

  await world.advance(59);
  expect(pushes()).toEqual([1, 0]);
  expect((await teacher.read(sos)).notices).toEqual([]);
  await world.advance(1);
  expect(pushes()).toEqual([2, 0]);
  expect((await teacher.read(sos)).notices).toEqual(['nobodyAnswered']);
  await world.advance(59);
  expect(pushes()).toEqual([2, 0]);
  await world.advance(1);
  expect(pushes()).toEqual([2, 1]);

  await world.advance(86_400);
  expect(pushes()).toEqual([2, 1]);
  expect(timeline(await head.act(sos, 'accept'))).toEqual([
    'resent',
    'escalated',
    'accepted Head',
  ]);
});

test('both survive a restart after 30 s', async () => {
  const { world, head, teacher, bea } = await startTeam();
  await teacher.raise();
  await world.advance(30);
  await world.restart();
  expect(bea.pushes()).toHaveLength(0);
  await world.advance(30);
  expect(bea.pushes()).toHaveLength(1);
  await world.restart();
  await world.advance(60);
  expect([bea.pushes().length, head.pushes().length]).toEqual([0, 1]);
});

test('an accept at 59 s stops every alarm, and nothing is resent', async () => {
  const { world, teacher, bea } = await startTeam();
  const sos = await teacher.raise();
  await world.advance(59);
  expect(ringing(await bea.act(sos, 'accept'))).toEqual([]);
  await world.advance(100);
  expect(world.push.sends).toHaveLength(2);
});

test('a resend passes over do-not-disturb, and the last resort does not', async () => {
  const { world, head, teacher, bea, ben } = await startTeam();
  await teacher.raise();
  for (const person of [bea, head])
    await person.ok('PATCH /me', { doNotDisturb: true });
  await world.advance(120);
  expect([bea, ben, head].map(person => person.pushes().length)).toEqual([
    1, 2, 1,
  ]);
});

test('when all have declined or failed, administrators are alerted at once', async () => {
  const { world, teacher, bea, ben } = await startTeam();
  world.push.failHandle(ben.device.pushHandle);
  await teacher.connect();
  const sos = await teacher.raise();
  await bea.act(sos, 'decline');
  await world.settle();

  expect(states(await teacher.read(sos))).toEqual({
    Bea: 'declined',
    Ben: 'failed',
    Head: 'notified',
  });
  expect(teacher.heard('emergency.updated').at(-1).emergency.notices).toEqual([
    'nobodyAnswered',
  ]);
});

test('a crash between saving and sending still sends', async () => {
  const { world, teacher, bea } = await startTeam();
  world.server.context.rescues.stopPushing();
  const sos = await teacher.raise();
  await world.settle();
  expect(bea.pushes()).toEqual([]);
  await world.restart();
  expect(bea.pushes()).toMatchObject([{ emergencyId: sos.id }]);
});

test.each(['throw', 'hang'])(
  'a gateway that would %s holds up no SOS, and its alerts fail',
  async fault => {
    const { world, teacher } = await startTeam();
    world.push.setFault(fault);
    const sos = await teacher.raise();
    expect(alerted(sos)).toEqual(['Bea', 'Ben']);
    await world.advance(10);
    expect(states(await teacher.read(sos))).toMatchObject({
      Bea: 'failed',
      Ben: 'failed',
    });
  }
);

test('an alert fails unless a device that can sound is reached, and contact lifts that', async () => {
  const { world, school, teacher, bea, ben } = await startTeam();
  await school.add('Deviceless', { roles: ['firstAid'], device: false });
  await bea.registerDevice({ problems: ['channelMuted'] });
  await (await world.signIn(ben.email)).registerDevice({ platform: 'web' });
  world.push.failHandle(ben.device.pushHandle);

  const sos = await teacher.raise();
  await world.advance(1);
  await bea.connect();
  await world.settle();
  expect(states(await teacher.read(sos))).toEqual({
    Bea: 'failed',
    Ben: 'notified',
    Deviceless: 'failed',
  });

  await bea.registerDevice();
  await world.settle();
  expect(states(await teacher.read(sos)).Bea).toBe('notified');
});
