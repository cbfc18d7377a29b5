import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionFailure, toFailure } from '@/hooks/failure';
import { useFailureText } from '@/hooks/useFailureText';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const offline = isConnectionFailure(toFailure(error));
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-circle-outline'}
      tone="warning"
      title={t(offline ? 'common.offline' : 'common.loadFailed')}
      message={failureText(error)}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  );
}
