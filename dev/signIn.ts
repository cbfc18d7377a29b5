import { createApiClient } from './apiClient';
import type { Mailbox } from './mailbox';

export interface SignIn {
  /** Asks for a sign-in mail as the app does, and answers with its link. */
  requestLink(email: string): Promise<string>;
  /** Answers with the session token. */
  signIn(email: string): Promise<string>;
}

/** The real sign-in, done by someone who can read the mailbox. */
export function signInThrough(origin: string, mailbox: Mailbox): SignIn {
  const api = createApiClient(origin);

  async function requestLink(email: string): Promise<string> {
    await api('POST /auth/codes', { body: { email } });
    return mailbox.linkFor(email)!;
  }

  return {
    requestLink,
    async signIn(email) {
      await requestLink(email);
      const body = { email, code: mailbox.codeFor(email)! };
      return (await api('POST /auth/session', { body })).token;
    },
  };
}
