import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startTeam } from '../support/team';

function onDisk({ directory }, text) {
  return readdirSync(directory).some(file =>
    readFileSync(join(directory, file)).includes(text)
  );
}

async function reportNamingAPupil({ teacher, bea }) {
  const sos = await teacher.raise('conscious', {
    note: 'Gym, Niccolò Zanardi',
  });
  await bea.act(sos, 'accept');
  await bea.act(sos, 'steps', {
    type: 'arrived',
    text: "ZANARDI's ankle is swollen",
    pupilInitials: 'n.z.',
  });
  return bea.act(sos, 'close', {
    outcome: 'collectedByParents',
    note: 'Mrs Zanardi came',
  });
}

async function latestChange(head) {
  return (await head.ok('GET /changes')).rows[0];
}

describe('retention', () => {
  test('after 24 months text and initials leave the file, while times and outcome stay', async () => {
    const team = await startTeam();
    const { world } = team;
    const report = await reportNamingAPupil(team);

    await world.setTime('2029-03-10T08:00:00Z');
    expect(onDisk(world, 'Zanardi')).toBe(true);
    await world.setTime('2029-03-10T10:00:00Z');

    const head = await world.signIn(team.head.email);
    expect(await head.read(report)).toMatchObject({
      note: '',
      closeNote: '',
      steps: [{ type: 'arrived', text: '', pupilInitials: null }],
      handlerName: 'Bea',
      outcome: 'collectedByParents',
      closedAt: report.closedAt,
    });
    expect(onDisk(world, 'Zanardi')).toBe(false);
    expect(onDisk(world, 'swollen')).toBe(false);
    expect(await latestChange(head)).toMatchObject({
      action: 'textErased',
      actorName: null,
      count: 1,
    });
  });

  test('no copy is left behind by hundreds of emergencies that overlapped', async () => {
    const { world, teacher, bea } = await startTeam();
    const text = n => 'Zanardi '.repeat(1 + (n % 37));
    for (let round = 0; round < 8; round++) {
      await Promise.all(
        Array.from({ length: 50 }, async (_, n) => {
          const sos = await teacher.raise('conscious', { note: text(n % 9) });
          await bea.act(sos, 'accept');
          await bea.act(sos, 'steps', { type: 'note', text: text(n * 7) });
          await bea.act(sos, 'close', { outcome: 'other', note: text(n * 11) });
        })
      );
    }
    await world.setTime('2029-04-01T00:00:00Z');
    expect(onDisk(world, 'Zanardi')).toBe(false);
  }, 300_000);

  test('an emergency that nobody closed loses its text too, corrections included, and stays open', async () => {
    const { world, teacher } = await startTeam();
    const sos = await teacher.raise('conscious', { note: 'Zanardi' });
    await teacher.ok(`PATCH /emergencies/${sos.id}`, { note: 'Zanardi, gym' });
    await world.setTime('2029-04-01T00:00:00Z');

    const later = await world.signIn(teacher.email);
    expect(await later.read(sos)).toMatchObject({ status: 'open', note: '' });
    expect(onDisk(world, 'Zanardi')).toBe(false);
  });

  test('shortening the period erases what its count foretold, in that school alone', async () => {
    const team = await startTeam();
    const { world, head, teacher } = team;
    const neighbour = (await world.createSchool()).admin;
    const elsewhere = await neighbour.raise('conscious', { note: 'Yard' });
    const old = await reportNamingAPupil(team);
    await teacher.act(await teacher.raise(), 'cancel');
    await world.setTime('2027-04-20T09:00:00Z');
    const recent = await teacher.raise('conscious', { note: 'Library' });

    expect(await head.ok('GET /retention/impact?months=3')).toEqual({
      affected: 0,
    });
    expect(await head.ok('GET /retention/impact?months=1')).toEqual({
      affected: 1,
    });
    expect((await head.read(old)).note).not.toBe('');

    await head.ok('PUT /retention', { months: 1 });
    await world.settle();
    expect((await head.ok('GET /me')).school.retentionMonths).toBe(1);
    expect((await head.read(old)).note).toBe('');
    expect((await head.read(recent)).note).toBe('Library');
    expect((await neighbour.read(elsewhere)).note).toBe('Yard');
  });

  test('a period outside 1 to 120 whole months is refused', async () => {
    const { head } = await startTeam();
    for (const months of [0, 121, 1.5, '12', null]) {
      const { body } = await head.call('PUT /retention', { months });
      expect(body.error.fields).toEqual({ months: 'invalid' });
    }
    expect((await head.ok('GET /me')).school.retentionMonths).toBe(24);
  });
});

describe('redaction', () => {
  test('takes a name out of the whole report and the file, and tells open apps', async () => {
    const team = await startTeam();
    const { world, head, teacher } = team;
    const report = await reportNamingAPupil(team);
    await teacher.connect();

    await head.act(report, 'redactions', { words: ['niccolò zanardi', 'NZ'] });
    await world.settle();

    const redacted = await teacher.read(report);
    expect(redacted).toMatchObject({
      note: 'Gym, *** ***',
      closeNote: 'Mrs *** came',
      steps: [{ text: "***'s ankle is swollen", pupilInitials: null }],
    });
    expect(redacted.version).toBeGreaterThan(report.version);
    expect(teacher.heard('school.changed').at(-1).topics).toContain(
      'emergencies'
    );
    expect(onDisk(world, 'Zanardi') || onDisk(world, 'ZANARDI')).toBe(false);
    expect(await latestChange(head)).toMatchObject({
      action: 'textRedacted',
      actorName: 'Head',
      emergencyId: report.id,
    });
  });

  test("is for the school's own administrators, and says so when no word matches", async () => {
    const team = await startTeam();
    const { world, head, bea } = team;
    const report = await reportNamingAPupil(team);
    const neighbour = (await world.createSchool()).admin;
    const redact = (person, word) =>
      person.attempt(report, 'redactions', { words: [word] });

    expect((await redact(bea, 'Zanardi')).status).toBe(403);
    expect((await redact(neighbour, 'Zanardi')).status).toBe(404);
    expect((await redact(head, 'Zan')).body.error.fields).toEqual({
      words: 'unknown',
    });
    expect((await head.read(report)).note).toBe('Gym, Niccolò Zanardi');
  });
});

test('the change log pages back through changes and exports, under the names of the time', async () => {
  const { world, school, head, teacher } = await startTeam();
  const neighbour = (await world.createSchool()).admin;
  await school.addSite('Annex');
  await head.ok('PATCH /me', { displayName: 'Someone else' });
  for (let n = 0; n < 50; n++)
    await head.ok('GET /log.csv?from=2027-01-01&to=2027-01-31');

  const first = await head.ok('GET /changes');
  const second = await head.ok(`GET /changes?cursor=${first.nextCursor}`);
  expect(first.rows[49]).toMatchObject({
    action: 'logExported',
    actorName: 'Someone else',
    values: ['2027-01-01', '2027-01-31'],
  });
  expect(second.rows[0]).toMatchObject({
    action: 'siteCreated',
    actorName: 'Head',
    subject: 'Annex',
  });
  expect(second.nextCursor).toBeNull();
  expect((await neighbour.ok('GET /changes')).rows).toEqual([]);
  expect((await teacher.call('GET /changes')).status).toBe(403);
});
