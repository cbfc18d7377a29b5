import type { ReactElement } from 'react';
import { useFailureText } from '@/hooks/useFailureText';
import { Notice } from './Notice';

/** Says why a call failed, or nothing if none did. */
export function FailureNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const failureText = useFailureText();
  return error ? <Notice tone="danger">{failureText(error)}</Notice> : null;
}
