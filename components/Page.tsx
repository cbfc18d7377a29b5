import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { FAB_CLEARANCE, FORM_WIDTH, SPACE } from '@/constants/theme';

interface Layout {
  /** Uses a desktop's whole width. */
  wide?: boolean;
  hasFab?: boolean;
}

/** The gutters of a page, also for a list's `contentContainerStyle`. */
export function pageStyle({ wide, hasFab }: Layout = {}): ViewStyle {
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: wide ? undefined : FORM_WIDTH + 2 * SPACE.lg,
    alignSelf: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingBottom: hasFab ? FAB_CLEARANCE : SPACE.lg,
  };
}

export function Page({
  children,
  ...layout
}: Layout & { children?: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyle(layout)}
    >
      {children}
    </ScrollView>
  );
}
