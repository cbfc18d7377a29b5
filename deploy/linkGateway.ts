import { randomUUID } from 'node:crypto';
import { TIMING } from '@/contract/limits';
import type { Delivery, PushGateway } from '@/server/ports';
import type { DeviceLinks } from '@/server/realtime/deviceLinks';

/**
 * Pushes over the connections that devices keep to this server. The links are
 * asked for late, because the server is made with its gateway in hand.
 */
export function createLinkGateway(links: () => DeviceLinks): PushGateway {
  const listeners: ((delivery: Delivery) => void)[] = [];

  return {
    register: () => randomUUID(),
    async send(handle, payload) {
      const delivered = await links().deliver(handle, payload, TIMING.receipt);
      listeners.forEach(listener => listener({ handle, payload, delivered }));
    },
    onDelivery: listener => void listeners.push(listener),
  };
}
