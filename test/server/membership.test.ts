import { startWorld } from '../support/world';
import { alerted, startTeam } from '../support/team';

const refusalOf = ({ status, body }) => `${status} ${body.error?.code}`;
const join = (person, inviteCode) =>
  person.call('POST /schools/join', { inviteCode, displayName: 'Nina' });

test('a joiner has no role, is marked New, and can raise an SOS at once', async () => {
  const { world, school, head } = await startTeam();
  expect(school.inviteCode).toMatch(/^[^0O1IL]{8}$/);
  const nina = await world.signIn('nina@school.example');
  const typed =
    ` ${school.inviteCode.slice(0, 4)} - ${school.inviteCode.slice(4)}`.toLowerCase();
  expect((await join(nina, typed)).body).toMatchObject({
    member: { roles: [], isNew: true, isAdmin: false },
    school: { inviteCode: null },
  });
  await nina.loadMembership();
  expect(alerted(await nina.raise())).toEqual(['Bea', 'Ben']);
  expect(await head.ok(`PATCH /members/${nina.id}`, {})).toMatchObject({
    isNew: false,
    email: 'nina@school.example',
  });
  expect(refusalOf(await nina.call('GET /members'))).toBe('403 forbidden');
});

test('creating and joining need a display name, and a user has one school', async () => {
  const world = await startWorld();
  const [school, other] = [
    await world.createSchool(),
    await world.createSchool(),
  ];
  const nina = await world.signIn('nina@school.example');
  const details = { name: 'Third', siteName: 'Main', timeZone: 'Europe/Rome' };
  expect((await nina.call('POST /schools', details)).body.error.fields).toEqual(
    { displayName: 'required' }
  );
  expect(
    (await nina.call('POST /schools/join', { inviteCode: school.inviteCode }))
      .body.error.fields
  ).toEqual({ displayName: 'required' });
  expect(refusalOf(await join(other.admin, school.inviteCode))).toBe(
    '409 alreadyMember'
  );
  expect(
    refusalOf(
      await other.admin.call('POST /schools', {
        ...details,
        displayName: 'Head',
      })
    )
  ).toBe('409 alreadyMember');
});

test('a replaced code stops working, and guessing locks out the guesser alone', async () => {
  const world = await startWorld();
  const school = await world.createSchool();
  const { inviteCode } = await school.admin.ok('POST /school/invite-code');
  const guesser = await world.signIn('guesser@school.example');
  for (let tries = 0; tries < 10; tries++) {
    expect(refusalOf(await join(guesser, school.inviteCode))).toBe(
      '404 inviteNotValid'
    );
  }
  expect(refusalOf(await join(guesser, inviteCode))).toBe('429 tooManyTries');
  expect(
    (await join(await world.signIn('nina@school.example'), inviteCode)).status
  ).toBe(200);
});

test('the last administrator cannot step down, be removed, leave or delete their account', async () => {
  const { head } = await startTeam();
  await head.ok(
    'POST /members/import',
    'Name,Email\nNot joined,later@school.example'
  );
  const imported = (await head.ok('GET /members')).rows.at(-1);
  await head.ok(`PATCH /members/${imported.id}`, { isAdmin: true });

  for (const [line, body] of [
    [`PATCH /members/${head.id}`, { isAdmin: false, roles: ['aed'] }],
    [`DELETE /members/${head.id}`],
    ['DELETE /me/membership'],
    ['DELETE /me'],
  ]) {
    expect(refusalOf(await head.call(line, body))).toBe(
      '409 lastAdministrator'
    );
  }
  expect((await head.ok('GET /me')).member).toMatchObject({
    isAdmin: true,
    roles: [],
  });
});

test.each(['themselves', 'each other'])(
  'of two administrators who demote %s at once, one remains',
  async whom => {
    const world = await startWorld();
    const school = await world.createSchool();
    const pair = [school.admin, await school.add('Deputy', { isAdmin: true })];
    for (let round = 0; round < 10; round++) {
      const targets = whom === 'themselves' ? pair : [...pair].reverse();
      const replies = await Promise.all(
        pair.map((admin, n) =>
          admin.call(`PATCH /members/${targets[n].id}`, { isAdmin: false })
        )
      );
      const won = replies.findIndex(reply => reply.status === 200);
      expect(replies[1 - won].status).toBe(whom === 'themselves' ? 409 : 403);
      expect(world.db.all('SELECT id FROM members WHERE isAdmin')).toEqual([
        { id: targets[1 - won].id },
      ]);
      await targets[1 - won].ok(`PATCH /members/${targets[won].id}`, {
        isAdmin: true,
      });
      pair.reverse();
    }
  }
);

test('removal ends sessions, sockets and alarms, and keeps the name in the Log', async () => {
  const { world, head, teacher, bea } = await startTeam();
  const emergency = await teacher.raise();
  await bea.act(emergency, 'accept');
  await bea.act(emergency, 'close', { outcome: 'returnedToClass' });
  await bea.connect();
  const dropped = new Promise(resolve =>
    bea.socket.once('disconnect', resolve)
  );

  await head.ok(`DELETE /members/${bea.id}`);
  await dropped;
  expect(bea.heard('session.ended')).toHaveLength(1);
  expect(refusalOf(await bea.call('GET /me'))).toBe('401 unauthorised');
  expect(
    world.db.all('SELECT 1 FROM devices WHERE memberId = ?', bea.id)
  ).toEqual([]);
  expect((await head.ok('GET /log')).rows).toMatchObject([
    { handlerName: 'Bea' },
  ]);
  expect(alerted(await teacher.raise())).toEqual(['Ben']);
});

test('a removed member comes back only when restored, with roles and shifts but no rights', async () => {
  const { world, school, head, bea } = await startTeam();
  await head.ok(`PATCH /members/${bea.id}`, { isAdmin: true });
  await head.ok(`DELETE /members/${bea.id}`);
  const again = await world.signIn(bea.email);
  expect(refusalOf(await join(again, school.inviteCode))).toBe('403 removed');

  await head.ok(`POST /members/${bea.id}/restore`);
  expect(await again.ok('GET /me')).toMatchObject({
    member: { id: bea.id, roles: ['firstAid'], isAdmin: false },
    shifts: [{}],
  });
});

test('deleting the account is no way round a removal', async () => {
  const { world, school, head, bea } = await startTeam();
  await head.ok(`DELETE /members/${bea.id}`);
  await (await world.signIn(bea.email)).ok('DELETE /me');
  const anew = await world.signIn(bea.email);
  expect(refusalOf(await join(anew, school.inviteCode))).toBe('403 removed');
  expect(
    (await head.ok('POST /members/import', `Name,Email\nBea,${bea.email}`)).rows
  ).toMatchObject([{ action: 'skip' }]);

  await head.ok(`POST /members/${bea.id}/restore`);
  expect((await join(anew, school.inviteCode)).status).toBe(200);
});

test('restoring someone who has joined another school only invites them', async () => {
  const { world, head, bea } = await startTeam();
  await head.ok(`DELETE /members/${bea.id}`);
  const moved = await (
    await world.createSchool({ name: 'Other' })
  ).join('Bea', bea.email);
  expect(await head.ok(`POST /members/${bea.id}/restore`)).toMatchObject({
    status: 'invited',
  });
  expect((await moved.ok('GET /me')).school.name).toBe('Other');

  await moved.ok('DELETE /me/membership');
  expect(
    (await moved.ok(`POST /invitations/${bea.id}/accept`)).member.roles
  ).toEqual(['firstAid']);
});

test('someone who leaves gets no alarms, and rejoins as a new member', async () => {
  const { school, teacher, bea } = await startTeam();
  expect(await bea.ok('DELETE /me/membership')).toMatchObject({
    member: null,
    removedFrom: null,
  });
  expect(alerted(await teacher.raise())).toEqual(['Ben']);
  expect((await join(bea, school.inviteCode)).body).toMatchObject({
    member: { id: bea.id, roles: [], isNew: true },
    shifts: [],
  });
});

test('deleting an account erases the address and leaves the name in reports', async () => {
  const { world, head, teacher } = await startTeam();
  const emergency = await teacher.raise();
  await teacher.ok('DELETE /me');
  expect(refusalOf(await teacher.call('GET /me'))).toBe('401 unauthorised');
  expect(world.database.serialize().includes(teacher.email)).toBe(false);
  expect((await head.read(emergency)).requesterName).toBe('Teacher');
});
