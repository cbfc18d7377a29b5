import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import * as z from 'zod';
import { FormDialog } from '@/components/FormDialog';
import { Notice } from '@/components/Notice';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Site } from '@/contract/site';
import { useApiCommand } from '@/hooks/useApiCommand';
import type { Office } from '@/hooks/useOffice';
import { SiteSelect } from '../SiteSelect';

interface Props {
  site: Site;
  office: Office;
  onClose: () => void;
}

export function ArchiveDialog({
  site: { id, name },
  office,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const archive = useApiCommand('POST /sites/:id/archive');
  const others = office.sites.filter(site => site.id !== id);
  const people = office.staff.filter(person => person.mainSiteId === id).length;
  const shifts = office.shifts.filter(shift => shift.siteId === id).length;
  return (
    <FormDialog
      title={t('sites.archive.title', { name })}
      schema={z.object({
        moveToSiteId: z.string().min(people ? 1 : 0, 'required'),
      })}
      initial={{ moveToSiteId: others.length === 1 ? others[0].id : '' }}
      submitLabel={t('sites.archive.action')}
      onClose={onClose}
      onSubmit={async ({ moveToSiteId }) => {
        await archive.mutateAsync({
          params: { id },
          body: { moveToSiteId: moveToSiteId || undefined },
        });
        say(t('sites.archive.done', { name }));
      }}
    >
      {({ field }) => (
        <>
          <Text variant="bodyLarge">{t('sites.archive.message')}</Text>
          {people > 0 && (
            <SiteSelect
              label={t('sites.archive.moveTo', { count: people })}
              hint={t('sites.archive.moveHelp')}
              sites={others}
              {...field('moveToSiteId')}
            />
          )}
          {shifts > 0 && (
            <Notice tone="warning">
              {t('sites.archive.shifts', { count: shifts })}
            </Notice>
          )}
        </>
      )}
    </FormDialog>
  );
}
