import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { useFormat } from '@/hooks/useFormat';
import { Muted } from '../Muted';
import { RoundIcon } from '../RoundIcon';
import { SplitRow } from '../SplitRow';
import { ShowMore } from './ShowMore';
import { timelineEntries } from './timelineEntries';

const NEWEST_AT_FIRST = 25;

export function Timeline({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const [limit, setLimit] = useState(NEWEST_AT_FIRST);
  const all = timelineEntries(emergency, t);
  const entries = all.slice(-limit);
  return (
    <>
      <ShowMore total={all.length} limit={limit} onLimit={setLimit} />
      <View role="list" aria-label={t('emergency.timeline.title')}>
        {entries.map(({ id, at, title, who, detail, icon, tone }, index) => {
          const continues = index < entries.length - 1;
          return (
            <View key={id} role="listitem" style={styles.entry}>
              <View style={styles.rail}>
                <RoundIcon icon={icon} tone={tone} size={32} />
                {continues && (
                  <View
                    style={[
                      styles.line,
                      { backgroundColor: colors.outlineVariant },
                    ]}
                  />
                )}
              </View>
              <View style={[styles.content, continues && styles.spaced]}>
                <SplitRow
                  alignItems="flex-start"
                  trailing={
                    <Muted style={styles.time}>{format.time(at)}</Muted>
                  }
                >
                  <Text variant="titleSmall">{title}</Text>
                  {detail ? <Text variant="bodyMedium">{detail}</Text> : null}
                  {who ? <Muted variant="bodySmall">{who}</Muted> : null}
                </SplitRow>
              </View>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  line: { flexGrow: 1, width: 2, minHeight: SPACE.md },
  content: { flex: 1, flexDirection: 'row' },
  spaced: { paddingBottom: SPACE.md },
  time: { fontVariant: ['tabular-nums'] },
});
