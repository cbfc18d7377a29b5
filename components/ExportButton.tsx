import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { LogFilter } from '@/contract/log';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useServerClock } from '@/hooks/useServerNow';
import { Button } from './Button';

interface Props {
  filter: LogFilter;
  mode: 'text' | 'outlined';
}

export function ExportButton({ filter, mode }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const now = useServerClock();
  const snackbar = useSnackbar();
  const download = useDownload('GET /log.csv');

  function exportLog(): void {
    download.mutate(
      {
        query: { ...filter, language },
        fileName: t('log.fileName', { day: format.day(now()) }),
      },
      {
        onSuccess: () => snackbar.say(t('log.exported')),
        onError: snackbar.sayFailure,
      }
    );
  }

  return (
    <Button
      mode={mode}
      icon="download"
      loading={download.isPending}
      onPress={exportLog}
    >
      {t('log.export')}
    </Button>
  );
}
