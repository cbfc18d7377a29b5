import { setTimeout as sleep } from 'node:timers/promises';
import { seedCrowd, startCrowd } from '@/bench/support/crowd';
import { Phone, connectAll } from '@/bench/support/phone';
import { seedSchool } from '@/bench/support/seedSchool';
import { timeSos } from '@/bench/support/timeSos';
import { installAidbell, keep } from '../support/installation';
import { scaled } from '../support/scale';
import { startTeam } from '../support/team';

const CLIENTS = scaled(200, 10_000);

test(`an SOS gets through while ${CLIENTS} clients reconnect after a crash`, async () => {
  const aidbell = await installAidbell();
  const people = aidbell.seed(db => seedCrowd(db, CLIENTS));
  const school = aidbell.seed(db => seedSchool(db, { staff: 5 }));
  await aidbell.start();
  const crowd = keep(await startCrowd(aidbell.origin, people));

  await aidbell.stop('SIGKILL');
  while (await crowd.online()) await sleep(50);
  await aidbell.start();

  const responders = (await connectAll(aidbell.origin, school.staff)).map(keep);
  const deadline = Date.now() + 240_000;
  do {
    // On a new connection, which queues behind the crowd's. An SOS expires
    // after 5 s, so a slower one fails here.
    const requester = new Phone(aidbell.origin, school.teacher, false);
    const { id, times } = await timeSos({ requester, responders });
    expect(times).toHaveLength(responders.length);
    await requester.call(`POST /emergencies/${id}/cancel`);
    await sleep(200);
  } while ((await crowd.online()) < CLIENTS && Date.now() < deadline);
  expect(await crowd.online()).toBe(CLIENTS);
}, 400_000);

test('a client that never reads is dropped before much piles up for it', async () => {
  const { world, teacher, bea, ben } = await startTeam();
  const { live } = world.server.context;
  await ben.connect();
  const deaf = keep(
    await new Phone(world.origin, { ...bea.member, token: bea.token }).connect()
  );
  deaf.socket.pause();
  const [{ conn }] = live.socketsOf(bea.sessionId);

  // About 10 KB, so that the system's own buffers soon fill.
  const topics = Array(1000).fill('members');
  let mostHeld = 0;
  for (let sent = 0; sent < 20_000 && live.isConnected(bea.sessionId); sent++) {
    live.emit([bea.member], 'school.changed', { topics });
    // It answers heartbeats unread, so they cannot be what drops it.
    if (sent % 100 === 0) deaf.socket.send('3');
    await new Promise(setImmediate);
    mostHeld = Math.max(
      mostHeld,
      conn.writeBuffer.length * 10_000 + conn.request.socket.writableLength
    );
  }

  expect(live.isConnected(bea.sessionId)).toBe(false);
  expect(mostHeld).toBeGreaterThan(0);
  expect(mostHeld).toBeLessThan(3_000_000);
  await teacher.raise();
  await world.settle();
  expect(ben.heard('alert.created')).toHaveLength(1);
});
