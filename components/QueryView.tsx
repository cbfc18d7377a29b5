import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';
import { Notice } from './Notice';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query: { data, error, refetch },
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  }
  return (
    <>
      {error ? (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            action={{ label: t('common.retry'), onPress: refetch }}
          >
            {t('common.outOfDate')}
          </Notice>
        </View>
      ) : null}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
