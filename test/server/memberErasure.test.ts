import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { seedSchool } from '@/bench/support/seedSchool';
import { createDb } from '@/server/database/db';
import { migrations } from '@/server/database/migrations';
import { openDatabase } from '@/server/database/open';
import { startWorld } from '../support/world';

const ERASED_DATA = {
  roles: '[]',
  doNotDisturb: 0,
  trainingCount: 0,
  shiftCount: 0,
  groupCount: 0,
};

function readMemberData(db, { id }) {
  return db.get(
    `SELECT roles, doNotDisturb,
       (SELECT count(*) FROM trainings WHERE memberId = @id) AS trainingCount,
       (SELECT count(*) FROM shiftAssignments WHERE memberId = @id) AS shiftCount,
       (SELECT count(*) FROM coordinators WHERE memberId = @id) AS groupCount
     FROM members WHERE id = @id`,
    { id }
  );
}

async function startWithTrainedMember() {
  const world = await startWorld();
  const school = await world.createSchool();
  const bea = await school.add('Bea', { roles: ['firstAid', 'coordinator'] });
  await bea.ok('PATCH /me', { doNotDisturb: true });
  await school.admin.ok('PUT /training', {
    role: 'firstAid',
    memberIds: [bea.id],
    expiresOn: '2028-06-30',
  });
  return { world, head: school.admin, bea };
}

test.each(['DELETE /me/membership', 'DELETE /me'])(
  '%s erases training dates, roles, shifts and do-not-disturb',
  async endpoint => {
    const { world, bea } = await startWithTrainedMember();
    await bea.ok(endpoint);
    expect(readMemberData(world.db, bea)).toEqual(ERASED_DATA);
  }
);

test("removal keeps a member's data for a restore", async () => {
  const { world, head, bea } = await startWithTrainedMember();
  await head.ok(`DELETE /members/${bea.id}`);
  expect(readMemberData(world.db, bea)).toEqual({
    roles: '["firstAid"]',
    doNotDisturb: 1,
    trainingCount: 1,
    shiftCount: 1,
    groupCount: 1,
  });
});

test("deleting the account erases a removed member's data", async () => {
  const { world, head, bea } = await startWithTrainedMember();
  await head.ok(`DELETE /members/${bea.id}`);
  const newSession = await world.signIn(bea.email);

  await newSession.ok('DELETE /me');

  expect(readMemberData(world.db, bea)).toEqual(ERASED_DATA);
});

test('migration 5 erases the data of removed members only if their account is deleted', async () => {
  const path = join((await startWorld()).directory, 'format4.sqlite');
  const oldDb = createDb(new Sqlite(path));
  oldDb.connection.exec(migrations.slice(0, 4).join(''));
  oldDb.connection.pragma('user_version = 4');
  const [deleted, restorable] = seedSchool(oldDb, {
    staff: 2,
    rolesOf: () => ['firstAid', 'coordinator'],
  }).staff;
  oldDb.run(
    "INSERT INTO trainings SELECT id, 'firstAid', '2028-06-30' FROM members"
  );
  oldDb.run("UPDATE members SET status = 'removed', doNotDisturb = 1");
  oldDb.run('DELETE FROM users WHERE email = ?', deleted.email);
  const restorableData = readMemberData(oldDb, restorable);
  oldDb.connection.close();

  const db = createDb(openDatabase(path));

  expect(readMemberData(db, deleted)).toEqual(ERASED_DATA);
  expect(readMemberData(db, restorable)).toEqual(restorableData);
  db.connection.close();
});
