import { ringing, startTeam, states, timeline } from '../support/team';

const getJobHolders = ({ jobs }) =>
  Object.fromEntries(jobs.map(job => [job.kind, job.takenByName]));

async function removeMember({ world, head }, member) {
  await head.ok(`DELETE /members/${member.id}`);
  await world.settle();
}

async function leaveSchool({ world }, member) {
  await member.ok('DELETE /me/membership');
  await world.settle();
}

async function deleteAccount({ world }, member) {
  await member.ok('DELETE /me');
  await world.settle();
}

/** Bea is the handler. */
async function startAcceptedEmergency(level = 'conscious') {
  const team = await startTeam();
  const sos = await team.bea.act(await team.teacher.raise(level), 'accept');
  return { ...team, sos };
}

describe.each([
  ['is removed', removeMember],
  ['leaves the school', leaveSchool],
  ['deletes their account', deleteAccount],
])('when a member %s', (_description, endMembership) => {
  test('their AED job reopens, and administrators ring for it', async () => {
    const team = await startAcceptedEmergency('unconscious');
    const { head, teacher, carla, sos } = team;
    await carla.act(sos, 'jobs', { kind: 'aed' });

    await endMembership(team, carla);

    const emergency = await teacher.read(sos);
    expect(getJobHolders(emergency)).toEqual({ aed: null, firstAid: 'Bea' });
    expect(ringing(emergency)).toEqual(['Head']);
    expect(head.pushes()).toHaveLength(1);
  });

  test('they are no longer shown as coming', async () => {
    const team = await startAcceptedEmergency();
    const { teacher, ben, sos } = team;
    await ben.act(sos, 'coming');

    await endMembership(team, ben);

    const emergency = await teacher.read(sos);
    expect(states(emergency)).toEqual({ Bea: 'accepted', Ben: 'declined' });
    expect(timeline(emergency).at(-1)).toBe('withdrew Ben');
  });

  test('relief is called for the emergency that they handle', async () => {
    const team = await startAcceptedEmergency();
    const { teacher, bea, ben, sos } = team;

    await endMembership(team, bea);

    const emergency = await teacher.read(sos);
    expect(ringing(emergency)).toEqual(['Ben']);
    expect(timeline(emergency)).toEqual([
      'accepted Bea',
      'withdrew Bea',
      'calledRelief',
    ]);
    expect((await ben.act(sos, 'accept')).handlerName).toBe('Ben');
  });

  test('administrators ring at once if theirs was the last unanswered alert', async () => {
    const team = await startTeam();
    const { world, head, teacher, bea, ben } = team;
    const sos = await teacher.raise();
    await bea.act(sos, 'decline');
    await world.settle();

    await endMembership(team, ben);

    expect(states(await teacher.read(sos))).toEqual({
      Bea: 'declined',
      Ben: 'failed',
      Head: 'notified',
    });
    expect(head.pushes()).toHaveLength(1);
  });
});

test('a reopened first-aid job reminds the remaining first aider', async () => {
  const team = await startTeam();
  const { world, teacher, bea, ben, carla } = team;
  const sos = await carla.act(await teacher.raise('unconscious'), 'accept');
  await bea.act(sos, 'coming');

  await removeMember(team, bea);
  await world.advance(30);

  expect(getJobHolders(await teacher.read(sos)).firstAid).toBeNull();
  expect(ben.pushes('nudge')).toMatchObject([{ kind: 'firstAidNeeded' }]);
});

test('the job of a removed administrator who had no alert reopens', async () => {
  const team = await startAcceptedEmergency('unconscious');
  const { school, teacher, sos } = team;
  const deputy = await school.add('Deputy', { isAdmin: true });
  await deputy.act(sos, 'jobs', { kind: 'aed' });

  await removeMember(team, deputy);

  expect(getJobHolders(await teacher.read(sos)).aed).toBeNull();
});

test('an open job does not wait for a removed officer who never answered', async () => {
  const team = await startAcceptedEmergency('unconscious');
  await team.world.settle();

  await removeMember(team, team.carla);

  const emergency = await team.teacher.read(team.sos);
  expect(ringing(emergency)).toEqual(['Head']);
  expect(emergency.notices).toEqual(['sendForAed']);
});

test('an AED that has arrived is not called for again', async () => {
  const team = await startAcceptedEmergency('unconscious');
  const { teacher, carla, sos } = team;
  await carla.act(sos, 'jobs', { kind: 'aed' });
  await carla.act(sos, 'aed-arrived');

  await removeMember(team, carla);

  const emergency = await teacher.read(sos);
  expect(getJobHolders(emergency).aed).toBe('Carla');
  expect(ringing(emergency)).toEqual([]);
});

test("the requester's socket gets the notice when nobody is left to alert", async () => {
  const team = await startTeam();
  const { world, head, mia } = team;
  await head.connect();
  await head.raise('medicine');
  await world.settle();

  await removeMember(team, mia);

  expect(head.heard('emergency.updated').at(-1).emergency.notices).toEqual([
    'nobodyAnswered',
  ]);
});

test('relief for a removed handler is called once, then resent and escalated', async () => {
  const team = await startAcceptedEmergency();
  const { world, teacher, bea, sos } = team;

  await removeMember(team, bea);
  await world.advance(60);
  await world.advance(600);

  expect(timeline(await teacher.read(sos))).toEqual([
    'accepted Bea',
    'withdrew Bea',
    'calledRelief',
    'resent',
    'escalated',
  ]);
});

test('relief is called after a restart that follows the removal at once', async () => {
  const { world, head, teacher, bea, sos } = await startAcceptedEmergency();
  await world.settle();
  await world.server.context.scheduler.stop();
  await head.ok(`DELETE /members/${bea.id}`);
  expect(ringing(await teacher.read(sos))).toEqual([]);

  await world.restart();

  expect(ringing(await teacher.read(sos))).toEqual(['Ben']);
});

test('a silenced drill does not ring when its handler is removed', async () => {
  const team = await startTeam();
  const { world, school, head, teacher, bea } = team;
  const drill = await head.ok('POST /drills', {
    level: 'conscious',
    siteId: school.site.id,
  });
  await bea.act(drill, 'accept');
  await teacher.raise('medicine');
  await world.settle();

  await removeMember(team, bea);

  expect(ringing(await head.read(drill))).toEqual([]);
});

test('nobody rings for a handler who is removed after the all-clear', async () => {
  const team = await startTeam();
  const { school, teacher } = team;
  const cora = await school.add('Cora', { roles: ['coordinator'] });
  const sos = await cora.act(await teacher.raise('coordinator'), 'accept');
  await cora.act(sos, 'all-clear');

  await removeMember(team, cora);

  expect(ringing(await teacher.read(sos))).toEqual([]);
});

test('a closed report does not change when its handler is removed', async () => {
  const team = await startAcceptedEmergency();
  const { teacher, bea, ben, sos } = team;
  const report = await bea.act(sos, 'close', { outcome: 'other' });

  await removeMember(team, bea);
  await ben.act(sos, 'seen');

  expect(await teacher.read(sos)).toEqual(report);
});
