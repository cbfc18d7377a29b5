import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useRingingAlarms } from '@/hooks/useRingingAlarms';
import { useTestAlarm } from '@/hooks/useTestAlarm';

/** Asks on whatever screen is open, and gives way to a real alarm. */
export function TestAlarmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { say, sayFailure } = useSnackbar();
  const { phase, answer } = useTestAlarm();
  const alarms = useRingingAlarms();
  if (phase === 'idle' || phase === 'waiting' || alarms.length > 0) return null;

  function reply(heard: boolean): void {
    answer(heard).then(
      () => say(t(heard ? 'settings.test.passed' : 'settings.test.failed')),
      sayFailure
    );
  }

  return (
    <Dialog
      title={t('settings.test.question')}
      actions={
        <>
          <Button mode="outlined" onPress={() => reply(false)}>
            {t('common.no')}
          </Button>
          <Button icon="check" onPress={() => reply(true)}>
            {t('settings.test.heard')}
          </Button>
        </>
      }
    >
      <Text variant="bodyLarge">{t(`settings.test.${phase}`)}</Text>
    </Dialog>
  );
}
