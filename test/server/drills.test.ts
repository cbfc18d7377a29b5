import { DRILLS_PER_PAGE } from '@/contract/drill';
import { alerted, ringing, startTeam } from '../support/team';

function startDrill(head, level = 'conscious', rest = {}) {
  return head.ok('POST /drills', {
    level,
    siteId: head.member.mainSiteId,
    ...rest,
  });
}

const score = (head, drill) => head.ok(`GET /drills/${drill.id}`);
const end = (head, drill) => head.act(drill, 'close', { outcome: 'other' });

test('a drill rings for real, and its scorecard says who did what and when', async () => {
  const { world, school, head, bea, ben, carla } = await startTeam();
  await school.add('Nora', { roles: ['firstAid'], device: false });
  await school.add('Otto', { roles: ['aed'] });
  const drill = await startDrill(head, 'unconscious');
  expect(alerted(drill)).toEqual(['Bea', 'Ben', 'Carla', 'Nora', 'Otto']);

  await world.advance(8);
  expect(bea.pushes()).toMatchObject([{ drill: true }]);
  await bea.act(drill, 'seen');
  await world.advance(4);
  await ben.act(drill, 'decline');
  await world.advance(3);
  await bea.act(drill, 'accept');
  await world.advance(5);
  await carla.act(drill, 'jobs', { kind: 'aed' });
  await world.advance(70);
  await bea.act(drill, 'steps', { type: 'arrived' });
  expect((await score(head, drill)).result).toBe('running');
  await world.advance(90);
  await carla.act(drill, 'aed-arrived');
  await end(head, drill);
  await world.restart();

  expect(await score(head, drill)).toMatchObject({
    result: 'met',
    startedByName: 'Head',
    alerted: 5,
    reached: 4,
    stages: [
      { stage: 'seen', seconds: 8 },
      { stage: 'accepted', seconds: 15 },
      { stage: 'arrived', seconds: 90 },
      { stage: 'aed', seconds: 180, inTime: true },
    ],
    people: [
      { name: 'Nora', response: 'notReached', seenSeconds: null },
      { name: 'Otto', response: 'reached', seenSeconds: null },
      { name: 'Ben', response: 'declined', answeredSeconds: 12 },
      {
        name: 'Bea',
        response: 'accepted',
        seenSeconds: 8,
        answeredSeconds: 15,
      },
      { name: 'Carla', response: 'accepted', answeredSeconds: 20 },
    ],
  });
});

test('an arrival after 181 seconds misses the target', async () => {
  const { world, head, bea } = await startTeam();
  const drill = await startDrill(head);
  await bea.act(drill, 'accept');
  await world.advance(181);
  await bea.act(drill, 'steps', { type: 'arrived' });
  await end(head, drill);
  const { result, stages } = await score(head, drill);
  expect([result, stages.at(-1)]).toEqual([
    'missed',
    { stage: 'arrived', seconds: 181, inTime: false },
  ]);
});

test('a drill that gets worse needs the AED too, and lists each person once', async () => {
  const { head, bea } = await startTeam();
  const drill = await startDrill(head);
  await bea.act(drill, 'accept');
  await bea.act(drill, 'steps', { type: 'arrived' });
  await bea.act(drill, 'call-outs', { kind: 'worse' });
  await end(head, drill);

  const card = await score(head, drill);
  expect(card).toMatchObject({ result: 'missed', alerted: 3 });
  expect(card.stages.at(-1)).toEqual({
    stage: 'aed',
    seconds: null,
    inTime: false,
  });
  expect(card.people.map(({ name }) => name).sort()).toEqual([
    'Bea',
    'Ben',
    'Carla',
  ]);
});

test('a real SOS silences a drill, and none starts until it is over', async () => {
  const { world, school, head, teacher } = await startTeam();
  const drill = await startDrill(head);
  const sos = await teacher.raise('medicine');
  await world.advance(130);
  expect(ringing(await head.read(drill))).toEqual([]);

  const refused = await head.call('POST /drills', {
    level: 'conscious',
    siteId: school.site.id,
  });
  expect(refused.status).toBe(409);
  await head.act(drill, 'cancel');
  expect((await head.ok('GET /drills')).rows).toMatchObject([
    { id: drill.id, result: 'interrupted' },
  ]);
  expect((await head.call(`GET /drills/${sos.id}`)).status).toBe(404);

  await teacher.act(sos, 'cancel');
  expect((await startDrill(head)).drill).toBe(true);
});

test('a repeated request starts one drill, and logs it once', async () => {
  const { head } = await startTeam();
  const again = () => startDrill(head, 'coordinator', { requestId: 'once' });
  const drills = [
    ...(await Promise.all([again(), again(), again()])),
    await again(),
  ];
  expect(new Set(drills.map(({ id }) => id)).size).toBe(1);
  const { rows } = await head.ok('GET /changes');
  expect(rows.filter(({ action }) => action === 'drillStarted')).toHaveLength(
    1
  );
});

test("drills are paged newest first, and are the school's own", async () => {
  const { world, head } = await startTeam();
  const ids = [];
  for (let count = 0; count <= DRILLS_PER_PAGE; count++)
    ids.unshift((await startDrill(head)).id);
  const first = await head.ok('GET /drills');
  const second = await head.ok(`GET /drills?cursor=${first.nextCursor}`);
  expect([...first.rows, ...second.rows].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();

  const { admin } = await world.createSchool();
  expect((await admin.ok('GET /drills')).rows).toEqual([]);
  expect((await admin.call(`GET /drills/${ids[0]}`)).status).toBe(404);
});
