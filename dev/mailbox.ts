import { LIMITS } from '@/contract/limits';
import type { Mail, Mailer } from '@/server/ports';
import { actOut, type Fault } from './fault';

export interface Mailbox extends Mailer {
  /** Oldest first. */
  messages: Mail[];
  /** The sign-in code in the latest mail to this address. */
  codeFor(address: string): string | undefined;
  /** The sign-in link in the latest mail to this address. */
  linkFor(address: string): string | undefined;
  setFault(fault: Fault | null): void;
}

const LINK = /https?:\/\/\S+/;
const CODE = new RegExp(`(?<=[#&]code=)\\d{${LIMITS.signInCode}}`);

export function codeIn(text: string): string | undefined {
  return text.match(CODE)?.[0];
}

export function linkIn(text: string): string | undefined {
  return text.match(LINK)?.[0];
}

/** Keeps mail in memory instead of sending it. */
export function createMailbox(): Mailbox {
  const messages: Mail[] = [];
  let fault: Fault | null = null;

  function latestText(address: string): string {
    const wanted = address.trim().toLowerCase();
    return messages.findLast(mail => mail.to === wanted)?.text ?? '';
  }

  return {
    messages,
    async send(mail) {
      if (fault) await actOut(fault);
      messages.push(mail);
    },
    codeFor: address => codeIn(latestText(address)),
    linkFor: address => linkIn(latestText(address)),
    setFault(next) {
      fault = next;
    },
  };
}
