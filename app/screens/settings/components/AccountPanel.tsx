import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DeleteAccountDialog } from '@/components/DeleteAccountDialog';
import { Muted } from '@/components/Muted';
import { Panel } from '@/components/Panel';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useMe } from '@/hooks/useMe';
import { useSession } from '@/hooks/useSession';

export function AccountPanel(): ReactElement {
  const { t } = useTranslation();
  const { user, school } = useMe();
  const { signOut } = useSession();
  const leave = useApiCommand('DELETE /me/membership');
  const [asking, setAsking] = useState<'signOut' | 'leave' | 'delete'>();
  const close = (): void => setAsking(undefined);
  return (
    <Panel icon="key-variant" title={t('settings.account')}>
      <Muted>{t('entry.signedInAs', { email: user.email })}</Muted>
      <Button
        mode="outlined"
        icon="logout"
        onPress={() => setAsking('signOut')}
      >
        {t('settings.signOut')}
      </Button>
      <View style={styles.grave}>
        <Button mode="text" tone="danger" onPress={() => setAsking('leave')}>
          {t('settings.leave')}
        </Button>
        <Button mode="text" tone="danger" onPress={() => setAsking('delete')}>
          {t('settings.deleteAccount')}
        </Button>
      </View>
      {asking === 'signOut' && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={close}
        />
      )}
      {asking === 'leave' && (
        <ConfirmDialog
          danger
          title={t('settings.leaveTitle')}
          message={t('settings.leaveMessage', { school: school.name })}
          confirmLabel={t('settings.leave')}
          onConfirm={() => leave.mutateAsync({})}
          onClose={close}
        />
      )}
      {asking === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grave: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
