import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { PeoplePicker } from '@/components/PeoplePicker';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { bulkEditBody, type StaffMember } from '@/contract/member';
import { useApiCommand } from '@/hooks/useApiCommand';

interface Props {
  newcomers: StaffMember[];
  onClose: () => void;
}

export function ConfirmNewDialog({ newcomers, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const confirm = useApiCommand('PATCH /members');
  return (
    <FormDialog
      title={t('staff.newcomers.title')}
      scroll={false}
      schema={bulkEditBody}
      initial={{ memberIds: [] as string[] }}
      submitLabel={t('staff.confirm')}
      onClose={onClose}
      onSubmit={async body => {
        await confirm.mutateAsync({ body });
        say(t('staff.newcomers.done', { count: body.memberIds.length }));
      }}
    >
      {({ field }) => (
        <PeoplePicker
          label={t('staff.newcomers.title')}
          hint={t('staff.newcomers.help')}
          people={newcomers.map(({ id, displayName, email }) => ({
            id,
            name: displayName,
            detail: email ?? '',
          }))}
          {...field('memberIds')}
        />
      )}
    </FormDialog>
  );
}
