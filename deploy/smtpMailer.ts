import { createTransport } from 'nodemailer';
import type { Mailer } from '@/server/ports';
import { isLoopback, type Settings } from './settings';

const IMPLICIT_TLS_PORT = 465;
const PATIENCE_MS = 7_000;

/** Sends through the school's own mail server. */
export function createSmtpMailer({
  SMTP_HOST,
  SMTP_PORT,
  SMTP_USER,
  SMTP_PASSWORD,
  MAIL_FROM,
}: Settings): Mailer {
  const transport = createTransport({
    host: SMTP_HOST,
    port: SMTP_PORT,
    secure: SMTP_PORT === IMPLICIT_TLS_PORT,
    // A sign-in code never leaves this machine unencrypted.
    requireTLS: !isLoopback(SMTP_HOST),
    ignoreTLS: isLoopback(SMTP_HOST),
    auth: SMTP_USER ? { user: SMTP_USER, pass: SMTP_PASSWORD } : undefined,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });

  return {
    async send(mail) {
      await transport.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}
