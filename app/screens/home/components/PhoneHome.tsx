import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { pageStyle } from '@/components/Page';
import { SPACE } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useHeightClass } from '../hooks/useHeightClass';
import type { SosDraft } from '../hooks/useSosDraft';
import { AddressButton } from './AddressButton';
import { BannerSlot } from './BannerSlot';
import { LevelGrid } from './LevelGrid';
import { SendBar } from './SendBar';
import { WhereFields } from './WhereFields';

interface Props {
  draft: SosDraft;
  /** Rendered at the end of the scroll view. */
  children?: ReactNode;
}

/** SendBar is outside the scroll view, whose pan gesture would cancel a hold. */
export function PhoneHome({ draft, children }: Props): ReactElement {
  const isNarrow = useIsNarrow();
  // When the form overflows, the levels come first so that they stay visible.
  const overflows = useHeightClass() === 'extraSmall' || isNarrow;
  const levels = <LevelGrid selected={draft.level} onSelect={draft.pick} />;
  const addressButton = <AddressButton draft={draft} />;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.form}
      >
        <BannerSlot draft={draft} />
        {overflows && levels}
        <WhereFields draft={draft} />
        {!overflows && levels}
        {isNarrow && addressButton}
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <SendBar draft={draft} secondaryAction={!isNarrow && addressButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: {
    ...pageStyle(),
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: 0,
  },
  footer: {
    ...pageStyle(),
    flexGrow: 0,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
});
