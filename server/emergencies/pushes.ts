import { canSound } from '@/contract/canSound';
import type { AlarmPush } from '@/contract/push';
import type { ServerParts } from '../parts';
import { sendPush } from '../devices/sendPush';
import { deviceByHandle, pushTargets } from '../devices/sql';
import { describeFault } from '../health/describeFault';
import type { Delivery } from '../ports';
import type { Draft } from './draft';
import { createAlarmPayload, createNudgePayload } from './pushPayloads';
import type { PushResult } from './rules/reach';

/** A gateway that reports nothing for this long has not delivered. */
const SILENCE_MS = 10_000;
/** People pushed to in one turn of the event loop, so an SOS can get between. */
const PER_TURN = 25;

/** An alarm on its way to one person. */
interface Attempt {
  payload: AlarmPush;
  memberId: string;
  sentAt: number;
  /** Their devices that can sound and have not been heard of yet. */
  handles: Set<string>;
}

interface Pushes {
  /** Returns at once; the gateway is called afterwards. */
  send(draft: Draft): void;
  stop(): void;
}

export function createPushes(
  {
    db,
    push,
    clock,
    log,
    scheduler,
  }: Pick<ServerParts, 'db' | 'push' | 'clock' | 'log' | 'scheduler'>,
  report: (result: PushResult) => void
): Pushes {
  const attempts = new Map<string, Attempt>();
  const outbox: (() => void)[] = [];
  let stopped = false;

  function conclude(
    { payload, memberId, handles }: Omit<Attempt, 'sentAt'>,
    reached: boolean
  ): void {
    for (const handle of handles) attempts.delete(payload.callOutId + handle);
    report({
      emergencyId: payload.emergencyId,
      callOutId: payload.callOutId,
      memberId,
      reached,
    });
  }

  function hear({ handle, payload, delivered }: Delivery): void {
    if (stopped || payload.type !== 'alarm') return;
    const attempt = attempts.get(payload.callOutId + handle);
    if (attempt) {
      attempts.delete(payload.callOutId + handle);
      attempt.handles.delete(handle);
      if (delivered || !attempt.handles.size) conclude(attempt, delivered);
    } else if (delivered) {
      const device = deviceByHandle(db, handle);
      if (device && canSound(device))
        conclude(
          { payload, memberId: device.memberId, handles: new Set() },
          true
        );
    }
  }

  function ring(memberId: string, payload: AlarmPush): void {
    const devices = pushTargets(db, memberId);
    const handles = new Set(
      devices.filter(canSound).map(device => device.pushHandle)
    );
    const attempt = { payload, memberId, sentAt: clock.now(), handles };
    for (const handle of handles)
      attempts.set(payload.callOutId + handle, attempt);
    if (!handles.size) conclude(attempt, false);
    for (const { pushHandle: handle } of devices) {
      sendPush(push, handle, payload, () =>
        hear({ handle, payload, delivered: false })
      );
    }
  }

  function emptyOutbox(): void {
    if (stopped) return;
    for (const send of outbox.splice(0, PER_TURN)) {
      try {
        send();
      } catch (error) {
        log.error({ fault: describeFault(error) }, 'push failed');
      }
    }
    if (outbox.length) setImmediate(emptyOutbox);
  }

  function post(send: () => void): void {
    if (outbox.push(send) === 1) setImmediate(emptyOutbox);
  }

  push.onDelivery(hear);
  scheduler.every('silent pushes', 0, () => {
    for (const attempt of attempts.values()) {
      if (clock.now() - attempt.sentAt >= SILENCE_MS) conclude(attempt, false);
    }
  });

  return {
    send(draft) {
      for (const { memberId, callOutId } of draft.toRing)
        post(() => ring(memberId, createAlarmPayload(draft, callOutId)));
      for (const nudge of draft.nudges) {
        for (const memberId of nudge.memberIds) {
          post(() =>
            pushTargets(db, memberId).forEach(device =>
              sendPush(
                push,
                device.pushHandle,
                createNudgePayload(draft, nudge)
              )
            )
          );
        }
      }
    },
    stop() {
      stopped = true;
    },
  };
}
