import { startTeam } from '../support/team';

async function rescue({ world, teacher, bea }, { accept, arrive, ...sos }) {
  const emergency = await teacher.raise('conscious', sos);
  await world.advance(accept);
  await bea.act(emergency, 'accept');
  if (arrive) {
    await world.advance(arrive - accept);
    await bea.act(emergency, 'steps', { type: 'arrived' });
  }
  return bea.act(emergency, 'close', { outcome: 'returnedToClass' });
}

test('figures give the median, the 90th percentile and escalations, without drills', async () => {
  const team = await startTeam();
  const { world, school, head, teacher, bea } = team;
  await rescue(team, { accept: 10, arrive: 60 });
  await rescue(team, { accept: 20, arrive: 100 });
  await rescue(team, { accept: 40, arrive: 200 });
  await rescue(team, { accept: 140 });
  await teacher.act(await teacher.raise('medicine'), 'cancel');
  const drill = await head.ok('POST /drills', {
    level: 'conscious',
    siteId: school.site.id,
  });
  await world.advance(900);
  await bea.act(drill, 'accept');

  expect(await head.ok('GET /reports')).toMatchObject({
    count: 5,
    cancelled: 1,
    escalated: 1,
    drills: 1,
    toAccept: { count: 4, median: 30, p90: 110 },
    toArrive: { count: 3, median: 100, p90: 180 },
    byLevel: [
      { level: 'conscious', count: 4 },
      { level: 'unconscious', count: 0 },
      { level: 'medicine', count: 1, toAccept: { count: 0, median: null } },
      { level: 'coordinator', count: 0 },
    ],
  });
  expect((await teacher.call('GET /reports')).status).toBe(403);
});

test("months follow the school's calendar, and quiet ones show as zero", async () => {
  const { world, school, head } = await startTeam({
    now: '2027-05-20T10:00:00Z',
  });
  const annex = await school.addSite('Annex');
  await head.raise();
  await world.setTime('2027-06-30T22:30:00Z');
  await head.raise('conscious', { siteId: annex.id });
  await head.raise('conscious', { siteId: annex.id });

  expect(
    await head.ok('GET /reports?from=2027-04-15&to=2027-12-31')
  ).toMatchObject({
    byMonth: [
      { month: '2027-04', count: 0 },
      { month: '2027-05', count: 1 },
      { month: '2027-06', count: 0 },
      { month: '2027-07', count: 2 },
    ],
    bySite: [
      { siteName: 'Annex', count: 2 },
      { siteName: 'Main building', count: 1 },
    ],
  });
  expect((await head.ok(`GET /reports?siteId=${annex.id}`)).count).toBe(2);
  const ever = await head.ok('GET /reports?from=0000-01-01&to=9999-12-31');
  expect(ever.byMonth).toHaveLength(12);
});

test('only those who may read a whole report can print it, and that is recorded', async () => {
  const team = await startTeam();
  const { head, bea, ben } = team;
  const sos = await rescue(team, { accept: 5, note: 'Gym' });

  expect((await ben.attempt(sos, 'printouts')).status).toBe(403);
  expect((await bea.act(sos, 'printouts')).note).toBe('Gym');
  const { rows } = await head.ok('GET /changes');
  expect(rows.filter(row => row.action === 'reportPrinted')).toMatchObject([
    { actorName: 'Bea', emergencyId: sos.id },
  ]);
});
