import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { lazyPart } from '@/components/lazyPart';
import { useMe } from '@/hooks/useMe';

const InviteCode = lazyPart(
  async () => (await import('@/app/screens/admin')).InviteCode
);

export function NewSchoolDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { school } = useMe();
  if (!school.inviteCode) return null;
  return (
    <Dialog
      title={t('entry.created.title')}
      onClose={onClose}
      actions={<Button onPress={onClose}>{t('common.done')}</Button>}
    >
      <Text variant="bodyMedium">{t('entry.created.message')}</Text>
      <InviteCode code={school.inviteCode} schoolName={school.name} />
    </Dialog>
  );
}
