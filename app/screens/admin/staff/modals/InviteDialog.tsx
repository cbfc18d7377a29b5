import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { InviteCode } from '@/components/InviteCode';
import { Muted } from '@/components/Muted';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useMe } from '@/hooks/useMe';

export function InviteDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const replace = useApiCommand('POST /school/invite-code');
  const [replacing, setReplacing] = useState(false);
  return (
    <>
      <Dialog
        title={t('staff.invite.title')}
        onClose={onClose}
        actions={
          <>
            <Button mode="text" onPress={() => setReplacing(true)}>
              {t('staff.invite.replace')}
            </Button>
            <Button mode="contained-tonal" onPress={onClose}>
              {t('common.done')}
            </Button>
          </>
        }
      >
        <Muted>{t('staff.invite.help')}</Muted>
        {school.inviteCode && (
          <InviteCode
            key={school.inviteCode}
            code={school.inviteCode}
            schoolName={school.name}
          />
        )}
      </Dialog>
      {replacing && (
        <ConfirmDialog
          title={t('staff.invite.replaceTitle')}
          message={t('staff.invite.replaceMessage')}
          confirmLabel={t('staff.invite.replace')}
          onConfirm={() => replace.mutateAsync({})}
          onClose={() => setReplacing(false)}
        />
      )}
    </>
  );
}
