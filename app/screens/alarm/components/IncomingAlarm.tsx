import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Timer } from '@/components/emergency/Timer';
import { Heading } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import { LEVEL_ICONS, SPACE, useAppTheme } from '@/constants/theme';
import { useActiveEmergencies } from '@/hooks/useActiveEmergencies';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMe } from '@/hooks/useMe';
import type { RingingAlarm } from '@/hooks/useRingingAlarms';
import { useAnswer } from '../hooks/useAnswer';
import { AlarmAnswers } from './AlarmAnswers';
import { AlarmFrame } from './AlarmFrame';
import { AlarmTabs } from './AlarmTabs';
import { AlarmTask } from './AlarmTask';
import { BigPlace } from './BigPlace';

interface Props {
  alarm: RingingAlarm;
  alarms: RingingAlarm[];
  onShow: (key: string) => void;
}

export function IncomingAlarm({ alarm, alarms, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useMe();
  const { emergency } = alarm;
  const { id, medicine, drill, siteName, note } = emergency;
  const answer = useAnswer(id);
  const busy = useActiveEmergencies().emergencies.some(
    other => other.id !== id && other.handlerId === member.id
  );

  // Anyone nearby can read this screen, so it never hints at medicine.
  const level = medicine ? null : emergency.level;
  const title = level ? t(`vocabulary.level.${level}`) : t('alarm.sos');
  const tone = drill ? 'drill' : (level ?? 'danger');
  const colors = useAppTheme().tones[tone];
  const color = colors.onSolid;
  useAnnouncement(
    [t(drill ? 'common.drill' : 'alarm.label'), title, siteName, note].join(
      '. '
    )
  );

  return (
    <AlarmFrame
      tone={tone}
      drill={drill}
      onTouch={answer.markSeen}
      answers={<AlarmAnswers alarm={alarm} answer={answer} />}
    >
      {alarms.length > 1 && (
        <AlarmTabs
          alarms={alarms}
          shown={alarm}
          colors={colors}
          onShow={onShow}
        />
      )}
      <View style={styles.header}>
        <Icon
          source={level ? LEVEL_ICONS[level] : 'alarm-light'}
          size={36}
          color={color}
        />
        <Heading
          level={1}
          variant="titleLarge"
          style={[styles.title, { color }]}
        >
          {title}
        </Heading>
        <Timer emergency={emergency} color={color} />
      </View>
      {busy && <Notice tone="warning">{t('alarm.another')}</Notice>}
      <BigPlace emergency={emergency} color={color} />
      {!medicine && <AlarmTask alarm={alarm} color={color} />}
    </AlarmFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.md,
  },
  title: { flex: 1 },
});
