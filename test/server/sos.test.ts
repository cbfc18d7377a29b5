import { randomUUID } from 'node:crypto';
import { ringing, startTeam, states } from '../support/team';

const stored = world => world.db.get('SELECT count(*) AS n FROM emergencies').n;

test('from the SOS to a closed report', async () => {
  const { world, teacher, bea, ben } = await startTeam();
  await teacher.connect();
  const sos = await teacher.raise('conscious', { note: ' Gym ' });
  expect(sos).toMatchObject({ status: 'open', note: 'Gym', steps: [] });

  await ben.read(sos);
  await bea.act(sos, 'seen');
  expect(states(await teacher.read(sos))).toEqual({
    Bea: 'seen',
    Ben: 'notified',
  });

  await world.advance(12);
  await bea.act(sos, 'accept');
  await bea.act(sos, 'steps', {
    type: 'ambulanceArrived',
    text: 'Side gate',
    pupilInitials: 'm. r.',
  });
  await world.advance(600);
  expect(teacher.heard('step.added')).toMatchObject([
    { step: { text: 'Side gate', pupilInitials: 'MR', authorName: 'Bea' } },
  ]);

  const closed = await bea.act(sos, 'close', { outcome: 'collectedByParents' });
  expect(closed).toMatchObject({
    status: 'closed',
    handlerName: 'Bea',
    outcome: 'collectedByParents',
    acceptedAt: '2027-03-10T09:00:12.000Z',
    closedAt: '2027-03-10T09:10:12.000Z',
  });
  for (const [action, body] of [
    ['steps', { type: 'note' }],
    ['close', { outcome: 'other' }],
    ['accept'],
    ['decline'],
  ]) {
    expect((await bea.attempt(sos, action, body)).body.error.code).toBe(
      'finished'
    );
  }
});

test('the first accept wins, and the other gets 409 with the present state', async () => {
  const { teacher, bea, ben } = await startTeam();
  const sos = await teacher.raise();
  const replies = await Promise.all(
    [bea, ben].map(person => person.attempt(sos, 'accept'))
  );
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  expect([won.status, lost.status]).toEqual([200, 409]);
  expect(lost.body.error).toMatchObject({
    code: 'taken',
    emergency: { handlerName: won.body.handlerName },
  });
  expect((await teacher.attempt(sos, 'cancel')).status).toBe(409);
});

test('a cancel stops the ringing, and a late accept gets 409', async () => {
  const { teacher, bea } = await startTeam();
  const sos = await teacher.raise();
  expect(ringing(await teacher.act(sos, 'cancel'))).toEqual([]);
  expect((await bea.attempt(sos, 'accept')).body.error).toMatchObject({
    code: 'finished',
    emergency: { status: 'cancelled' },
  });
});

test('a decliner may still accept, and a repeated accept changes nothing', async () => {
  const { teacher, bea } = await startTeam();
  const sos = await teacher.raise();
  expect(ringing(await bea.act(sos, 'decline'))).toEqual(['Ben']);
  const accepted = await bea.act(sos, 'accept');
  expect(accepted.handlerId).toBe(bea.id);
  expect(await bea.act(sos, 'accept')).toEqual(accepted);
});

test('an administrator can accept and close without being alerted', async () => {
  const { head, teacher, bea } = await startTeam();
  const [first, second] = [await teacher.raise(), await teacher.raise()];
  expect(
    (await head.attempt(first, 'close', { outcome: 'other' })).status
  ).toBe(409);
  expect((await head.act(first, 'accept')).handlerId).toBe(head.id);
  await bea.act(second, 'accept');
  expect(await head.act(second, 'close', { outcome: 'other' })).toMatchObject({
    status: 'closed',
    handlerId: bea.id,
  });
});

test('a repeated request is one emergency, and two like ones are two', async () => {
  const { world, teacher, bea } = await startTeam();
  const request = {
    requestId: randomUUID(),
    expiresAt: '2027-03-10T09:00:05Z',
  };
  const [first, repeat] = await Promise.all([
    teacher.raise('conscious', request),
    teacher.raise('conscious', request),
  ]);
  await world.advance(6);
  const late = await teacher.raise('conscious', request);
  const found = await teacher.ok(`GET /sos-requests/${request.requestId}`);
  expect([repeat.id, late.id, found.id]).toEqual([
    first.id,
    first.id,
    first.id,
  ]);
  expect(bea.pushes()).toHaveLength(1);

  await Promise.all(Array.from({ length: 30 }, () => teacher.raise()));
  expect(stored(world)).toBe(31);
});

test("a late SOS makes no record, and its refusal gives the server's time", async () => {
  const { world, school, teacher } = await startTeam();
  const { body } = await teacher.call('POST /emergencies', {
    level: 'conscious',
    siteId: school.site.id,
    expiresAt: '2027-03-10T08:59:59Z',
  });
  expect(body.error).toMatchObject({
    code: 'expired',
    serverTime: '2027-03-10T09:00:00.000Z',
  });
  expect(stored(world)).toBe(0);
});

test('a bad SOS names its field, stores nothing and spoils no other', async () => {
  const { world, school, teacher } = await startTeam();
  const other = await world.createSchool();
  const replies = await Promise.all(
    [
      { level: 'mild' },
      { note: '🚑'.repeat(81) },
      { siteId: other.site.id },
      { note: '🚑'.repeat(80) },
    ].map(fields =>
      teacher.call('POST /emergencies', {
        level: 'conscious',
        siteId: school.site.id,
        ...fields,
      })
    )
  );
  expect(replies.map(({ body }) => body.error?.fields)).toEqual([
    { level: 'invalid' },
    { note: 'tooLong' },
    { siteId: 'unknown' },
    undefined,
  ]);
  expect(stored(world)).toBe(1);
});

test('a retried step is stored once, and initials are at most three letters', async () => {
  const { teacher, bea } = await startTeam();
  const sos = await bea.act(await teacher.raise(), 'accept');
  const step = { type: 'note', pupilInitials: 'ж.é', requestId: randomUUID() };
  await bea.act(sos, 'steps', step);
  expect((await bea.act(sos, 'steps', step)).steps).toMatchObject([
    { pupilInitials: 'ЖÉ' },
  ]);
  for (const pupilInitials of ['Mario', 'M1']) {
    expect(
      (await bea.attempt(sos, 'steps', { type: 'note', pupilInitials })).body
        .error.fields
    ).toEqual({ pupilInitials: 'initials' });
  }
});
