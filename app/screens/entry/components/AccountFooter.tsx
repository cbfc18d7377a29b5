import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { DeleteAccountDialog } from '@/components/DeleteAccountDialog';
import { Muted } from '@/components/Muted';
import { useSession } from '@/hooks/useSession';

export function AccountFooter({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [deleting, setDeleting] = useState(false);
  return (
    <View>
      <Muted variant="bodySmall" style={styles.who}>
        {t('entry.signedInAs', { email })}
      </Muted>
      <View style={styles.actions}>
        <Button mode="text" onPress={signOut}>
          {t('settings.signOut')}
        </Button>
        <Button mode="text" onPress={() => setDeleting(true)}>
          {t('settings.deleteAccount')}
        </Button>
      </View>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  who: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
