import { startWorld } from '../support/world';
import { alerted } from '../support/team';

const CLEAN = `Name,Email,Roles,Site,Shifts
Niccolò D'Angelo,niccolo@school.example,"First aid, AED",Annex,Morning
Rita Neri,rita@school.example,Coordinator,Main building,"Morning, Evening"
Ugo Sala,ugo@school.example,,Annex,
`;

async function start() {
  const world = await startWorld();
  const school = await world.createSchool();
  const annex = await school.addSite('Annex');
  const { admin } = school;
  return {
    world,
    school,
    annex,
    admin,
    morning: await school.addShift({ name: 'Morning' }),
    evening: await school.addShift({ name: 'Evening' }),
    annexMorning: await school.addShift({ name: 'Morning', siteId: annex.id }),
    preview: file => admin.ok('POST /members/import?preview=true', file),
    apply: file => admin.ok('POST /members/import', file),
    staff: async () => (await admin.ok('GET /members')).rows,
  };
}

test('a preview shows each person and stores nothing', async () => {
  const { school, annex, morning, evening, annexMorning, preview, staff } =
    await start();
  expect(await preview(CLEAN)).toMatchObject({
    problems: [],
    rows: [
      {
        row: 2,
        action: 'add',
        displayName: "Niccolò D'Angelo",
        email: 'niccolo@school.example',
        roles: ['firstAid', 'aed'],
        mainSiteId: annex.id,
        shiftIds: [annexMorning.id],
      },
      {
        row: 3,
        roles: ['coordinator'],
        mainSiteId: school.site.id,
        shiftIds: [morning.id, evening.id],
      },
      { row: 4, roles: [], mainSiteId: annex.id, shiftIds: [] },
    ],
  });
  expect(await staff()).toHaveLength(1);
});

test.each(
  Object.entries({
    semicolons: CLEAN.replace(/,(?! )/g, ';').replaceAll('"', ''),
    tabs: CLEAN.replace(/,(?! )/g, '\t'),
    'a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    'a title': `Staff 2027; all sites, by name\n\n${CLEAN}`,
    'a title that opens with a quotation': `"G. Verdi" staff list\n${CLEAN}`,
    'empty rows': CLEAN.replaceAll('\n', '\n\n,,,,\n  \n'),
    'stray spaces': CLEAN.replaceAll(',', ' ,\u00a0 ').replace(
      'Rita ',
      'Rita   '
    ),
    'decomposed accents': CLEAN.normalize('NFD'),
    'Italian words in other columns and cases': `N.;COGNOME;Nome;TURNO;Sede;Ruolo;Ruoli;E-mail
1;D'Angelo;Niccolò;MORNING;annex;Docente;Addetto al primo soccorso e DAE;Niccolo@School.example
2;Neri;Rita;morning/evening;MAIN BUILDING;ATA;coordinatrice;rita@school.example
3;Sala;Ugo;-;Annex;Docente;;ugo@school.example`,
  })
)('a list with %s gives the clean result', async (_what, file) => {
  const { preview } = await start();
  const people = ({ rows }) => rows.map(row => ({ ...row, row: 0 }));
  const result = await preview(file);
  expect(result.problems).toEqual([]);
  expect(people(result)).toEqual(people(await preview(CLEAN)));
});

test.each([
  ['notUtf8', null, Buffer.from(CLEAN, 'latin1')],
  ['notUtf8', null, Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['noHeader', null, ''],
  ['noHeader', null, 'Ugo Sala,ugo@school.example'],
  ['noNameColumn', 1, 'Who,Email\nUgo,ugo@school.example'],
  [
    'columnRepeated',
    1,
    'Name,Email,Mail\nUgo,a@school.example,b@school.example',
  ],
  [
    'badQuotes',
    3,
    'Name,Email\nA,a@school.example\n"B,b@school.example\nC,c@school.example',
  ],
  ['badQuotes', 2, 'Name,Email\n"B,b@school.example\nC",c@school.example'],
  ['noRows', null, 'Name,Email\n'],
])('an unreadable file is reported as %s', async (code, row, file) => {
  const { preview } = await start();
  expect(await preview(file)).toMatchObject({
    rows: [],
    problems: [{ code, row }],
  });
});

test('every problem names its row, and one is enough to import nobody', async () => {
  const { admin, preview, staff } = await start();
  const file = `Staff\n\nName,Email,Roles,Site,Shifts
Fine,fine@school.example,"AED\nMedicine"
No mail,
Bad mail,nowhere
Twice,FINE@school.example
,noname@school.example
Cook,cook@school.example,Cook
Lost,lost@school.example,,Moon
Owl,owl@school.example,,Annex,Evening
Spilt,spilt@school.example,,Annex,Morning,Evening`;
  const { rows, problems } = await preview(file);
  expect(rows).toMatchObject([{ row: 4, roles: ['aed', 'medicine'] }]);
  expect(problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '5 emailMissing',
    '6 emailInvalid',
    '7 emailRepeated',
    '8 nameMissing',
    '9 roleUnknown',
    '10 siteUnknown',
    '11 shiftUnknown',
    '12 extraCells',
  ]);
  expect(problems[6].message).toBe(
    'There is no shift called “Evening” at Annex.'
  );

  const refusal = await admin.call('POST /members/import', file);
  expect(refusal.status).toBe(400);
  expect(refusal.body.error.message).toContain('Row 5');
  expect(await staff()).toHaveLength(1);
});

test('a shift at another site is named with that site', async () => {
  const { school, annexMorning, preview } = await start();
  const split = await school.addShift({ name: 'Mon/Wed' });
  const { rows } = await preview(
    'Name;Email;Shifts\nUgo;ugo@school.example;Mon/Wed, Morning (Annex)'
  );
  expect(rows).toMatchObject([
    { mainSiteId: school.site.id, shiftIds: [split.id, annexMorning.id] },
  ]);
});

test.each([
  ['Evening (Villa)', { code: 'siteUnknown', value: 'Villa' }],
  [
    'Evening (Annex)',
    { code: 'shiftUnknown', value: 'Evening', siteName: 'Annex' },
  ],
  [
    'Evening (18-22)',
    {
      code: 'shiftUnknown',
      value: 'Evening (18-22)',
      siteName: 'Main building',
    },
  ],
])('the unknown shift "%s" is reported as %j', async (cell, expected) => {
  const { preview } = await start();

  const { problems } = await preview(
    `Name,Email,Shifts\nUgo,ugo@school.example,${cell}`
  );

  expect(problems).toMatchObject([expected]);
});

test('importing twice changes nothing', async () => {
  const { world, apply, staff } = await start();
  await apply(CLEAN);
  const once = await staff();
  expect(once).toHaveLength(4);
  expect((await apply(CLEAN)).rows.map(row => row.action)).toEqual([
    'same',
    'same',
    'same',
  ]);
  expect(await staff()).toEqual(once);
  expect(
    world.db.all(`SELECT count FROM changes WHERE action = 'staffImported'`)
  ).toEqual([{ count: 3 }]);
});

test('an import changes what its cells say, and removes or restores nobody', async () => {
  const { school, admin, annex, apply, staff } = await start();
  const [bea, ben, carla, gone] = [
    await school.add('Bea', { roles: ['firstAid'] }),
    await school.add('Ben', { roles: ['firstAid'] }),
    await school.add('Carla', { roles: ['aed'] }),
    await school.add('Gone'),
  ];
  await admin.ok(`DELETE /members/${gone.id}`);
  const { rows } = await apply(
    `Name,Email,Roles,Site\nBeatrice,${bea.email},,Annex\nBen,${ben.email},AED\nCarla,${carla.email},none\nGone,${gone.email},AED`
  );
  expect(rows).toMatchObject([
    { action: 'change', was: { mainSiteId: school.site.id } },
    { action: 'change', was: { roles: ['firstAid'] } },
    { action: 'change' },
    { action: 'skip' },
  ]);
  expect(await staff()).toMatchObject([
    { displayName: 'Head', status: 'active', isAdmin: true },
    {
      displayName: 'Bea',
      roles: ['firstAid'],
      mainSiteId: annex.id,
      shiftIds: [expect.any(String)],
    },
    { roles: ['aed'] },
    { roles: [] },
    { status: 'removed', roles: [] },
  ]);
});

test('an imported person is no cover until they confirm the school', async () => {
  const { world, admin, annex, apply } = await start();
  await apply(CLEAN);
  const niccolo = await world.signIn('niccolo@school.example');
  expect(alerted(await admin.raise('conscious', { siteId: annex.id }))).toEqual(
    []
  );

  const { member, invitations } = await niccolo.ok('GET /me');
  expect(member).toBeNull();
  const accept = `POST /invitations/${invitations[0].memberId}/accept`;
  const someoneElse = await world.signIn('else@school.example');
  expect((await someoneElse.call(accept)).status).toBe(404);

  expect((await niccolo.ok(accept)).member).toMatchObject({
    roles: ['firstAid', 'aed'],
    isNew: false,
  });
  await niccolo.registerDevice();
  expect(alerted(await admin.raise('conscious', { siteId: annex.id }))).toEqual(
    ["Niccolò D'Angelo"]
  );
});

test('an imported person who uses the invite code is not listed twice', async () => {
  const { school, apply, staff } = await start();
  await apply(CLEAN);
  const rita = await school.join('Rita N.', 'rita@school.example');
  expect(rita.member).toMatchObject({
    displayName: 'Rita N.',
    roles: ['coordinator'],
  });
  expect(await staff()).toHaveLength(4);
});

test('importing a member of another school neither moves nor reveals them', async () => {
  const { world, apply, staff } = await start();
  const other = await world.createSchool({ name: 'Other' });
  await apply(`Name,Email\nSomeone,${other.admin.email}`);
  expect((await staff())[1]).toMatchObject({
    displayName: 'Someone',
    status: 'invited',
    userId: null,
  });
  expect((await other.admin.ok('GET /me')).school.name).toBe('Other');
});

function longList(count) {
  return [
    'Name,Email',
    ...Array.from(
      { length: count },
      (_, n) => `Person ${n},p${n}@school.example`
    ),
  ].join('\n');
}

test('the same 5,000 rows, sent twice at once, are added once', async () => {
  const { apply, staff } = await start();
  await Promise.all([apply(longList(5000)), apply(longList(5000))]);
  expect(await staff()).toHaveLength(5001);
});

test('more than 5,000 rows or 2 MB is refused', async () => {
  const { admin, staff } = await start();
  for (const file of [longList(5001), CLEAN.padEnd(2 * 1024 * 1024 + 1)]) {
    expect(await admin.call('POST /members/import', file)).toMatchObject({
      status: 413,
      body: { error: { code: 'tooLarge' } },
    });
  }
  expect(await staff()).toHaveLength(1);
});
