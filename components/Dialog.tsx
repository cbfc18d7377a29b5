import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useIsInFront } from '@/hooks/useIsInFront';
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
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  // A half-filled form waits behind the emergency that its user accepted.
  if (!useIsInFront()) return null;
  // Rules above and below the content tell that it scrolls.
  const borderColor = needed > room + 1 ? colors.outline : 'transparent';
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
          <Heading variant="titleLarge" style={styles.title}>
            {title}
          </Heading>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onLayout={event => setRoom(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setNeeded(height)}
              style={[styles.rules, { borderColor }]}
              contentContainerStyle={styles.body}
            >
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
    maxWidth: 520,
    borderWidth: 1,
    borderRadius: SPACE.xl,
  },
  rules: { borderTopWidth: 1, borderBottomWidth: 1 },
  tall: { flexBasis: 640 },
  fill: { flexGrow: 1, flexShrink: 1 },
  title: { padding: GUTTER, paddingBottom: SPACE.md },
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
