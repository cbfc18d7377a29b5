import { randomUUID } from 'node:crypto';
import { canSound } from '@/contract/canSound';
import type { Device } from '@/contract/device';
import { TIMING } from '@/contract/limits';
import type { TestPush } from '@/contract/push';
import type { ServerContext } from '../context';
import { describeFault } from '../health/describeFault';
import type { Api, Call } from '../http/api';
import { Refusal, notFound } from '../http/refusal';
import { trackContact } from './contact';
import { sendPush } from './sendPush';
import { deviceOfSession } from './sql';

export function deviceRoutes(api: Api, ctx: ServerContext): void {
  const { db, clock, live, push } = ctx;

  async function newHandle(memberId: string): Promise<string> {
    try {
      return await push.register(memberId);
    } catch (error) {
      ctx.log.error(
        { fault: describeFault(error) },
        'push registration failed'
      );
      throw new Refusal(
        'pushUnavailable',
        'The device could not be registered.'
      );
    }
  }

  function announceDevice(schoolId: string, sessionId: string): Device {
    const device = deviceOfSession(db, sessionId);
    if (!device) throw notFound();
    live.changed(schoolId, ['readiness'], 'administrators');
    return device;
  }

  function saveDevice(
    { member, sessionId, body }: Call<'POST /devices'>,
    pushHandle: string
  ): void {
    db.transaction(() => {
      // A gateway may give a shared phone the handle that it had before.
      db.run(
        'DELETE FROM devices WHERE pushHandle = ? AND sessionId <> ?',
        pushHandle,
        sessionId
      );
      db.run(
        `INSERT INTO devices (id, memberId, sessionId, pushHandle, platform, problems, updatedAt)
         SELECT ?, ?, id, ?, ?, ?, ? FROM sessions WHERE id = ?
         ON CONFLICT (sessionId) DO UPDATE SET memberId = excluded.memberId,
           platform = excluded.platform, problems = excluded.problems, updatedAt = excluded.updatedAt`,
        randomUUID(),
        member.id,
        pushHandle,
        body.platform,
        JSON.stringify([...new Set(body.problems)]),
        clock.now(),
        sessionId
      );
    });
  }

  api.on('POST /devices', async call => {
    const { member, sessionId, body } = call;
    const known = deviceOfSession(db, sessionId);
    // Every reconnect repeats its report, and the link already notes contact.
    const repeated =
      live.isConnected(sessionId) &&
      known?.memberId === member.id &&
      known.platform === body.platform &&
      String(known.problems) === String(body.problems);
    if (!repeated)
      saveDevice(call, known?.pushHandle ?? (await newHandle(member.id)));
    if (live.isConnected(sessionId) && canSound(body))
      ctx.rescues.reached(member.schoolId, member.id, clock.now());
    return announceDevice(member.schoolId, sessionId);
  });

  api.on('POST /devices/test', ({ sessionId }) => {
    if (
      !db.run(
        'UPDATE devices SET testDueAt = ? WHERE sessionId = ?',
        clock.now() + TIMING.testAlarm,
        sessionId
      )
    )
      throw notFound();
  });

  api.on('PUT /devices/test', ({ member, sessionId, body }) => {
    db.run(
      'UPDATE devices SET testedAt = ?, testHeard = ? WHERE sessionId = ?',
      clock.now(),
      Number(body.heard),
      sessionId
    );
    return announceDevice(member.schoolId, sessionId);
  });

  ctx.scheduler.every('test alarms', 0, () => {
    for (const { sessionId, pushHandle } of db.all<{
      sessionId: string;
      pushHandle: string;
    }>(
      'SELECT sessionId, pushHandle FROM devices WHERE testDueAt <= ?',
      clock.now()
    )) {
      db.run(
        'UPDATE devices SET testDueAt = NULL WHERE sessionId = ?',
        sessionId
      );
      const payload: TestPush = { type: 'test', id: randomUUID() };
      live
        .socketsOf(sessionId)
        .forEach(socket => socket.emit('signal', payload));
      sendPush(push, pushHandle, payload);
    }
  });

  trackContact(ctx);
}
