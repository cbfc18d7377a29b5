import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, useAppTheme } from '@/constants/theme';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: SPACE.xl },
});
