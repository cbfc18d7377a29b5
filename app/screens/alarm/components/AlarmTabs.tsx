import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET, type ToneColors } from '@/constants/theme';
import type { RingingAlarm } from '@/hooks/useRingingAlarms';

interface Props {
  alarms: RingingAlarm[];
  shown: RingingAlarm;
  colors: ToneColors;
  onShow: (key: string) => void;
}

export function AlarmTabs({
  alarms,
  shown,
  colors: { solid, onSolid },
  onShow,
}: Props): ReactElement {
  const { t } = useTranslation();
  const total = alarms.length;
  return (
    <View
      role="tablist"
      aria-label={t('alarm.several', { total })}
      style={styles.tabs}
    >
      {alarms.map(({ key, emergency }, index) => {
        const selected = key === shown.key;
        const [backgroundColor, color] = selected
          ? [onSolid, solid]
          : [solid, onSolid];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            onPress={() => onShow(key)}
            style={[styles.tab, { backgroundColor, borderColor: onSolid }]}
          >
            <Text variant="labelLarge" style={[styles.position, { color }]}>
              {t('alarm.position', { place: index + 1, total })}
            </Text>
            <Text variant="bodySmall" numberOfLines={1} style={{ color }}>
              {emergency.note || emergency.siteName}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tab: {
    flexGrow: 1,
    flexBasis: 130,
    minWidth: 130,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  position: { fontWeight: '700' },
});
