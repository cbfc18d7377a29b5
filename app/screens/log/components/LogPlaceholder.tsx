import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import type { Log } from '@/hooks/useLog';
import { useMe } from '@/hooks/useMe';

/** Says why the Log has no rows to show. */
export function LogPlaceholder({ log }: { log: Log }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useMe().member;

  if (!log.rows) {
    return log.failure ? (
      <ErrorState error={log.failure} onRetry={log.retry} />
    ) : (
      <Loading />
    );
  }
  if (!log.filtered) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('log.empty')}
        message={t(isAdmin ? 'log.emptyAll' : 'log.emptyOwn')}
      />
    );
  }
  const reason = log.staleSince ? 'noSavedMatches' : 'noMatches';
  return (
    <EmptyState
      icon="filter-variant-remove"
      title={t(`log.${reason}`)}
      message={t(`log.${reason}Hint`)}
    />
  );
}
