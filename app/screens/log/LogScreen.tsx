import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ExportButton } from '@/components/ExportButton';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { LogFilter } from '@/contract/log';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useLog } from '@/hooks/useLog';
import { useMe } from '@/hooks/useMe';
import { LogFilters } from './components/LogFilters';
import { LogHeadings, LogLine } from './components/LogLine';
import { LogPlaceholder } from './components/LogPlaceholder';

export default function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useMe().member;
  const { colors } = useAppTheme();
  const format = useFormat();
  const wide = useIsWide();
  const [filter, setFilter] = useState<LogFilter>({});
  const log = useLog(filter);
  const hasRows = !!log.rows?.length;
  const filterable = hasRows || log.filtered;

  const controls = (filterable || log.staleSince !== undefined) && (
    <View style={[styles.controls, { borderColor: colors.outlineVariant }]}>
      {log.staleSince !== undefined && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('log.stale')}
          action={{ label: t('common.retry'), onPress: log.retry }}
        >
          {t('log.staleSince', { when: format.dateTime(log.staleSince) })}
        </Notice>
      )}
      {filterable && <LogFilters filter={filter} onChange={setFilter} />}
    </View>
  );

  return (
    <Screen
      title={t('log.title')}
      subtitle={isAdmin ? undefined : t('log.scopeOwn')}
      actions={
        isAdmin && hasRows && <ExportButton mode="text" filter={filter} />
      }
      scroll={false}
    >
      {wide && controls}
      {wide && hasRows && <LogHeadings />}
      <FlatList
        data={log.rows}
        renderItem={({ item }) => <LogLine row={item} wide={wide} />}
        ListHeaderComponent={(!wide && controls) || null}
        ListEmptyComponent={<LogPlaceholder log={log} />}
        ListFooterComponent={log.hasMore ? <Loading /> : null}
        onEndReached={log.loadMore}
        onEndReachedThreshold={1}
        initialNumToRender={wide ? 14 : 8}
        windowSize={7}
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderBottomWidth: 1,
  },
  rows: { flexGrow: 1 },
});
