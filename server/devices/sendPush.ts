import type { PushPayload } from '@/contract/push';
import type { PushGateway, PushOptions } from '../ports';

const ALARM: PushOptions = { channel: 'alarm', sound: 'alarm.wav' };
const NUDGE: PushOptions = { channel: 'nudge', sound: 'nudge.wav' };

/** Never waits for the gateway. */
export function sendPush(
  push: PushGateway,
  handle: string,
  payload: PushPayload,
  onFailure: () => void = () => {}
): void {
  Promise.resolve(
    push.send(handle, payload, payload.type === 'nudge' ? NUDGE : ALARM)
  ).catch(onFailure);
}
