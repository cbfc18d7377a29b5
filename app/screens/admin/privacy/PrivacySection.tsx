import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Heading } from '@/components/Heading';
import { IconCard } from '@/components/IconCard';
import { Loading } from '@/components/Loading';
import { pageStyle } from '@/components/Page';
import { SPACE } from '@/constants/theme';
import { useApiPages } from '@/hooks/useApiPages';
import { ChangeLine } from './components/ChangeLine';
import { RetentionPanel } from './components/RetentionPanel';

export default function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, failure, hasMore, loadMore, retry } =
    useApiPages('GET /changes');

  function footer(): ReactElement | null {
    if (failure) return <ErrorState error={failure} onRetry={retry} />;
    if (!rows || hasMore) return <Loading />;
    return rows.length ? null : (
      <EmptyState
        icon="history"
        title={t('privacy.changes.empty')}
        message={t('privacy.changes.emptyHint')}
      />
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={change => String(change.id)}
      renderItem={({ item }) => <ChangeLine change={item} />}
      ListHeaderComponent={
        <>
          <RetentionPanel />
          <IconCard
            icon="eraser"
            title={t('privacy.redact.title')}
            subtitle={t('privacy.redact.where')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Log' }, { pop: true })
            }
          />
          <Heading>{t('privacy.changes.title')}</Heading>
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer()}
      onEndReached={loadMore}
      contentContainerStyle={[pageStyle(), styles.lines]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg },
  lines: { gap: 0 },
});
