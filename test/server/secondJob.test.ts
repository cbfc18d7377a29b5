import { ringing, startTeam, timeline } from '../support/team';

const takers = ({ jobs }) =>
  Object.fromEntries(jobs.map(job => [job.kind, job.takenByName]));
const nudges = person => person.pushes('nudge').map(nudge => nudge.kind);

async function unconsciousPupil() {
  const team = await startTeam();
  return { ...team, sos: await team.teacher.raise('unconscious') };
}

test('the AED officer is reminded every 30 s until someone brings it', async () => {
  const { world, head, teacher, bea, ben, carla, sos } =
    await unconsciousPupil();
  const accepted = await bea.act(sos, 'accept');
  expect(ringing(accepted)).toEqual([]);
  expect(takers(accepted)).toEqual({ aed: null, firstAid: 'Bea' });

  await world.restart();
  await carla.connect();
  await world.advance(30);
  await world.advance(30);
  expect(nudges(carla)).toEqual(['aedNeeded', 'aedNeeded']);
  expect(carla.heard('signal')).toEqual(carla.pushes('nudge'));
  expect(nudges(ben)).toEqual([]);

  await carla.act(sos, 'jobs', { kind: 'aed' });
  await world.advance(90);
  await carla.act(sos, 'aed-arrived');
  expect(nudges(carla)).toHaveLength(2);
  expect(head.pushes()).toEqual([]);
  expect(timeline(await teacher.read(sos))).toEqual([
    'accepted Bea',
    'bringingAed Carla',
    'aedArrived Carla',
  ]);
});

test('when the AED officer accepts, both jobs stay open', async () => {
  const { world, bea, carla, sos } = await unconsciousPupil();
  expect(takers(await carla.act(sos, 'accept'))).toEqual({
    aed: null,
    firstAid: null,
  });
  await world.advance(30);
  expect([nudges(bea), nudges(carla)]).toEqual([
    ['firstAidNeeded'],
    ['aedNeeded'],
  ]);
  expect(takers(await bea.act(sos, 'coming')).firstAid).toBe('Bea');
});

test.each([
  ['all decline', ({ carla, sos }) => carla.act(sos, 'decline')],
  ['120 s pass', ({ world }) => world.advance(120)],
])(
  'when %s, administrators ring and the requester must send someone',
  async (_case, happen) => {
    const team = await unconsciousPupil();
    const { head, teacher, bea, sos } = team;
    await bea.act(sos, 'accept');
    await happen(team);
    const stalled = await teacher.read(sos);
    expect([ringing(stalled), stalled.notices]).toEqual([
      ['Head'],
      ['sendForAed'],
    ]);

    const answered = await head.act(sos, 'accept');
    expect(answered).toMatchObject({ handlerName: 'Bea', notices: [] });
    expect([ringing(answered), takers(answered).aed]).toEqual([[], 'Head']);
  }
);

test('with no AED officer, administrators ring as soon as someone accepts', async () => {
  const { teacher, bea, carla } = await startTeam();
  await carla.ok('PATCH /me', { doNotDisturb: true });
  const accepted = await bea.act(await teacher.raise('unconscious'), 'accept');
  expect([ringing(accepted), accepted.notices]).toEqual([
    ['Head'],
    ['noAedOfficer'],
  ]);
});

test('of two who offer the AED at once, one brings it', async () => {
  const { bea, ben, carla, sos } = await unconsciousPupil();
  await bea.act(sos, 'accept');
  const replies = await Promise.all(
    [ben, carla].map(person => person.attempt(sos, 'jobs', { kind: 'aed' }))
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

test('fetching the AED before anyone is in charge leaves the others ringing', async () => {
  const { carla, sos } = await unconsciousPupil();
  const fetching = await carla.act(sos, 'jobs', { kind: 'aed' });
  expect([fetching.status, ringing(fetching)]).toEqual([
    'open',
    ['Bea', 'Ben'],
  ]);
});

test('the job opens again when its taker withdraws', async () => {
  const { bea, carla, sos } = await unconsciousPupil();
  await bea.act(sos, 'accept');
  await carla.act(sos, 'jobs', { kind: 'aed' });
  const withdrawn = await carla.act(sos, 'decline');
  expect([takers(withdrawn).aed, ringing(withdrawn)]).toEqual([null, ['Head']]);
  expect(timeline(withdrawn).slice(-2)).toEqual([
    'withdrew Carla',
    'aedEscalated',
  ]);
});
