import { readFileSync } from 'node:fs';
import { startTeam } from '../support/team';
import { startWorld } from '../support/world';

const email = 'anna@school.example';
const DAY = 86_400;

async function mailedCode() {
  const world = await startWorld();
  await world.stranger.ok('POST /auth/codes', {
    email: ' Anna@School.example ',
  });
  const code = world.mailbox.codeFor(email);
  const redeem = async (typed = code) =>
    (await world.stranger.call('POST /auth/session', { email, code: typed }))
      .status;
  return {
    world,
    code,
    redeem,
    wrong: code === '000000' ? '000001' : '000000',
  };
}

describe('a sign-in code', () => {
  test('works once, however it is spaced', async () => {
    const { code, redeem } = await mailedCode();
    expect(await redeem(`${code.slice(0, 3)} ${code.slice(3)}`)).toBe(200);
    expect(await redeem()).toBe(401);
  });

  test.each([
    [599, 200],
    [600, 401],
  ])('after %i s gets %i', async (seconds, status) => {
    const { world, redeem } = await mailedCode();
    await world.advance(seconds);
    expect(await redeem()).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gets %i', async (tries, status) => {
    const { redeem, wrong } = await mailedCode();
    for (let count = 0; count < tries; count++) await redeem(wrong);
    expect(await redeem()).toBe(status);
  });

  test("comes in the user's language, with a link", async () => {
    const world = await startWorld();
    await world.stranger.ok('POST /auth/codes', { email, language: 'it' });
    expect(world.mailbox.messages[0].subject).toMatch(/codice/);
    expect(world.mailbox.linkFor(email)).toMatch(
      /\/app\/sign-in#email=anna%40school.example&code=\d{6}$/
    );
  });
});

test('a session renews with use, and lapses without', async () => {
  const world = await startWorld();
  const [regular, absent] = [
    await world.signIn(email),
    await world.signIn(email),
  ];
  for (let year = 0; year < 2; year++) {
    await world.advance(365 * DAY);
    expect((await regular.call('GET /me')).status).toBe(200);
  }
  expect((await absent.call('GET /me')).status).toBe(401);
});

test('signing out ends the session, its socket and its push handle', async () => {
  const { world, teacher, bea } = await startTeam();
  await bea.connect();
  const closed = new Promise(resolve => bea.socket.on('disconnect', resolve));
  await bea.ok('DELETE /auth/session');
  await closed;
  expect(bea.heard('session.ended')).toHaveLength(1);
  await expect(bea.connect()).rejects.toThrow('unauthorised');
  await teacher.raise();
  await world.settle();
  expect(bea.pushes()).toEqual([]);
});

test("a shared phone's handle belongs to whoever is signed in now", async () => {
  const { world, school } = await startTeam();
  world.push.register = () => 'the-office-phone';
  await school.add('Morning');
  const evening = await school.add('Evening');
  expect(
    world.db.all(
      "SELECT memberId FROM devices WHERE pushHandle = 'the-office-phone'"
    )
  ).toEqual([{ memberId: evening.id }]);
});

test('neither the file nor the log holds a secret, and the log no personal text', async () => {
  const { world, teacher } = await startTeam();
  await world.stranger.ok('POST /auth/codes', { email });
  const code = world.mailbox.codeFor(email);
  expect(
    world.db.get('SELECT codeHash FROM signInCodes').codeHash
  ).not.toContain(code);

  world.mailbox.send = async mail => {
    throw new Error(`550 ${mail.to} refused:\n${mail.text}`);
  };
  expect(
    (await world.stranger.call('POST /auth/codes', { email })).status
  ).toBe(503);
  world.database.pragma('query_only = ON');
  await expect(
    teacher.raise('conscious', { note: 'Behind the gym' })
  ).rejects.toThrow('storageUnavailable');
  await world.stop();

  const log = world.logLines.join();
  expect(log).toMatch(/mail failed.*request failed/s);
  expect(log).not.toMatch(/school\.example|code=|Behind the gym/);
  expect(log + readFileSync(world.path, 'latin1')).not.toContain(teacher.token);
});

describe('do-not-disturb', () => {
  const isQuiet = async person =>
    (await person.ok('GET /me')).member.doNotDisturb;
  const untilTomorrow = { doNotDisturb: true, doNotDisturbUntil: '2027-03-11' };

  test('is never switched on by denied notifications, which block switching it off', async () => {
    const { bea } = await startTeam();
    await bea.registerDevice({ problems: ['permission'] });
    expect(await isQuiet(bea)).toBe(false);
    await bea.ok('PATCH /me', { doNotDisturb: true });
    expect((await bea.call('PATCH /me', { doNotDisturb: false })).status).toBe(
      409
    );
    await bea.registerDevice();
    await bea.ok('PATCH /me', { doNotDisturb: false });
    expect(await isQuiet(bea)).toBe(false);
  });

  test("ends at the school's midnight, but only while notifications are allowed", async () => {
    const { world, bea, ben } = await startTeam();
    for (const person of [bea, ben])
      await person.ok('PATCH /me', untilTomorrow);
    await ben.registerDevice({ problems: ['permission'] });
    await world.setTime('2027-03-10T22:59:59Z');
    expect(await isQuiet(bea)).toBe(true);
    await world.advance(1);
    expect([await isQuiet(bea), await isQuiet(ben)]).toEqual([false, true]);
    await ben.registerDevice();
    await world.settle();
    expect(await isQuiet(ben)).toBe(false);
    expect(
      (await bea.call('PATCH /me', untilTomorrow)).body.error.fields
    ).toEqual({ doNotDisturbUntil: 'date' });
  });
});

test('a test alarm comes after 10 s, across a restart, and its result is kept', async () => {
  const { world, bea } = await startTeam();
  await bea.ok('POST /devices/test');
  await world.restart();
  await bea.connect();
  await world.advance(9);
  expect(bea.pushes('test')).toEqual([]);
  await world.advance(1);
  expect(bea.pushes('test')).toHaveLength(1);
  expect(bea.heard('signal')).toEqual(bea.pushes('test'));
  expect(await bea.ok('PUT /devices/test', { heard: true })).toMatchObject({
    testHeard: true,
    testedAt: '2027-03-10T09:00:10.000Z',
  });
});
