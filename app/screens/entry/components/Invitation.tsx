import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Button } from '@/components/Button';
import { FailureNotice } from '@/components/FailureNotice';
import { Panel } from '@/components/Panel';
import type { Me } from '@/contract/account';
import { useApiCommand } from '@/hooks/useApiCommand';

/** A school has imported this address, and its owner says whether to join. */
export function Invitation({
  memberId,
  schoolName,
  displayName,
}: Me['invitations'][number]): ReactElement {
  const { t } = useTranslation();
  const accept = useApiCommand('POST /invitations/:id/accept');
  return (
    <Panel icon="school" title={schoolName}>
      <Text variant="bodyMedium">
        {t('entry.invitation.message', { name: displayName })}
      </Text>
      <FailureNotice error={accept.error} />
      <Button
        icon="check"
        loading={accept.isPending}
        onPress={() => accept.mutate({ params: { id: memberId } })}
      >
        {t('entry.invitation.confirm')}
      </Button>
    </Panel>
  );
}
