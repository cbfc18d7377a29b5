import type { Language } from '@/contract/vocabulary';
import en from '@/locales/en/mail';
import it from '@/locales/it/mail';
import type { Mail } from '../ports';
import { CODE_MINUTES } from './codes';

export function signInMail(
  email: string,
  code: string,
  language: Language,
  publicUrl: string
): Mail {
  const words = { en, it }[language];
  // A fragment never reaches a server, so no proxy can log the code.
  const link = `${publicUrl}/app/sign-in#${new URLSearchParams({ email, code })}`;
  return {
    to: email,
    subject: words.signInSubject,
    text: [
      words.signInCode.replace('{{code}}', code),
      `${words.signInLink}\n${link}`,
      words.signInLimit.replace('{{minutes}}', String(CODE_MINUTES)),
    ].join('\n\n'),
  };
}
