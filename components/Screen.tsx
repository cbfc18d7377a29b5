import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, useAppTheme } from '@/constants/theme';
import { AppBar, type AppBarProps } from './AppBar';
import { Page, pageStyle } from './Page';

interface Props extends AppBarProps {
  /** False hands the children the whole space, without gutters. */
  scroll?: boolean;
  wide?: boolean;
  /** Pinned under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  scroll = true,
  wide,
  footer,
  children,
  ...bar
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  // The other screens sit on the tab bar, which clears the bottom edge.
  const edges = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bar.back === true ? bottom : 0,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <AppBar {...bar} />
      <View role="main" style={[styles.fill, edges]}>
        <View style={styles.fill}>
          {scroll ? <Page wide={wide}>{children}</Page> : children}
        </View>
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
            <View style={[pageStyle(), styles.pinned]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1 },
  pinned: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
});
