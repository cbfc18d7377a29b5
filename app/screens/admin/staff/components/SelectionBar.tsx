import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '@/components/Button';
import { IconAction } from '@/components/IconAction';
import { SPACE, useAppTheme } from '@/constants/theme';

interface Props {
  count: number;
  allShownSelected: boolean;
  onToggleAll: () => void;
  onEdit: () => void;
  onStop: () => void;
}

export function SelectionBar({
  count,
  allShownSelected,
  onToggleAll,
  onEdit,
  onStop,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <IconAction
        icon="close"
        label={t('staff.stopSelecting')}
        onPress={onStop}
      />
      <Text variant="titleSmall" aria-live="polite" style={styles.count}>
        {t('common.selected', { count })}
      </Text>
      <Button
        mode="text"
        aria-label={t(
          allShownSelected ? 'common.selectNone' : 'common.selectAll'
        )}
        onPress={onToggleAll}
      >
        {t(allShownSelected ? 'common.none' : 'common.all')}
      </Button>
      <Button disabled={count === 0} onPress={onEdit}>
        {t('common.edit')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderTopWidth: 1,
  },
  count: { flexGrow: 1 },
});
