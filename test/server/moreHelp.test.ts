import { alerted, ringing, startTeam, states, timeline } from '../support/team';

async function beaInCharge(level = 'conscious') {
  const team = await startTeam();
  return {
    ...team,
    sos: await team.bea.act(await team.teacher.raise(level), 'accept'),
  };
}

const nudges = person => person.pushes('nudge').map(nudge => nudge.kind);

test('a pupil gets worse: a new call-out with its own answers and timers', async () => {
  const { world, head, teacher, ben, carla, sos } = await beaInCharge();
  await ben.act(sos, 'decline');
  await world.advance(100);
  const worse = await teacher.act(sos, 'call-outs', { kind: 'worse' });
  expect(worse).toMatchObject({
    id: sos.id,
    level: 'unconscious',
    status: 'accepted',
  });
  expect(ringing(worse)).toEqual(['Ben', 'Carla']);

  await world.advance(59);
  await world.restart();
  await world.advance(1);
  expect([carla.pushes().length, head.pushes().length]).toEqual([1, 0]);
  await world.advance(60);
  expect(head.pushes()).toHaveLength(1);

  const answered = await carla.act(sos, 'accept');
  expect([answered.handlerName, ringing(answered)]).toEqual(['Bea', ['Head']]);
  expect(ringing(await carla.act(sos, 'jobs', { kind: 'aed' }))).toEqual([]);
  expect((await ben.attempt(sos, 'accept')).body.error.code).toBe('taken');
});

test('requester and handler both report it at once: one call-out', async () => {
  const { teacher, bea, sos } = await beaInCharge();
  const replies = await Promise.all(
    [teacher, bea].map(person =>
      person.attempt(sos, 'call-outs', { kind: 'worse' })
    )
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect((await teacher.read(sos)).callOuts).toHaveLength(2);
});

test("a first aider's accept does not silence the call for medicine", async () => {
  const { teacher, bea } = await startTeam();
  const sos = await teacher.act(await teacher.raise(), 'call-outs', {
    kind: 'medicine',
  });
  expect(ringing(await bea.act(sos, 'accept'))).toEqual(['Mia']);
});

test('coming too changes no handler, and backup skips those who are coming', async () => {
  const { school, bea, ben, sos } = await beaInCharge();
  expect((await ben.act(sos, 'coming')).handlerName).toBe('Bea');
  await school.add('Off', { roles: ['firstAid'], shifts: [] });
  const called = await bea.act(sos, 'call-outs', { kind: 'backup' });
  expect([alerted(called), called.notices]).toEqual([
    ['Off'],
    ['offShiftOnly'],
  ]);
  expect(timeline(called)).toEqual([
    'accepted Bea',
    'coming Ben',
    'calledBackup Bea',
  ]);
});

test('a take-over tells the former handler, who keeps sight of the report', async () => {
  const { world, bea, ben, sos } = await beaInCharge();
  const taken = await ben.act(sos, 'take-over');
  expect(taken.milestones.at(-1)).toMatchObject({
    type: 'tookOver',
    actorName: 'Ben',
    subjectName: 'Bea',
  });
  await world.settle();
  expect(nudges(bea)).toEqual(['takenOver']);
  expect((await bea.attempt(sos, 'close', { outcome: 'other' })).status).toBe(
    403
  );
  await ben.act(sos, 'close', { outcome: 'other' });
  expect(await bea.read(sos)).toMatchObject({
    visibility: 'full',
    handlerName: 'Ben',
    acceptedAt: sos.acceptedAt,
  });
});

test('relief rings the team again, and its first answer takes charge', async () => {
  const { teacher, bea, ben, carla, sos } = await beaInCharge('unconscious');
  expect(ringing(await bea.act(sos, 'call-outs', { kind: 'relief' }))).toEqual([
    'Ben',
    'Carla',
  ]);
  const replies = await Promise.all(
    [ben, carla].map(person => person.attempt(sos, 'accept'))
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  const relieved = await teacher.read(sos);
  expect(['Ben', 'Carla']).toContain(relieved.handlerName);
  expect([ringing(relieved), states(relieved).Bea]).toEqual([[], 'declined']);
});

test.each(['coming', 'no-help-needed'])(
  "after taking one's own emergency, the others ring until %s",
  async action => {
    const { world, bea, ben } = await startTeam();
    const sos = await bea.act(await bea.raise(), 'accept');
    expect([sos.handlerName, ringing(sos)]).toEqual(['Bea', ['Ben']]);
    await world.advance(60);
    expect(ben.pushes()).toHaveLength(2);
    const after = await (action === 'coming' ? ben : bea).act(sos, action);
    expect([after.handlerName, ringing(after)]).toEqual(['Bea', []]);
  }
);

test('three minutes with no step remind the handler once, until they report', async () => {
  const { world, teacher, bea, sos } = await beaInCharge();
  await teacher.act(sos, 'steps', { type: 'called112' });
  await world.advance(179);
  await world.restart();
  expect((await teacher.read(sos)).arrivalOverdue).toBe(false);
  await world.advance(1);
  expect((await teacher.read(sos)).arrivalOverdue).toBe(true);
  await world.advance(600);
  expect(nudges(bea)).toEqual(['noArrival']);
  expect(
    (await bea.act(sos, 'steps', { type: 'arrived' })).arrivalOverdue
  ).toBe(false);
});

test('the all-clear is its own action, which closing never sends', async () => {
  const { world, school, teacher } = await startTeam();
  const cora = await school.add('Cora', { roles: ['coordinator'] });
  const colm = await school.add('Colm', { roles: ['coordinator'] });
  const [first, second] = [
    await teacher.raise('coordinator'),
    await teacher.raise('coordinator'),
  ];

  await cora.act(first, 'accept');
  expect(
    (await cora.act(first, 'close', { outcome: 'other' })).allClearAt
  ).toBeNull();
  await cora.act(second, 'accept');
  expect((await colm.attempt(second, 'all-clear')).status).toBe(403);
  await cora.act(second, 'all-clear');
  await world.settle();
  expect([teacher, colm, cora].map(nudges)).toEqual([
    ['allClear'],
    ['allClear'],
    [],
  ]);
});
