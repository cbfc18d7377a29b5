import { createFakeDevice } from '../support/fakeDevice';
import { LINK, phoneOf, switchOn } from '../support/phone';
import { startTeam, states } from '../support/team';
import { waitUntil } from '../support/waitUntil';

const ringsOf = phone =>
  phone.device.ringer.ring.mock.calls.filter(([alarms]) => alarms.length)
    .length;
const nudgesOf = phone =>
  phone.device.ringer.nudge.mock.calls.map(([{ title }]) => title);
const deliver = (person, payload) =>
  person.world.server.deviceLinks.deliver(
    person.device.pushHandle,
    payload,
    20_000
  );

test.each(['android', 'web'])(
  '%s rings for an SOS, and stops when a colleague takes it',
  async platform => {
    const { teacher, bea, ben, carla } = await startTeam();
    const [phone, carlas] = [
      await phoneOf(bea, platform),
      await phoneOf(carla),
    ];

    const sos = await teacher.raise('conscious', { note: 'Gym' });
    await phone.rings(sos);
    expect(phone.device.ringing).toMatchObject([
      { title: 'SOS: Conscious', body: 'Main building · Gym' },
    ]);

    await ben.act(sos, 'accept');
    await phone.rings();
    await waitUntil(() => expect(carlas.knows(sos).handlerName).toBe('Ben'));
    expect(ringsOf(carlas)).toBe(0);
    expect(phone.proxy.requests.join()).not.toContain(bea.token);
  }
);

test('declining on one device silences the person’s other device', async () => {
  const { world, teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  const laptop = await phoneOf(await world.signIn(bea.email), 'web');
  const sos = await teacher.raise();
  await Promise.all([phone.rings(sos), laptop.rings(sos)]);

  await phone.device.respond({ emergencyId: sos.id, action: 'decline' });

  await Promise.all([phone.rings(), laptop.rings()]);
  expect(states(await teacher.read(sos)).Bea).toBe('declined');
});

test('a Medicine alarm shows the site and note alone', async () => {
  const { teacher, mia } = await startTeam();
  const phone = await phoneOf(mia);
  await phone.rings(await teacher.raise('medicine', { note: 'Room 4' }));
  expect(phone.device.ringing).toMatchObject([
    { title: 'SOS', body: 'Main building · Room 4' },
  ]);
});

test('a drill says so, and gives way to a real SOS', async () => {
  const { school, head, teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  const siteId = school.site.id;
  await phone.rings(
    await head.ok('POST /drills', { level: 'conscious', siteId })
  );
  expect(phone.device.ringing[0].title).toMatch(/^DRILL/);

  await phone.rings(await teacher.raise());
});

test('five reconnects, then one SOS that also comes as a push and a resend: one alarm', async () => {
  const { world, teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  for (let round = 0; round < 5; round++) {
    const back = new Promise(resolve =>
      phone.link.events.on('connect', resolve)
    );
    phone.proxy.cut();
    await back;
  }

  const sos = await teacher.raise();
  await world.advance(60);
  expect(bea.pushes()).toHaveLength(2);
  for (const push of bea.pushes()) expect(await deliver(bea, push)).toBe(true);

  await phone.rings(sos);
  expect(ringsOf(phone)).toBe(1);
});

test('a link that drops traffic without closing is noticed, and the missed alarm rings', async () => {
  const { teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  phone.proxy.silence();
  const sos = await teacher.raise();

  await phone.linkIs('reconnecting');
  expect(ringsOf(phone)).toBe(0);
  phone.proxy.mend();

  await phone.rings(sos);
});

test('an alarm cancelled while the server restarts stops on the reconnect', async () => {
  const { world, teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  const sos = await teacher.raise();
  await phone.rings(sos);

  phone.proxy.holdRequests();
  phone.proxy.cut();
  await world.restart();
  await teacher.act(sos, 'cancel');
  phone.proxy.mend();
  phone.device.setNetwork(true);

  await phone.rings();
  expect(phone.knows(sos)).toBeUndefined();
});

test('a late push for a finished emergency is confirmed, but does not ring', async () => {
  const { world, teacher, bea } = await startTeam();
  const sos = await teacher.raise();
  await world.settle();
  await teacher.act(sos, 'cancel');
  const phone = await phoneOf(bea);

  expect(await deliver(bea, bea.pushes()[0])).toBe(true);

  await phone.loader.sync();
  expect(ringsOf(phone)).toBe(0);
});

test('an older reply never overwrites a newer event', async () => {
  const { teacher, bea, ben } = await startTeam();
  const phone = await phoneOf(bea);
  const sos = await teacher.raise();
  await phone.rings(sos);
  phone.proxy.holdReplies(/^GET \/emergencies/);
  const slowSync = phone.loader.sync();
  await waitUntil(() => expect(phone.proxy.holding()).toBeGreaterThan(0));

  await ben.act(sos, 'accept');
  const second = await teacher.raise();
  await phone.rings(second);
  phone.proxy.mend()();
  await slowSync;

  expect(phone.knows(sos).status).toBe('accepted');
  expect(phone.device.ringing).toMatchObject([{ emergencyId: second.id }]);
});

test('an alarm that cannot be answered can be set aside, until the server is back', async () => {
  const { teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  const sos = await teacher.raise();
  await phone.rings(sos);
  phone.proxy.silence();

  phone.ringing.setAside(sos.id);
  expect(phone.device.ringing).toEqual([]);

  phone.proxy.mend()();
  await phone.rings(sos);
});

test('the AED reminder sounds once though it comes twice, and not once the job is taken', async () => {
  const { world, teacher, bea, carla } = await startTeam();
  const phone = await phoneOf(carla);
  const sos = await teacher.raise('unconscious');
  await bea.act(sos, 'accept');
  await world.advance(30);
  const reminders = carla.pushes('nudge');
  await deliver(carla, reminders[0]);

  await carla.act(sos, 'jobs', { kind: 'aed' });
  await world.settle();
  await deliver(carla, { ...reminders[0], id: 'late' });

  expect(nudgesOf(phone)).toEqual(reminders.map(() => 'AED still needed'));
});

test('Accept on a notification works from a cold start, and the loser is told', async () => {
  const { world, teacher, bea, ben } = await startTeam();
  const sos = await teacher.raise();
  const pressAccept = async ({ token }) => {
    const device = createFakeDevice({ token });
    const phone = await switchOn(world, device, proxy => proxy.silence(LINK));
    await device.respond({ emergencyId: sos.id, action: 'accept' });
    return phone;
  };

  const [first, second] = [await pressAccept(bea), await pressAccept(ben)];

  expect((await teacher.read(sos)).handlerName).toBe('Bea');
  expect(first.responses.toOpen.get()).toBe(sos.id);
  expect(nudgesOf(second)).toEqual(['Taken by Bea']);
});

test('an answer from a notification that does not get through says so, and rings on', async () => {
  const { teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  const sos = await teacher.raise();
  await phone.rings(sos);
  phone.proxy.goOffline();

  await phone.device.respond({ emergencyId: sos.id, action: 'accept' });

  expect(nudgesOf(phone)).toEqual(['Your answer was not sent']);
  expect(phone.device.ringing).toHaveLength(1);
});

test('the test alarm comes through the server, yields to an SOS, and stores the answer', async () => {
  const { world, teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  await phone.testAlarm.start();
  expect(phone.testAlarm.phase.get()).toBe('waiting');

  await world.advance(10);
  await waitUntil(() =>
    expect(phone.device.ringing).toMatchObject([{ title: 'Test alarm' }])
  );
  const sos = await teacher.raise();
  await phone.rings(sos);
  await phone.testAlarm.answer(true);

  await phone.rings(sos);
  expect((await bea.registerDevice()).testHeard).toBe(true);
});

test('a late event without its text does not blank a step', async () => {
  const { teacher, bea } = await startTeam();
  const sos = await bea.act(await teacher.raise(), 'accept');
  const { steps } = await bea.act(sos, 'steps', {
    type: 'note',
    text: 'Resting',
  });
  const phone = await phoneOf(teacher);
  await phone.loader.sync();

  phone.board.takeLists(sos.id, { steps: [{ ...steps[0], text: '' }] });
  expect(phone.knows(sos).steps).toEqual(steps);
});
