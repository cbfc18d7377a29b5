import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@/components/FailureNotice';
import { FormDialog } from '@/components/FormDialog';
import { Notice } from '@/components/Notice';
import { Select } from '@/components/Select';
import { TextField } from '@/components/TextField';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { LIMITS } from '@/contract/limits';
import { schoolBody } from '@/contract/school';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';

export function SchoolDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const { name, timeZone } = useMe().school;
  const zones = useApiQuery('GET /time-zones');
  const save = useApiCommand('PATCH /school');
  const options = [...new Set([timeZone, ...(zones.data?.rows ?? [])])].map(
    zone => ({ value: zone, label: zone.replaceAll('_', ' ') })
  );
  return (
    <FormDialog
      title={t('school.edit')}
      schema={schoolBody}
      initial={{ name, timeZone }}
      onClose={onClose}
      onSubmit={async body => {
        await save.mutateAsync({ body });
        say(t('common.saved'));
      }}
    >
      {({ field, values }) => (
        <>
          <TextField
            label={t('school.name')}
            maxLength={LIMITS.name}
            {...field('name')}
          />
          <Select
            label={t('school.timeZone')}
            icon="earth"
            options={options}
            {...field('timeZone')}
          />
          {values.timeZone !== timeZone && (
            <Notice tone="warning">{t('school.zoneWarning')}</Notice>
          )}
          {!zones.data && <FailureNotice error={zones.error} />}
        </>
      )}
    </FormDialog>
  );
}
