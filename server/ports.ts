import type { PushPayload } from '@/contract/push';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface PushOptions {
  channel: 'alarm' | 'nudge';
  sound: string;
}

export interface Delivery {
  handle: string;
  payload: PushPayload;
  delivered: boolean;
}

export interface PushGateway {
  /** Gives a new handle for one of this member's devices. */
  register(memberId: string): string | Promise<string>;
  /** A throw or a rejection counts as a failed delivery. */
  send(
    handle: string,
    payload: PushPayload,
    options: PushOptions
  ): void | Promise<void>;
  /** Reports each send's result. Ten seconds of silence count as a failure. */
  onDelivery(listener: (delivery: Delivery) => void): void;
}
