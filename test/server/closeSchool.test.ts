import { startWorld } from '../support/world';

async function createSchoolWithOneMember() {
  const world = await startWorld();
  const school = await world.createSchool();
  return { world, school, founder: school.admin };
}

async function getErrorCode(request) {
  return (await request).body.error?.code;
}

describe('after a school is closed', () => {
  test('its founder can join another school', async () => {
    const { world, founder } = await createSchoolWithOneMember();
    const { id, inviteCode } = await world.createSchool();
    await founder.ok('DELETE /school');

    const { member } = await founder.ok('POST /schools/join', {
      inviteCode,
      displayName: 'Nina',
    });

    expect(member).toMatchObject({ schoolId: id, isAdmin: false });
  });

  test('its founder can delete their account', async () => {
    const { world, founder } = await createSchoolWithOneMember();
    await founder.ok('DELETE /school');

    await founder.ok('DELETE /me');

    expect(world.db.all('SELECT id FROM users')).toEqual([]);
  });

  test('its invite code is refused', async () => {
    const { school, founder } = await createSchoolWithOneMember();
    await founder.ok('DELETE /school');

    const request = founder.call('POST /schools/join', {
      inviteCode: school.inviteCode,
      displayName: 'Nina',
    });

    expect(await getErrorCode(request)).toBe('inviteNotValid');
  });

  test('the roles of a removed member are erased', async () => {
    const { world, school, founder } = await createSchoolWithOneMember();
    const bea = await school.add('Bea', { roles: ['firstAid'] });
    await founder.ok(`DELETE /members/${bea.id}`);

    await founder.ok('DELETE /school');

    const row = world.db.get('SELECT roles FROM members WHERE id = ?', bea.id);
    expect(row.roles).toBe('[]');
  });
});

describe('a school cannot be closed', () => {
  test('with another active member', async () => {
    const { school, founder } = await createSchoolWithOneMember();
    await school.join('Nina');

    expect(await getErrorCode(founder.call('DELETE /school'))).toBe(
      'schoolHasStaff'
    );
  });

  test('with an imported member who has not joined', async () => {
    const { founder } = await createSchoolWithOneMember();
    await founder.ok(
      'POST /members/import',
      'Name,Email\nNina,nina@school.example'
    );

    expect(await getErrorCode(founder.call('DELETE /school'))).toBe(
      'schoolHasStaff'
    );
  });

  test('during an emergency', async () => {
    const { founder } = await createSchoolWithOneMember();
    await founder.raise();

    expect(await getErrorCode(founder.call('DELETE /school'))).toBe(
      'schoolInEmergency'
    );
  });
});
