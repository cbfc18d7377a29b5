import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme } from '@/constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconAction } from './IconAction';
import { Muted } from './Muted';
import { Touchable } from './Touchable';

interface Props extends Omit<FieldProps<unknown>, 'value' | 'onChange'> {
  /** The present choice, in words. */
  text: string | undefined;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  error,
  hint,
  style,
  onPress,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const clear = text ? onClear : undefined;
  return (
    <FieldFrame {...{ error, hint, style }}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.outline,
          },
        ]}
      >
        <Touchable
          aria-label={text ? `${label}: ${text}` : label}
          aria-haspopup="dialog"
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          {icon && (
            <Icon source={icon} size={24} color={colors.onSurfaceVariant} />
          )}
          <View style={styles.text}>
            <Muted variant={text ? 'bodySmall' : 'bodyLarge'}>{label}</Muted>
            {text ? (
              <Text
                variant="bodyLarge"
                numberOfLines={fontScale > 1 ? undefined : 2}
              >
                {text}
              </Text>
            ) : null}
          </View>
          {!clear && (
            <Icon
              source="menu-down"
              size={24}
              color={colors.onSurfaceVariant}
            />
          )}
        </Touchable>
        {clear && (
          <IconAction
            icon="close"
            label={t('common.clearField', { label })}
            onPress={clear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: SPACE.sm,
  },
  button: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
  },
  text: { flex: 1 },
});
