import type { PushPayload } from '@/contract/push';
import type { Db } from '../database/db';
import type { Live } from './live';

/** The server's open connections, for a gateway that delivers over them. */
export interface DeviceLinks {
  /** Answers whether the device confirmed receipt in time. */
  deliver(
    handle: string,
    payload: PushPayload,
    timeoutMs: number
  ): Promise<boolean>;
}

export function createDeviceLinks(db: Db, live: Live): DeviceLinks {
  return {
    deliver: (handle, payload, timeoutMs) =>
      new Promise(resolve => {
        const device = db.get<{ sessionId: string }>(
          'SELECT sessionId FROM devices WHERE pushHandle = ?',
          handle
        );
        const sockets = device ? live.socketsOf(device.sessionId) : [];
        let waiting = sockets.length;
        if (!waiting) resolve(false);
        for (const socket of sockets) {
          socket.timeout(timeoutMs).emit('push', payload, silence => {
            if (!silence || --waiting === 0) resolve(!silence);
          });
        }
      }),
  };
}
