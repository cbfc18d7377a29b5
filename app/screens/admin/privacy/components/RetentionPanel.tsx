import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Muted } from '@/components/Muted';
import { Panel } from '@/components/Panel';
import { Select } from '@/components/Select';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useMe } from '@/hooks/useMe';

const USUAL_MONTHS = [1, 3, 6, 12, 24, 36, 60, 120];

export function RetentionPanel(): ReactElement {
  const { t } = useTranslation();
  const { retentionMonths } = useMe().school;
  const snackbar = useSnackbar();
  const impact = useApiCommand('GET /retention/impact', { refresh: false });
  const retention = useApiCommand('PUT /retention');
  const [shortening, setShortening] = useState<{
    months: number;
    affected: number;
  }>();
  const period = (count: number): string =>
    t('privacy.retention.months', { count });

  async function save(months: number): Promise<void> {
    await retention.mutateAsync({ body: { months } });
    snackbar.say(t('privacy.retention.saved', { period: period(months) }));
  }

  async function choose(months: number): Promise<void> {
    if (months > retentionMonths) await save(months);
    if (months < retentionMonths)
      setShortening({
        months,
        ...(await impact.mutateAsync({ query: { months } })),
      });
  }

  return (
    <Panel icon="delete-clock-outline" title={t('privacy.retention.title')}>
      <Muted>{t('privacy.retention.help')}</Muted>
      <Select
        label={t('privacy.retention.label')}
        options={[...new Set([...USUAL_MONTHS, retentionMonths])].map(
          value => ({ value, label: period(value) })
        )}
        value={retentionMonths}
        onChange={months => choose(months).catch(snackbar.sayFailure)}
        hint={
          impact.isPending || retention.isPending
            ? t('common.loading')
            : undefined
        }
      />
      {shortening && (
        <ConfirmDialog
          danger={shortening.affected > 0}
          title={t('privacy.retention.shortenTitle', {
            period: period(shortening.months),
          })}
          message={
            shortening.affected
              ? t('privacy.retention.affected', { count: shortening.affected })
              : t('privacy.retention.noneAffected', {
                  period: period(shortening.months),
                })
          }
          confirmLabel={t(
            shortening.affected
              ? 'privacy.retention.erase'
              : 'privacy.retention.shorten'
          )}
          onConfirm={() => save(shortening.months)}
          onClose={() => setShortening(undefined)}
        />
      )}
    </Panel>
  );
}
