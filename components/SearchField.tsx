import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { TARGET, useAppTheme } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const inputProps = useTypedText(value, onChange);

  // Searchbar's own clear button stays focusable while it is invisible.
  function renderClearButton(): ReactElement | null {
    if (!value) return null;
    return (
      <IconAction
        icon="close"
        label={t('common.clear')}
        onPress={() => onChange('')}
      />
    );
  }

  return (
    <View style={style}>
      <Searchbar
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={isNarrow ? t('common.search') : label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        icon="magnify"
        clearIcon="close"
        searchAccessibilityLabel={t('common.search')}
        right={renderClearButton}
        style={{ backgroundColor: colors.surfaceVariant }}
        inputStyle={[styles.input, { color: colors.onSurface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ input: { minHeight: TARGET } });
