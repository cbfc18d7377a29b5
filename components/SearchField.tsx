import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useTypedText } from '@/hooks/useTypedText';
import type { FieldProps } from './FieldFrame';
import { IconAction } from './IconAction';

export function SearchField({
  label,
  value,
  onChange,
  style,
}: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const typed = useTypedText(value, onChange);
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...typed}
        style={[
          styles.input,
          { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
        ]}
      />
      <View style={styles.glass}>
        <Icon source="magnify" size={24} color={colors.onSurfaceVariant} />
      </View>
      {value ? (
        <View style={styles.clear}>
          <IconAction
            icon="close"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TARGET,
    paddingHorizontal: TARGET,
    borderRadius: TARGET / 2,
    fontSize: 16,
  },
  glass: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
