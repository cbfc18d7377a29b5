import { parse } from 'csv-parse/sync';
import { LOG_PAGE_SIZE } from '@/contract/log';
import { startTeam } from '../support/team';

async function listed(person, query = '') {
  const { rows } = await person.ok(`GET /log?${query}`);
  return rows.map(row => row.id);
}

async function finish(handler, sos, outcome = 'returnedToClass') {
  await handler.act(sos, 'accept');
  return handler.act(sos, 'close', { outcome });
}

async function exported(person, query = '', delimiter = ',') {
  const file = await person.ok(`GET /log.csv?${query}`);
  return parse(file, { bom: true, columns: true, delimiter });
}

test('a row shows site, level, handler, outcome, and the time from SOS to close or cancel', async () => {
  const { world, head, teacher, bea } = await startTeam();
  expect(await head.ok('GET /log')).toEqual({ rows: [], nextCursor: null });

  const fall = await teacher.raise('conscious', { note: 'Gym' });
  await bea.act(fall, 'accept');
  await world.advance(600);
  await bea.act(fall, 'close', { outcome: 'collectedByParents' });
  const mistake = await teacher.raise('medicine');
  await world.advance(8);
  await teacher.act(mistake, 'cancel');
  await teacher.raise('unconscious');

  const { rows } = await head.ok('GET /log');
  expect(rows).toMatchObject([
    { level: 'unconscious', status: 'open', durationSeconds: null },
    { status: 'cancelled', handlerName: null, durationSeconds: 8 },
    {
      siteName: 'Main building',
      handlerName: 'Bea',
      outcome: 'collectedByParents',
      durationSeconds: 600,
      drill: false,
    },
  ]);
  expect(JSON.stringify(rows)).not.toContain('Gym');
});

test('staff see what they raised or ever handled, and administrators their whole school', async () => {
  const { world, head, teacher, bea, ben, carla } = await startTeam();
  const neighbour = (await world.createSchool()).admin;
  const sos = await teacher.raise('unconscious');
  await bea.act(sos, 'accept');
  await ben.act(sos, 'take-over');
  const whoSeesIt = () =>
    Promise.all(
      [head, teacher, bea, ben, carla, neighbour].map(
        async person => (await listed(person)).length
      )
    );

  expect(await whoSeesIt()).toEqual([1, 1, 1, 1, 0, 0]);
  await ben.act(sos, 'close', { outcome: 'leftByAmbulance' });
  expect(await whoSeesIt()).toEqual([1, 1, 1, 1, 0, 0]);
  expect(await listed(neighbour, `siteId=${sos.siteId}`)).toEqual([]);
});

test('filters combine, and an archived site and a removed handler keep their names', async () => {
  const { school, head, teacher, bea } = await startTeam();
  const annex = await school.addSite('Annex');
  const closed = await finish(bea, await teacher.raise());
  const atAnnex = await teacher.raise('medicine', { siteId: annex.id });
  await teacher.act(atAnnex, 'cancel');
  const open = await teacher.raise();
  await head.ok(`POST /sites/${annex.id}/archive`, {
    moveToSiteId: school.site.id,
  });
  await head.ok(`DELETE /members/${bea.id}`);

  expect(await listed(head, `siteId=${annex.id}`)).toEqual([atAnnex.id]);
  expect(await listed(head, 'level=conscious')).toEqual([open.id, closed.id]);
  expect(await listed(head, 'level=conscious&status=open')).toEqual([open.id]);
  expect(await listed(teacher, 'status=closed')).toEqual([closed.id]);
  expect(await listed(head, 'level=medicine&status=closed')).toEqual([]);
  expect((await head.ok('GET /log')).rows).toMatchObject([
    {},
    { siteName: 'Annex' },
    { handlerName: 'Bea' },
  ]);
});

test('22:30Z on 1 July is 00:30 on 2 July in Rome, in the filter and the export', async () => {
  const { head, teacher } = await startTeam({ now: '2027-07-01T22:30:00Z' });
  const sos = await teacher.raise();

  expect(await listed(head, 'from=2027-07-02&to=2027-07-02')).toEqual([sos.id]);
  expect(await listed(head, 'to=2027-07-01')).toEqual([]);
  expect(await exported(head, 'from=2027-07-02')).toMatchObject([
    { Date: '2027-07-02 00:30:00' },
  ]);
  expect(await exported(head, 'to=2027-07-01')).toEqual([]);
});

test('the day on which the clocks go back is filtered as all its 25 hours', async () => {
  const { world, head, teacher, bea } = await startTeam({
    now: '2027-10-30T21:59:59.999Z',
  });
  await finish(bea, await teacher.raise());
  const ids = [];
  for (const instant of [
    '2027-10-30T22:00:00Z',
    '2027-10-31T22:59:59.999Z',
    '2027-10-31T23:00:00Z',
  ]) {
    await world.setTime(instant);
    ids.push((await finish(bea, await teacher.raise())).id);
  }
  expect(await listed(head, 'from=2027-10-31&to=2027-10-31')).toEqual([
    ids[1],
    ids[0],
  ]);
});

test('paging gives each row once, though they share an instant and more arrive meanwhile', async () => {
  const { head, teacher } = await startTeam();
  const raised = [];
  for (let n = 0; n < 2 * LOG_PAGE_SIZE; n++) {
    const sos = await teacher.raise(n % 2 ? 'conscious' : 'medicine');
    if (n % 3) await teacher.act(sos, 'cancel');
    raised.unshift(sos);
  }

  const first = await head.ok('GET /log');
  await teacher.raise();
  await teacher.act(raised.at(-1), 'cancel');
  const second = await head.ok(`GET /log?cursor=${first.nextCursor}`);

  expect([...first.rows, ...second.rows].map(row => row.id)).toEqual(
    raised.map(sos => sos.id)
  );
  expect(second.nextCursor).toBeNull();
});

test('a bad filter is refused by name', async () => {
  const { head } = await startTeam();
  for (const [query, fields] of [
    ['from=2027-02-30', { from: 'date' }],
    ['from=2027-07-02&to=2027-07-01', { to: 'date' }],
    ['level=fire', { level: 'invalid' }],
    ['siteId=2', { siteId: 'invalid' }],
    ['cursor=next', { cursor: 'invalid' }],
  ]) {
    expect(await head.call(`GET /log?${query}`)).toMatchObject({
      status: 400,
      body: { error: { fields } },
    });
  }
});

describe('the export', () => {
  test('suits an English or an Italian spreadsheet, and holds nothing that was typed', async () => {
    const { world, head, teacher, bea } = await startTeam();
    await bea.ok('PATCH /me', { displayName: "D'Angelo, Niccolò" });
    const sos = await teacher.raise('conscious', { note: 'Gym' });
    await world.advance(20);
    await bea.act(sos, 'accept');
    await world.advance(70);
    await bea.act(sos, 'steps', {
      type: 'arrived',
      text: 'Ankle',
      pupilInitials: 'ZQ',
    });
    await world.advance(10);
    await bea.act(sos, 'close', { outcome: 'other', note: 'Ice pack' });

    const { headers, body } = await head.call('GET /log.csv');
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(body).toBe(
      '\uFEFFDate,Site,Level,Status,Handler,Outcome,Seconds to accept,Seconds to arrive,Duration in seconds,Escalated,Drill,Reference\r\n' +
        `2027-03-10 10:00:00,Main building,Conscious,Closed,"D'Angelo, Niccolò",Other,20,90,100,No,No,${sos.id}\r\n`
    );
    expect(await exported(head, 'language=it', ';')).toMatchObject([
      {
        Livello: 'Cosciente',
        Responsabile: "D'Angelo, Niccolò",
        'Durata in secondi': '100',
      },
    ]);
    expect((await teacher.call('GET /log.csv')).status).toBe(403);
  });

  test('has no cell that runs as a formula, whichever separator splits it', async () => {
    const { school, head } = await startTeam();
    for (const name of ['=1+1', '+39', '-1', '@SUM(A1)', 'A;=2', 'B,=3']) {
      await head.raise('conscious', {
        siteId: (await school.addSite(name)).id,
      });
    }
    for (const language of ['en', 'it']) {
      const file = await head.ok(`GET /log.csv?language=${language}`);
      expect(file).toContain("'=1+1");
      expect(file).not.toMatch(/[,;\n]"?[=+\-@]/);
    }
  });

  test('holds every row of a long Log, and marks drills', async () => {
    const { school, head, teacher } = await startTeam();
    await head.ok('POST /drills', {
      level: 'conscious',
      siteId: school.site.id,
    });
    await Promise.all(
      Array.from({ length: 230 }, () => teacher.raise('medicine'))
    );

    const rows = await exported(head);
    expect(new Set(rows.map(row => row.Reference)).size).toBe(231);
    expect(rows.filter(row => row.Drill === 'Yes')).toEqual([rows[230]]);
  });
});
