import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FieldBinding } from '@/hooks/useForm';
import { Muted } from './Muted';

export interface FieldProps<Value> extends FieldBinding<Value> {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends Pick<FieldProps<unknown>, 'error' | 'hint' | 'style'> {
  counter?: string;
  helpId?: string;
  children: ReactNode;
}

/** Puts a field's error, hint and counter under it. */
export function FieldFrame({
  error,
  hint,
  counter,
  helpId,
  style,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(error ?? '');
  return (
    <View style={style}>
      {children}
      <View id={helpId}>
        {error ? (
          <View role="alert" style={styles.help}>
            <Icon source="alert-circle" size={16} color={colors.error} />
            <Text
              variant="bodySmall"
              style={[styles.text, { color: colors.error }]}
            >
              {error}
            </Text>
          </View>
        ) : null}
        {hint || counter ? (
          <View style={styles.help}>
            <Muted variant="bodySmall" style={styles.text}>
              {hint}
            </Muted>
            <Muted variant="bodySmall">{counter}</Muted>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  help: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  text: { flex: 1, minWidth: 0, letterSpacing: 0.1 },
});
