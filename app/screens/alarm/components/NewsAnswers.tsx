import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FailureNotice } from '@/components/FailureNotice';
import { ROLE_ICONS, SPACE } from '@/constants/theme';
import type { RescueAction } from '@/contract/rescueRules';
import type { JobKind } from '@/contract/vocabulary';
import type { Answer } from '../hooks/useAnswer';
import type { News } from '../hooks/useNews';

interface Props {
  news: News;
  /** Missing once the emergency has ended. */
  can?: Record<RescueAction, boolean>;
  jobs: JobKind[];
  answer: Answer;
  onDismiss: () => void;
}

export function NewsAnswers({
  news,
  can,
  jobs,
  answer,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function open(): void {
    onDismiss();
    navigation.navigate('Emergency', { id: news.emergencyId });
  }

  return (
    <>
      <FailureNotice error={answer.failure} />
      {jobs.map(kind => (
        <Button
          key={kind}
          large
          tone="success"
          icon={ROLE_ICONS[kind]}
          {...answer.button(`job.${kind}`)}
        >
          {t(`emergency.job.${kind}.take`)}
        </Button>
      ))}
      <View style={styles.row}>
        {can?.coming && news.kind !== 'allClear' && (
          <Button
            mode="contained-tonal"
            tone="success"
            icon="run-fast"
            {...answer.button('coming')}
            style={styles.share}
          >
            {t('emergency.action.coming')}
          </Button>
        )}
        {can?.decline && jobs.length > 0 && (
          <Button
            mode="outlined"
            tone="neutral"
            {...answer.button('decline')}
            style={styles.share}
          >
            {t('emergency.action.withdraw')}
          </Button>
        )}
      </View>
      <View style={styles.row}>
        {can && (
          <Button mode="outlined" onPress={open} style={styles.share}>
            {t('emergency.open')}
          </Button>
        )}
        <Button
          mode="outlined"
          tone="neutral"
          onPress={onDismiss}
          style={styles.share}
        >
          {t('alarm.news.dismiss')}
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  share: { flexGrow: 1 },
});
