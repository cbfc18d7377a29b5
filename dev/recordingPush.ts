import { randomUUID } from 'node:crypto';
import type { PushPayload } from '@/contract/push';
import type { Delivery, PushGateway, PushOptions } from '@/server/ports';
import { actOut, type Fault } from './fault';

export interface RecordedPush {
  handle: string;
  memberId: string;
  payload: PushPayload;
  options: PushOptions;
  delivered: boolean;
}

export interface RecordingPush extends PushGateway {
  /** Oldest first. */
  sends: RecordedPush[];
  /** From now on, sends to this handle are reported as failed. */
  failHandle(handle: string): void;
  /** Breaks `send` for every handle. */
  setFault(fault: Fault | null): void;
}

/** Records each send, and reports it delivered unless told otherwise. */
export function createRecordingPush(): RecordingPush {
  const sends: RecordedPush[] = [];
  const failing = new Set<string>();
  const listeners: ((delivery: Delivery) => void)[] = [];
  let fault: Fault | null = null;

  return {
    sends,
    // The handle names its member, because it outlives this process.
    register: memberId => `${memberId}/${randomUUID()}`,
    async send(handle, payload, options) {
      if (fault) await actOut(fault);
      const [memberId] = handle.split('/');
      const delivered = !failing.has(handle);
      sends.push({ handle, memberId, payload, options, delivered });
      queueMicrotask(() =>
        listeners.forEach(listener => listener({ handle, payload, delivered }))
      );
    },
    onDelivery: listener => void listeners.push(listener),
    failHandle: handle => void failing.add(handle),
    setFault(next) {
      fault = next;
    },
  };
}
