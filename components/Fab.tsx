import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { Action } from './Button';

export function Fab({ icon = 'plus', label, onPress }: Action): ReactElement {
  const { colors } = useAppTheme();
  return (
    <FAB
      icon={icon}
      label={label}
      // The button has a fixed height, so its label must stay on one line.
      labelMaxFontSizeMultiplier={1.5}
      animated={false}
      color={colors.onPrimary}
      onPress={() => onPress()}
      style={[styles.fab, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg },
});
