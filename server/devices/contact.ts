import { canSound } from '@/contract/canSound';
import type { DevicePlatform } from '@/contract/vocabulary';
import type { ServerContext } from '../context';

/** Few enough that a restart's wave of reconnects never holds up an SOS. */
const SAVED_PER_TICK = 250;

/** Follows devices as their links come and go. */
export function trackContact({
  db,
  clock,
  live,
  rescues,
  scheduler,
}: ServerContext): void {
  const unsaved = new Map<string, number>();
  live.onPresence(({ sessionId }) => unsaved.set(sessionId, clock.now()));

  scheduler.every('device contact', 0, () => {
    const batch = [...unsaved].slice(0, SAVED_PER_TICK);
    if (!batch.length) return;
    const devices = db.transaction(() =>
      batch.flatMap(([sessionId, at]) =>
        db.all<{
          sessionId: string;
          memberId: string;
          schoolId: string;
          platform: DevicePlatform;
          problems: string;
          updatedAt: number;
        }>(
          `UPDATE devices SET updatedAt = ? WHERE sessionId = ?
           RETURNING sessionId, memberId, platform, problems, updatedAt,
             (SELECT schoolId FROM members WHERE members.id = memberId) AS schoolId`,
          at,
          sessionId
        )
      )
    );
    batch.forEach(([sessionId]) => unsaved.delete(sessionId));

    for (const {
      sessionId,
      memberId,
      schoolId,
      platform,
      problems,
      updatedAt,
    } of devices) {
      if (
        live.isConnected(sessionId) &&
        canSound({ platform, problems: JSON.parse(problems) })
      ) {
        rescues.reached(schoolId, memberId, updatedAt);
      }
    }
    for (const schoolId of new Set(devices.map(device => device.schoolId))) {
      live.changed(schoolId, ['readiness'], 'administrators');
    }
  });
}
