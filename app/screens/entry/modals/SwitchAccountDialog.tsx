import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSession } from '@/hooks/useSession';
import type { Credentials } from '../links';

interface Props {
  link: Credentials;
  onClose: () => void;
}

export function SwitchAccountDialog({
  link: { email, code },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { me, signIn } = useSession();
  return (
    <ConfirmDialog
      title={t('entry.switch.title')}
      message={t('entry.switch.message', { email, current: me?.user.email })}
      confirmLabel={t('entry.switch.confirm')}
      onConfirm={() => signIn(email, code)}
      onClose={onClose}
    />
  );
}
