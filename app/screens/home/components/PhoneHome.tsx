import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { pageStyle } from '@/components/Page';
import { SPACE } from '@/constants/theme';
import { useRoom } from '../hooks/useRoom';
import type { SosDraft } from '../hooks/useSosDraft';
import { BannerSlot } from './BannerSlot';
import { LevelGrid } from './LevelGrid';
import { SendBar } from './SendBar';
import { WhereFields } from './WhereFields';

/** The hold button is outside the scroller, which would steal a drifting thumb. */
export function PhoneHome({ draft }: { draft: SosDraft }): ReactElement {
  const cramped = useRoom() === 'cramped';
  const levels = <LevelGrid chosen={draft.level} onPick={draft.pick} />;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.form}
      >
        <BannerSlot draft={draft} />
        {cramped && levels}
        <WhereFields draft={draft} />
        {!cramped && levels}
      </ScrollView>
      <View style={styles.pinned}>
        <SendBar draft={draft} />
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
  pinned: {
    ...pageStyle(),
    flexGrow: 0,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
});
