import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Title } from '@/components/Title';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { headlineOf } from '../headline';
import type { RescueProps } from '../hooks/useRescue';

export function HelpHeadline({ rescue }: RescueProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, title, details } = headlineOf(
    rescue.emergency,
    rescue.memberId,
    t
  );
  const {
    soft: backgroundColor,
    onSoft: color,
    text: borderColor,
  } = useAppTheme().tones[tone];
  useAnnouncement([title, ...details].join('. '));
  return (
    <View
      role="status"
      style={[styles.headline, { backgroundColor, borderColor }]}
    >
      <Icon source={icon} size={32} color={color} />
      <View style={styles.words}>
        <Title style={[styles.title, { color }]}>{title}</Title>
        {details.map(detail => (
          <Text key={detail} variant="bodyMedium" style={{ color }}>
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  words: { flex: 1 },
  title: { fontSize: 19, lineHeight: 24 },
});
