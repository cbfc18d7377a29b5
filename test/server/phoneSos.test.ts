import { createMovableClock } from '@/dev/movableClock';
import { LINK, phoneOf, SOS } from '../support/phone';
import { startTeam } from '../support/team';
import { waitUntil } from '../support/waitUntil';

const HOUR = 3_600_000;

/** The server's clock runs, and the phone's is off by `skew`. */
async function startTeacher(skew = 0) {
  const clock = createMovableClock({ start: Date.now() - skew });
  const { world, head, teacher } = await startTeam({ clock });
  const phone = await phoneOf(teacher);
  return {
    world,
    teacher,
    phone,
    records: async () => (await head.ok('GET /log')).rows,
    sent: () => phone.proxy.requests.filter(line => SOS.test(line)).length,
  };
}

test.each([HOUR, -HOUR])(
  'with a phone clock off by %i ms, a prompt SOS counts and a late one makes no record',
  async skew => {
    const { world, phone, records, sent } = await startTeacher(skew);
    const prompt = await phone.raise('Yard');

    phone.proxy.holdRequests(SOS);
    await expect(phone.raise()).rejects.toMatchObject({ code: 'timeout' });
    await world.advance(1);
    const refused = new Promise(resolve =>
      world.server.http.on('request', ({ method, originalUrl }, response) => {
        if (!SOS.test(`${method} ${originalUrl}`)) return;
        response.on('close', () => resolve(response));
      })
    );
    phone.proxy.mend()();

    const response = await refused;
    await waitUntil(() => expect(response.statusCode).toBe(410));
    expect(await records()).toMatchObject([{ id: prompt.id }]);
    expect(sent()).toBe(2);
  }
);

test('a clock that has just fallen an hour behind costs one resend, not the SOS', async () => {
  const { world, phone, records, sent } = await startTeacher();
  world.clock.advance(HOUR);

  const sos = await phone.raise();

  expect(await records()).toMatchObject([{ id: sos.id }]);
  expect(sent()).toBe(2);
});

test('an SOS goes out while the live link is down', async () => {
  const { phone, records } = await startTeacher();
  phone.proxy.silence(LINK);
  phone.link.reconnect();

  const sos = await phone.raise();

  expect(phone.link.state.get()).toBe('reconnecting');
  expect(await records()).toMatchObject([{ id: sos.id }]);
});

test('when only the reply is lost, the live link confirms the SOS', async () => {
  const { phone, records } = await startTeacher();
  phone.proxy.holdReplies(SOS);
  const sos = await phone.raise();
  expect(await records()).toMatchObject([{ id: sos.id }]);
});

test('when nothing comes back, the app later learns that the alarm did go out', async () => {
  const { phone, records, sent } = await startTeacher();
  phone.proxy.holdReplies();
  await expect(phone.raise()).rejects.toMatchObject({ code: 'timeout' });
  expect(phone.lostReplies.wentOut.get()).toBeNull();

  phone.proxy.mend();
  phone.proxy.silence(LINK);
  phone.proxy.cut();

  const [{ id }] = await records();
  await waitUntil(() =>
    expect(phone.lostReplies.wentOut.get()).toMatchObject({
      id,
      status: 'open',
    })
  );
  expect(sent()).toBe(1);
});

test('trying again after a lost reply makes no second emergency, but a further SOS does', async () => {
  const { world, phone, records } = await startTeacher();
  phone.proxy.holdReplies();
  const first = phone.raise().catch(error => error.code);
  await waitUntil(async () => expect(await records()).toHaveLength(1));
  phone.proxy.cut();
  expect(await first).toMatch(/unreachable|timeout/);
  await phone.linkIs('reconnecting');
  await world.settle();
  phone.proxy.mend();
  phone.proxy.holdReplies(/^GET/);

  await phone.raise();
  expect(await records()).toHaveLength(1);

  await phone.raise();
  expect(await records()).toHaveLength(2);
});

test('an SOS that met no server is not sent when the server returns', async () => {
  const { world, phone, records } = await startTeacher();
  await world.stop();
  await expect(phone.raise()).rejects.toMatchObject({ code: 'unreachable' });
  await phone.linkIs('reconnecting');

  await world.start();
  await phone.linkIs('live');
  await phone.loader.sync();

  expect(await records()).toEqual([]);
  expect(phone.lostReplies.wentOut.get()).toBeNull();
});
