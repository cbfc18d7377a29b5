import { createFakeDevice } from '../support/fakeDevice';
import { LINK, phoneOf, switchOn } from '../support/phone';
import { startTeam } from '../support/team';
import { waitUntil } from '../support/waitUntil';

const isWiped = ({ session, device }) =>
  waitUntil(() => {
    expect(session.status.get()).toBe('signedOut');
    expect([...device.vault.items, ...device.tools.storage.items]).toEqual([]);
  });

test('signing in registers the device, and its problems follow it', async () => {
  const { world, school } = await startTeam();
  const dan = await school.add('Dan', { roles: ['aed'], device: false });
  const device = createFakeDevice({ platform: 'ios' });
  device.problems = ['permission'];
  const { session } = await switchOn(world, device);
  const reported = problems =>
    waitUntil(() =>
      expect(
        world.db.all(
          'SELECT platform, problems FROM devices WHERE memberId = ?',
          dan.id
        )
      ).toEqual([{ platform: 'ios', problems: JSON.stringify(problems) }])
    );

  await session.requestCode(dan.email);
  await expect(session.signIn(dan.email, '12')).rejects.toMatchObject({
    code: 'invalid',
    fields: { code: 'signInCode' },
  });
  await session.signIn(dan.email, world.mailbox.codeFor(dan.email));
  await reported(['permission']);

  device.problems = [];
  device.comeToFront();
  await reported([]);
});

test('an offline cold start still knows the person, the school and its time', async () => {
  const { world, bea } = await startTeam();
  const before = await phoneOf(bea);
  before.switchOff();

  const phone = await switchOn(world, before.device, proxy =>
    proxy.goOffline()
  );

  await waitUntil(() =>
    expect(phone.profile.member()?.displayName).toBe('Bea')
  );
  expect(phone.profile.me.get().sites).toMatchObject([
    { name: 'Main building' },
  ]);
  expect(Math.abs(phone.clock.now() - world.clock.now())).toBeLessThan(60_000);
});

test('signing out ends the session, the ringing and all that was cached', async () => {
  const { teacher, bea } = await startTeam();
  const phone = await phoneOf(bea);
  phone.values.write('log', [{ note: 'Gym' }]);
  await phone.rings(await teacher.raise());

  await phone.session.signOut();

  await isWiped(phone);
  expect(phone.device.ringing).toEqual([]);
  expect(phone.board.entries.get().size).toBe(0);
  expect((await bea.call('GET /me')).status).toBe(401);
});

test('a sign-out made offline reaches the server later', async () => {
  const { world, bea } = await startTeam();
  const offline = await phoneOf(bea);
  offline.proxy.goOffline();
  await offline.session.signOut();
  expect(offline.session.status.get()).toBe('signedOut');
  offline.switchOff();

  await isWiped(await switchOn(world, offline.device));

  expect((await bea.call('GET /me')).status).toBe(401);
});

test('removal signs out a connected phone, and one that was switched off', async () => {
  const { world, head, bea, ben, mia } = await startTeam();
  const connected = await phoneOf(bea);
  const [bens, mias] = [await phoneOf(ben), await phoneOf(mia)];
  bens.switchOff();
  mias.switchOff();

  for (const { id } of [bea, ben, mia]) await head.ok(`DELETE /members/${id}`);

  await isWiped(connected);
  await isWiped(
    await switchOn(world, bens.device, proxy => proxy.silence(LINK))
  );
  await isWiped(
    await switchOn(world, mias.device, proxy =>
      proxy.silence(/^(?!GET \/socket)/)
    )
  );
});

test('a shared phone rings for whoever is signed in now', async () => {
  const { world, teacher, bea, mia } = await startTeam();
  const phone = await phoneOf(bea);
  await phone.session.requestCode(mia.email);
  await phone.session.signIn(mia.email, world.mailbox.codeFor(mia.email));
  await phone.linkIs('live');
  await waitUntil(() => expect(phone.loader.state.get().loaded).toBe(true));

  await teacher.raise('conscious');
  await phone.rings(await teacher.raise('medicine'));

  expect((await bea.call('GET /me')).status).toBe(401);
});

test('a keychain that cannot be read for a while does not cost the session', async () => {
  const { world, bea } = await startTeam();
  const device = createFakeDevice({ token: bea.token });
  const locked = jest
    .spyOn(device.vault, 'getItem')
    .mockRejectedValue(new Error('locked'));
  const phone = await switchOn(world, device);
  await waitUntil(() => expect(phone.session.status.get()).not.toBe('loading'));

  locked.mockRestore();
  device.comeToFront();

  await phone.linkIs('live');
});

test('a change of roles reaches the open app, and ends its standby', async () => {
  const { head, bea } = await startTeam();
  const phone = await phoneOf(bea);
  const { standBy } = phone.device.ringer;
  expect(standBy).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Aidbell is running' })
  );

  await head.ok(`PATCH /members/${bea.id}`, { roles: [] });

  await waitUntil(() => expect(standBy).toHaveBeenLastCalledWith(null));
});

test('files travel byte for byte, and a refused download names its cause', async () => {
  const { head, teacher } = await startTeam();
  const { api } = await phoneOf(head);
  const padded = new TextEncoder().encode(
    '##name,email\nNiccolò,n@school.example'
  );

  const preview = await api.call('POST /members/import', {
    query: { preview: 'true' },
    body: padded.subarray(2),
  });
  const csv = await api.download('GET /log.csv', {});

  expect(JSON.stringify(preview.rows)).toContain('Niccolò');
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  await expect(
    (await phoneOf(teacher)).api.download('GET /log.csv', {})
  ).rejects.toMatchObject({ code: 'forbidden' });
});
