import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconCard } from '@/components/IconCard';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Site } from '@/contract/site';
import { toFailure } from '@/hooks/failure';
import { useApiCommand } from '@/hooks/useApiCommand';

export function ArchivedSite({
  site: { id, name },
}: {
  site: Site;
}): ReactElement {
  const { t } = useTranslation();
  const { say, sayFailure } = useSnackbar();
  const restore = useApiCommand('POST /sites/:id/restore');

  async function putBack(): Promise<void> {
    try {
      await restore.mutateAsync({ params: { id } });
      say(t('sites.restored', { name }));
    } catch (error) {
      if (toFailure(error).fields?.name) say(t('sites.nameTaken', { name }));
      else sayFailure(error);
    }
  }

  return (
    <IconCard
      icon="archive"
      tone="neutral"
      title={name}
      subtitle={t('sites.archived')}
      trailing={
        <Button
          mode="text"
          aria-label={`${t('sites.restore')} ${name}`}
          loading={restore.isPending}
          onPress={putBack}
        >
          {t('sites.restore')}
        </Button>
      }
    />
  );
}
