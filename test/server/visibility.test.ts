import { startTeam } from '../support/team';

async function watchedRescue(level = 'conscious') {
  const team = await startTeam();
  const { world, school, teacher, bea, mia } = team;
  const colleague = await school.add('Colleague');
  const newcomer = await school.join('Newcomer');
  await Promise.all(world.people.map(person => person.connect()));

  const handler = level === 'medicine' ? mia : bea;
  const sos = await handler.act(
    await teacher.raise(level, { note: 'Gymnasium' }),
    'accept'
  );
  await handler.act(sos, 'steps', {
    type: 'firstAidGiven',
    text: 'Ice pack',
    pupilInitials: 'QXZ',
  });
  await world.settle();

  /** Which of the telling words a person has learnt, by REST and by socket. */
  async function learnt(person) {
    const words = [
      level,
      'Main building',
      handler.member.displayName,
      'Teacher',
      'firstAidGiven',
      'Gymnasium',
      'Ice pack',
      'QXZ',
    ];
    const [rest, socket] = [await person.read(sos), person.events].map(source =>
      words.filter(word => JSON.stringify(source).includes(word))
    );
    expect(socket).toEqual(rest);
    return rest;
  }
  return { ...team, colleague, newcomer, sos, learnt };
}

test('while it is active, each sees as much as their part needs', async () => {
  const { head, teacher, bea, ben, colleague, newcomer, learnt } =
    await watchedRescue();
  for (const person of [head, teacher, bea, ben])
    expect(await learnt(person)).toHaveLength(8);
  expect(await learnt(colleague)).toEqual([
    'conscious',
    'Main building',
    'Bea',
    'Teacher',
    'firstAidGiven',
  ]);
  expect(await learnt(newcomer)).toEqual(['conscious', 'Main building']);
});

test('of Medicine, other staff see level, site, status and handler', async () => {
  const { mia, colleague, learnt } = await watchedRescue('medicine');
  expect(await learnt(colleague)).toEqual(['medicine', 'Main building', 'Mia']);
  expect(mia.pushes()).toEqual([
    {
      type: 'alarm',
      emergencyId: expect.any(String),
      callOutId: expect.any(String),
      version: 1,
      drill: false,
      level: null,
      siteName: 'Main building',
      note: 'Gymnasium',
    },
  ]);
});

test.each([
  ['call-outs', { kind: 'medicine' }],
  ['steps', { type: 'medicineGiven' }],
])('the Medicine limits hold from %s %j on', async (action, body) => {
  const { world, bea, colleague, sos } = await watchedRescue();
  colleague.events = [];
  await bea.act(sos, action, body);
  await bea.act(sos, 'call-outs', { kind: 'worse' });
  await world.settle();
  expect(await colleague.read(sos)).toMatchObject({
    level: 'unconscious',
    requesterName: null,
    steps: [],
    alerts: [],
    milestones: [],
  });
  expect(JSON.stringify(colleague.events)).not.toMatch(
    /medicineGiven|calledMedicine|Mia|Teacher/
  );
});

test('afterwards, all but administrators, requester and handlers see only that it ended', async () => {
  const { world, head, teacher, bea, ben, colleague, newcomer, sos, learnt } =
    await watchedRescue();
  world.people.forEach(person => (person.events = []));
  await bea.act(sos, 'close', { outcome: 'leftByAmbulance', note: 'Ice pack' });
  await world.settle();
  for (const person of [head, teacher, bea])
    expect((await person.read(sos)).closeNote).toBe('Ice pack');
  for (const person of [ben, colleague, newcomer]) {
    expect(await learnt(person)).toEqual([]);
    expect(person.heard('emergency.updated')).toMatchObject([
      { emergency: { status: 'closed', outcome: null } },
    ]);
  }
});
