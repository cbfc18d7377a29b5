import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button } from '@/components/Button';
import { SplitRow } from '@/components/SplitRow';
import { Title } from '@/components/Title';
import type { IconName } from '@/constants/icons';
import {
  RADIUS,
  SPACE,
  TARGET,
  useAppTheme,
  type Tone,
} from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSettled } from '@/hooks/useSettled';

export interface LineAction {
  label: string;
  loading?: boolean;
  onPress: () => void;
}

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  action?: LineAction | false;
}

/** One fact of the rescue with its button beside it, as low as a button. */
export function Line({
  icon,
  tone,
  title,
  detail,
  action,
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const isNarrow = useIsNarrow();
  const { soft, onSoft: color } = tones[tone];
  const settled = useSettled(action ? action.label : '');
  useAnnouncement(title);
  const button = action && (
    <Button
      mode="outlined"
      tone={tone}
      disabled={!settled}
      loading={action.loading}
      onPress={action.onPress}
      style={[
        styles.button,
        !isNarrow && styles.inlineButton,
        { backgroundColor: colors.surface },
      ]}
    >
      {action.label}
    </Button>
  );
  return (
    <View style={[styles.line, { backgroundColor: soft }]}>
      <Icon source={icon} size={24} color={color} />
      <SplitRow trailing={button}>
        <View role="status">
          <Title variant="titleSmall" style={{ color }}>
            {title}
          </Title>
          {detail ? (
            <Text variant="bodySmall" style={{ color }}>
              {detail}
            </Text>
          ) : null}
        </View>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS,
  },
  button: { paddingHorizontal: SPACE.md, borderRadius: SPACE.sm },
  inlineButton: { maxWidth: '45%' },
});
