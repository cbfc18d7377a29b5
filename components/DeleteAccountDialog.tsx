import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useSession } from '@/hooks/useSession';
import { ConfirmDialog } from './ConfirmDialog';

export function DeleteAccountDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const deletion = useApiCommand('DELETE /me', { refresh: false });
  return (
    <ConfirmDialog
      danger
      title={t('settings.deleteTitle')}
      message={t('settings.deleteMessage')}
      confirmLabel={t('settings.deleteAccount')}
      onConfirm={() => deletion.mutateAsync({}).then(signOut)}
      onClose={onClose}
    />
  );
}
