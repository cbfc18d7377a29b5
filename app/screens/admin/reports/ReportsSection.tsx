import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportButton } from '@/components/ExportButton';
import { Page } from '@/components/Page';
import { PeriodFilter } from '@/components/PeriodFilter';
import { QueryView } from '@/components/QueryView';
import { SiteFilter } from '@/components/SiteFilter';
import { SPACE } from '@/constants/theme';
import type { ReportFilter } from '@/contract/reports';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useServerClock } from '@/hooks/useServerNow';
import { ReportFigures } from './components/ReportFigures';

/** This whole month and the eleven before it. */
function lastTwelveMonths(today: string): ReportFilter {
  const [year, month] = today.split('-').map(Number);
  const [from, to] = [
    Date.UTC(year - 1, month, 1),
    Date.UTC(year, month, 0),
  ].map(day => new Date(day).toISOString().slice(0, 10));
  return { from, to };
}

export default function ReportsSection(): ReactElement {
  const format = useFormat();
  const now = useServerClock();
  const wide = useIsWide();
  const [filter, setFilter] = useState(() =>
    lastTwelveMonths(format.day(now()))
  );
  const query = useApiQuery('GET /reports', { query: filter });
  const exportButton = <ExportButton mode="outlined" filter={filter} />;

  return (
    <Page wide>
      <View style={styles.filters}>
        <SiteFilter
          value={filter.siteId}
          onChange={siteId => setFilter({ ...filter, siteId })}
          style={styles.filter}
        />
        <PeriodFilter
          value={filter}
          onChange={period => setFilter({ ...filter, ...period })}
          style={styles.filter}
        />
        {wide && exportButton}
      </View>
      <QueryView query={query}>
        {report => <ReportFigures report={report} />}
      </QueryView>
      {!wide && !!query.data?.count && exportButton}
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  filter: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
