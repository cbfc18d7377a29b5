import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SPACE } from '@/constants/theme';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Emergency } from '@/contract/emergency';
import { useDevice } from '@/hooks/useDevice';
import { useEmergencyCommand } from '@/hooks/useEmergencyCommand';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useServerClock } from '@/hooks/useServerNow';
import { RedactDialog } from '../modals/RedactDialog';
import { printout } from '../printout';
import { typedTexts } from '../typedTexts';

export function ReportActions({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const format = useFormat();
  const now = useServerClock();
  const device = useDevice();
  const snackbar = useSnackbar();
  const navigation = useNavigation();
  const fetchForPrint = useEmergencyCommand('POST /emergencies/:id/printouts');
  const [redacting, setRedacting] = useState(false);
  const { id } = emergency;
  const texts = typedTexts(emergency, t);

  async function print(): Promise<void> {
    const latest = await fetchForPrint.mutateAsync({ params: { id } });
    await device.printHtml(printout(latest, { me, now: now(), t, format }));
  }

  return (
    <View style={styles.actions}>
      <Button
        mode="contained-tonal"
        icon="printer"
        loading={fetchForPrint.isPending}
        onPress={() => print().catch(snackbar.sayFailure)}
        style={styles.action}
      >
        {t('log.detail.print')}
      </Button>
      {me.member.isAdmin && texts.length > 0 && (
        <Button
          mode="outlined"
          icon="eraser"
          onPress={() => setRedacting(true)}
          style={styles.action}
        >
          {t('privacy.redact.title')}
        </Button>
      )}
      {me.member.isAdmin && emergency.drill && (
        <Button
          mode="outlined"
          icon="timer-check-outline"
          onPress={() => navigation.navigate('Scorecard', { id })}
          style={styles.action}
        >
          {t('drills.scorecard')}
        </Button>
      )}
      {redacting && (
        <RedactDialog
          emergencyId={id}
          texts={texts}
          onClose={() => setRedacting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
});
