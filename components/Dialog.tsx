import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_WIDTH, SPACE, useAppTheme } from '@/constants/theme';
import { useIsInFront } from '@/hooks/useIsInFront';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Heading } from './Heading';
import { Layer } from './Layer';

interface Props {
  title: string;
  /** Without it, only the actions lead out. */
  onClose?: () => void;
  actions?: ReactNode;
  /** False when the children bring a list of their own. */
  scroll?: boolean;
  /** Keeps one height, so that searching a list does not move it about. */
  tall?: boolean;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  actions,
  scroll = true,
  tall = !scroll,
  children,
}: Props): ReactElement | null {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A half-filled form waits behind the emergency that its user accepted.
  if (!useIsInFront()) return null;
  // Borders above and below the content indicate that it scrolls.
  const overflows = contentHeight > viewportHeight + 1;
  const borderColor = overflows ? colors.outline : 'transparent';
  // A fixed title in large text would leave no room for a field and a keyboard.
  const scrollsTitle = scroll && isNarrow;
  const heading = <Heading variant="titleLarge">{title}</Heading>;
  return (
    <Layer label={title} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose?.()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View
          style={[
            styles.dialog,
            tall && styles.tall,
            {
              marginTop: top + SPACE.md,
              marginBottom: bottom + SPACE.md,
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
          ]}
        >
          <View style={scrollsTitle ? styles.spacer : styles.title}>
            {!scrollsTitle && heading}
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onLayout={event =>
                setViewportHeight(event.nativeEvent.layout.height)
              }
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              style={[styles.scrollView, { borderColor }]}
              contentContainerStyle={styles.body}
            >
              {scrollsTitle && heading}
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fill]}>{children}</View>
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const GUTTER = SPACE.lg + SPACE.xs;

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: FORM_WIDTH,
    borderWidth: 1,
    borderRadius: SPACE.xl,
  },
  scrollView: { borderTopWidth: 1, borderBottomWidth: 1 },
  tall: { flexBasis: 640 },
  fill: { flexGrow: 1, flexShrink: 1 },
  title: { padding: GUTTER, paddingBottom: SPACE.md },
  spacer: { height: SPACE.lg },
  body: { gap: SPACE.lg, paddingHorizontal: GUTTER, paddingVertical: SPACE.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
  },
});
