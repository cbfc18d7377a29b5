import { useState, type ReactElement } from 'react';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import type { FailedLink } from './hooks/useEntryLink';

export function SignInScreen({
  failedLink,
}: {
  failedLink?: FailedLink;
}): ReactElement {
  const [step, setStep] = useState({
    email: failedLink?.email ?? '',
    // A link that failed for any other reason still holds a good code.
    hasCode:
      !!failedLink &&
      !['codeNotValid', 'invalid'].includes(failedLink.failure.code),
    failedLink,
  });
  const go = (email: string, hasCode: boolean): void =>
    setStep({ email, hasCode, failedLink: undefined });
  return step.hasCode ? (
    <CodeStep {...step} onBack={() => go(step.email, false)} />
  ) : (
    <EmailStep {...step} onSent={email => go(email, true)} />
  );
}
