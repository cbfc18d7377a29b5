import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Muted } from '@/components/Muted';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { StaffMember } from '@/contract/member';
import { useApiCommand } from '@/hooks/useApiCommand';

interface Props {
  person: StaffMember;
  onClose: () => void;
}

export function RestoreDialog({
  person: { id, displayName: name, email },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const restore = useApiCommand('POST /members/:id/restore');
  return (
    <ConfirmDialog
      title={t('staff.restore.title', { name })}
      message={t(
        email ? 'staff.standingHelp.removed' : 'staff.restore.noAccount'
      )}
      confirmLabel={t('staff.restore.action')}
      onClose={onClose}
      onConfirm={async () => {
        const { active } = await restore.mutateAsync({ params: { id } });
        say(
          t(active ? 'staff.restore.done' : 'staff.restore.mayJoin', { name })
        );
      }}
    >
      {email && <Muted>{email}</Muted>}
    </ConfirmDialog>
  );
}
