import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Muted } from '@/components/Muted';
import { Touchable } from '@/components/Touchable';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { Change } from '@/contract/privacy';
import { useFormat } from '@/hooks/useFormat';
import { describeChange } from '../describeChange';

export const ChangeLine = memo(function ChangeLine({
  change,
}: {
  change: Change;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const { emergencyId: id, actorName, createdAt } = change;
  const style = [styles.line, { borderColor: colors.outlineVariant }];

  const words = (
    <View style={styles.words}>
      <Text variant="bodyLarge">{describeChange(change, t, format)}</Text>
      <Muted variant="bodySmall">
        {format.dateTime(createdAt)} ·{' '}
        {actorName ?? t('privacy.changes.automatic')}
      </Muted>
    </View>
  );

  return id ? (
    <Touchable
      onPress={() => navigation.navigate('LogDetail', { id })}
      style={style}
    >
      {words}
      <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
    </Touchable>
  ) : (
    <View accessible style={style}>
      {words}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});
