import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Card } from '@/components/Card';
import { DrillBadge } from '@/components/emergency/DrillBadge';
import { ResponderCounts } from '@/components/emergency/ResponderCounts';
import { timelineEntries } from '@/components/emergency/timelineEntries';
import { Timer } from '@/components/emergency/Timer';
import { Muted } from '@/components/Muted';
import { Title } from '@/components/Title';
import { Touchable } from '@/components/Touchable';
import { LEVEL_ICONS, RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { useFormat } from '@/hooks/useFormat';
import { awaitsAnswer } from '../urgency';
import { Progress } from './Progress';

/** Passers-by can see this screen, so it shows no report text or initials. */
export const EmergencyCard = memo(function EmergencyCard({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, level, drill, siteName, note } = emergency;
  if (!level) return null;

  const tone = tones[level];
  const [backgroundColor, color] =
    awaitsAnswer(emergency) && !drill
      ? [tone.solid, tone.onSolid]
      : [tone.soft, tone.onSoft];
  const latest = timelineEntries(emergency, t).at(-1);

  return (
    <Card style={styles.fill}>
      <Touchable
        onPress={() => navigation.navigate('Emergency', { id })}
        style={styles.pressable}
      >
        <View style={[styles.band, { backgroundColor }]}>
          <Icon source={LEVEL_ICONS[level]} size={28} color={color} />
          <Text variant="titleMedium" style={[styles.level, { color }]}>
            {t(`vocabulary.level.${level}`)}
          </Text>
          <Timer emergency={emergency} color={color} />
        </View>
        <View style={styles.body}>
          {drill && <DrillBadge />}
          <View>
            <Title>{siteName}</Title>
            {note ? <Text variant="bodyLarge">{note}</Text> : null}
          </View>
          <Progress emergency={emergency} />
          <ResponderCounts emergency={emergency} />
          <View style={styles.latest}>
            <Muted style={styles.fill}>
              {latest &&
                [format.time(latest.at), latest.title, latest.who]
                  .filter(Boolean)
                  .join(' · ')}
            </Muted>
            <Icon
              source="chevron-right"
              size={24}
              color={colors.onSurfaceVariant}
            />
          </View>
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  pressable: { flexGrow: 1, borderRadius: RADIUS - 1 },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  level: { flexGrow: 1, flexShrink: 1, flexBasis: 120, fontWeight: '700' },
  body: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.md },
  latest: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
