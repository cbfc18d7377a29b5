import { EQUIPMENT_PER_SITE } from '@/contract/expiry';
import { alerted, startTeam } from '../support/team';

function course(people, expiresOn, role = 'firstAid') {
  return { role, memberIds: people.map(({ id }) => id), expiresOn };
}

function pads(site, rest = {}) {
  return { siteId: site.id, kind: 'aedPads', expiresOn: '2028-01-31', ...rest };
}

async function training(head) {
  const dates = await head.ok('GET /expiries');
  return dates.training.map(
    ({ memberName, expiresOn }) => `${memberName} ${expiresOn}`
  );
}

async function changes(head, prefix) {
  const { rows } = await head.ok('GET /changes');
  return rows.filter(({ action }) => action.startsWith(prefix)).reverse();
}

test("the warning starts 60 days ahead, by the school's date", async () => {
  // Already 11 March in Rome.
  const { school, head } = await startTeam({ now: '2027-03-10T23:30:00Z' });
  for (const expiresOn of [
    '2027-05-11',
    '2027-05-10',
    '2027-03-11',
    '2027-03-10',
  ]) {
    await head.ok('POST /equipment', pads(school.site, { expiresOn }));
  }
  const { equipment } = await head.ok('GET /expiries');
  expect(
    equipment.map(({ daysLeft, standing }) => [daysLeft, standing])
  ).toEqual([
    [-1, 'expired'],
    [0, 'soon'],
    [60, 'soon'],
    [61, 'valid'],
  ]);
});

test('an expiry never stops an alarm or opens a gap', async () => {
  const { head, teacher, bea, ben } = await startTeam();
  await bea.connect();
  await head.ok('PUT /training', course([bea, ben], '2020-01-01'));
  expect((await head.ok('GET /readiness')).sites[0].covers[0].state).toBe(
    'ready'
  );
  expect(alerted(await teacher.raise())).toEqual(['Bea', 'Ben']);
});

test('training is set for many, changed and removed, and only changes are logged', async () => {
  const { head, bea, ben } = await startTeam();
  await head.ok('PUT /training', course([bea, ben], '2028-06-30'));
  await head.ok('PUT /training', course([bea, ben], '2028-06-30'));
  await head.ok('PUT /training', course([ben], '2027-04-01'));
  expect(await training(head)).toEqual(['Ben 2027-04-01', 'Bea 2028-06-30']);
  await head.ok('PUT /training', course([bea], null));
  expect(await training(head)).toEqual(['Ben 2027-04-01']);
  expect(await changes(head, 'training')).toMatchObject([
    { count: 2 },
    { subject: 'Ben' },
    { subject: 'Bea' },
  ]);
});

test('a date is hidden without the role or the membership, and erased on leaving', async () => {
  const { world, head, bea, ben } = await startTeam();
  await head.ok('PUT /training', course([bea, ben], '2028-06-30'));
  await head.ok(`PATCH /members/${bea.id}`, { roles: [] });
  await head.ok(`DELETE /members/${ben.id}`);
  expect(await training(head)).toEqual([]);
  await head.ok(`PATCH /members/${bea.id}`, { roles: ['firstAid'] });
  expect(await training(head)).toEqual(['Bea 2028-06-30']);

  await bea.ok('DELETE /me/membership');
  expect(world.db.all('SELECT memberId FROM trainings')).toEqual([
    { memberId: ben.id },
  ]);
});

test('training can be set for an imported person who has not joined', async () => {
  const { head } = await startTeam();
  await head.ok(
    'POST /members/import',
    'name,email,roles\nIda,ida@school.example,first aid'
  );
  const ida = (await head.ok('GET /members')).rows.at(-1);

  await head.ok('PUT /training', course([ida], '2028-06-30'));

  expect(await training(head)).toEqual(['Ida 2028-06-30']);
});

test('equipment is added, moved and removed', async () => {
  const { school, head } = await startTeam();
  const annex = await school.addSite('Annex');
  const { id } = await head.ok('POST /equipment', pads(school.site));
  await head.ok(`PUT /equipment/${id}`, pads(school.site));
  await head.ok(`PUT /equipment/${id}`, pads(annex, { label: ' Gym ' }));
  expect((await head.ok('GET /expiries')).equipment).toMatchObject([
    { id, siteName: 'Annex', label: 'Gym' },
  ]);

  await head.ok(`POST /sites/${annex.id}/archive`, {});
  expect((await head.ok('GET /expiries')).equipment).toEqual([]);
  await head.ok(`POST /sites/${annex.id}/restore`);
  await head.ok(`DELETE /equipment/${id}`);
  expect((await head.ok('GET /expiries')).equipment).toEqual([]);
  expect(
    (await changes(head, 'equipment')).map(({ action }) => action)
  ).toEqual(['equipmentAdded', 'equipmentEdited', 'equipmentRemoved']);
});

test('bad input names its field and stores nothing', async () => {
  const { world, school, head, bea, carla } = await startTeam();
  const other = await world.createSchool();
  const outsider = await other.add('Outsider', { roles: ['firstAid'] });

  for (const [line, body, fields] of [
    ['PUT /training', course([bea], '2027-02-30'), { expiresOn: 'date' }],
    ['PUT /training', course([], '2028-01-01'), { memberIds: 'required' }],
    [
      'PUT /training',
      course([bea, carla], '2028-01-01'),
      { memberIds: 'invalid' },
    ],
    [
      'PUT /training',
      course([bea, outsider], '2028-01-01'),
      { memberIds: 'unknown' },
    ],
    ['POST /equipment', pads(other.site), { siteId: 'unknown' }],
    [
      'POST /equipment',
      pads(school.site, { kind: 'other' }),
      { label: 'required' },
    ],
  ]) {
    const reply = await head.call(line, body);
    expect([reply.status, reply.body.error.fields]).toEqual([400, fields]);
  }
  expect(await head.ok('GET /expiries')).toEqual({
    training: [],
    equipment: [],
  });
});

test("another school's equipment does not exist", async () => {
  const { world, school, head } = await startTeam();
  const other = await world.createSchool();
  const { id } = await other.admin.ok('POST /equipment', pads(other.site));
  expect(
    (await head.call(`PUT /equipment/${id}`, pads(school.site))).status
  ).toBe(404);
  expect((await head.call(`DELETE /equipment/${id}`)).status).toBe(404);
  expect((await head.ok('GET /expiries')).equipment).toEqual([]);
});

test('a full site takes no more equipment, but its own can be changed', async () => {
  const { school, head } = await startTeam();
  const [{ id }] = await Promise.all(
    Array.from({ length: EQUIPMENT_PER_SITE }, () =>
      head.ok('POST /equipment', pads(school.site))
    )
  );
  const refused = await head.call('POST /equipment', pads(school.site));
  expect(refused.body.error.fields).toEqual({ siteId: 'tooMany' });
  await head.ok(`PUT /equipment/${id}`, pads(school.site, { label: 'Gym' }));
});
