import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants/theme';
import { allowedActions } from '@/contract/rescueRules';
import { useMe } from '@/hooks/useMe';
import { useSetAlarmAside, type RingingAlarm } from '@/hooks/useRingingAlarms';
import type { Answer } from '../hooks/useAnswer';

export function AlarmAnswers({
  alarm: { emergency, role },
  answer,
}: {
  alarm: RingingAlarm;
  answer: Answer;
}): ReactElement {
  const { t } = useTranslation();
  const setAside = useSetAlarmAside();
  const can = allowedActions(emergency, useMe().member);
  return (
    <>
      {answer.failure && (
        <Notice
          tone="danger"
          title={t('alarm.notSent')}
          action={{
            label: t('alarm.silence'),
            onPress: () => setAside(emergency.id),
          }}
        >
          {t('alarm.goAnyway')}
        </Notice>
      )}
      <Button
        large
        tone="success"
        icon="check-bold"
        {...answer.button('accept')}
        style={styles.accept}
      >
        <Text style={styles.loud}>{t('emergency.action.accept')}</Text>
      </Button>
      {role === 'aed' && can['job.aed'] && !emergency.medicine && (
        <Button
          mode="contained-tonal"
          tone="success"
          icon="heart-flash"
          {...answer.button('job.aed')}
        >
          {t('alarm.bringAed')}
        </Button>
      )}
      <Button
        mode="outlined"
        tone="neutral"
        icon="close"
        {...answer.button('decline')}
        style={styles.decline}
      >
        {t('emergency.action.decline')}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  accept: { minHeight: 96 },
  loud: { fontSize: 32, lineHeight: 40 },
  decline: { alignSelf: 'center', minWidth: 160, marginTop: SPACE.lg },
});
