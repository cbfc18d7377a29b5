import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import {
  RADIUS,
  SPACE,
  TARGET,
  useAppTheme,
  type Tone,
} from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button, type Action } from './Button';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  solid?: boolean;
  action?: Action;
  /** Makes the whole notice a button, in place of `action`. */
  onPress?: () => void;
  children?: ReactNode;
}

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** A banner, which screen readers announce. */
export function Notice({
  tone,
  icon = TONE_ICONS[tone] ?? 'information',
  title,
  solid,
  action,
  onPress,
  children,
}: Props): ReactElement {
  const colors = useAppTheme().tones[tone];
  const color = solid ? colors.onSolid : colors.onSoft;
  useAnnouncement(
    [title, children].filter(part => typeof part === 'string').join('. ')
  );
  const message = (
    <>
      <Icon source={icon} size={24} color={color} />
      <View style={styles.text}>
        {title ? (
          <Text variant="titleSmall" style={[styles.title, { color }]}>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="bodyMedium" style={{ color }}>
            {children}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.notice,
        { backgroundColor: solid ? colors.solid : colors.soft },
      ]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.message}>
          {message}
          <Icon source="chevron-right" size={24} color={color} />
        </Touchable>
      ) : (
        <View style={styles.message}>{message}</View>
      )}
      {action && (
        <Button
          mode={solid ? 'contained-tonal' : 'contained'}
          tone={tone}
          icon={action.icon}
          onPress={action.onPress}
          style={styles.action}
        >
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 210,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
  text: { flex: 1 },
  title: { fontWeight: '700' },
  action: { margin: SPACE.sm, flexShrink: 1 },
});
