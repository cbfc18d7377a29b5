import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { StatTiles } from '@/components/StatTiles';
import { LEVEL_ICONS, SPACE } from '@/constants/theme';
import type { Report } from '@/contract/reports';
import { useIsWide } from '@/hooks/useIsWide';
import { Breakdown } from './Breakdown';
import { MonthChart } from './MonthChart';
import { ResponseTimes } from './ResponseTimes';

export function ReportFigures({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const pair = [styles.pair, wide && styles.sideBySide];
  const half = wide && styles.half;

  if (!report.count) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('reports.empty')}
        message={t('reports.emptyHint')}
      />
    );
  }
  return (
    <>
      <StatTiles
        tiles={[
          {
            label: t('reports.count'),
            value: report.count,
            icon: 'alarm-light',
          },
          {
            label: t('reports.escalated'),
            value: report.escalated,
            icon: 'shield-account',
            tone: report.escalated ? 'warning' : 'neutral',
          },
          {
            label: t('reports.cancelled'),
            value: report.cancelled,
            icon: 'cancel',
            tone: 'neutral',
          },
          {
            label: t('reports.drills'),
            value: report.drills,
            icon: 'bullhorn',
            tone: 'neutral',
          },
        ]}
      />
      <View style={pair}>
        <Panel icon="timer-outline" title={t('reports.times')} style={half}>
          <ResponseTimes figures={report} />
        </Panel>
        <MonthChart months={report.byMonth} style={half} />
      </View>
      <View style={pair}>
        <Panel icon="office-building" title={t('reports.bySite')} style={half}>
          <Breakdown
            parts={report.bySite.map(site => ({
              ...site,
              key: site.siteId,
              label: site.siteName,
              tone: 'primary',
            }))}
          />
        </Panel>
        <Panel
          icon="view-grid-outline"
          title={t('reports.byLevel')}
          style={half}
        >
          <Breakdown
            parts={report.byLevel.map(({ level, ...figures }) => ({
              ...figures,
              key: level,
              label: t(`vocabulary.level.${level}`),
              tone: level,
              icon: LEVEL_ICONS[level],
            }))}
          />
        </Panel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACE.lg },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
