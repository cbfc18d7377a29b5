import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Fact } from '@/components/Fact';
import { IconCard } from '@/components/IconCard';
import { Tag } from '@/components/Tag';
import { LEVEL_ICONS, SPACE } from '@/constants/theme';
import type { Drill } from '@/contract/drill';
import { useFormat } from '@/hooks/useFormat';
import { RESULT_LOOKS } from '../looks';

export function DrillCard({ drill }: { drill: Drill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, level, siteName, createdAt, result, reached, alerted, stages } =
    drill;

  return (
    <IconCard
      icon={LEVEL_ICONS[level]}
      tone={level}
      title={t(`vocabulary.level.${level}`)}
      subtitle={`${format.dateTime(createdAt)} · ${siteName}`}
      onPress={() => navigation.navigate('Scorecard', { id })}
      style={styles.card}
    >
      <Tag {...RESULT_LOOKS[result]} label={t(`drills.result.${result}`)} />
      <View style={styles.figures}>
        <Fact label={t('drills.reached')} value={`${reached}/${alerted}`} />
        {stages
          .filter(({ stage }) => stage === 'arrived' || stage === 'aed')
          .map(({ stage, seconds }) => (
            <Fact
              key={stage}
              label={t(`drills.stage.${stage}`)}
              value={seconds === null ? '–' : format.stopwatch(seconds * 1000)}
            />
          ))}
      </View>
    </IconCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl },
});
