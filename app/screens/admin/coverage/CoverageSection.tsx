import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSection } from '@/app/routes/useOpenSection';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { Muted } from '@/components/Muted';
import { QueryView } from '@/components/QueryView';
import { Select } from '@/components/Select';
import { FORM_WIDTH, SPACE } from '@/constants/theme';
import type { CoverageDay, CoverageWeek } from '@/contract/coverage';
import type { Role } from '@/contract/vocabulary';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { READINESS_POLL_MS } from '@/hooks/useReadinessGaps';
import { useSiteOptions } from '@/hooks/useSiteOptions';
import { Legend } from './components/Legend';
import { WeekGrid } from './components/WeekGrid';
import { DayDialog } from './modals/DayDialog';

function hasShifts({ days }: CoverageWeek): boolean {
  return days.some(day => day.spans.some(span => span.state !== 'noShift'));
}

export default function CoverageSection(): ReactElement {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { member } = useMe();
  const [chosenId, choose] = useState(member.mainSiteId);
  const [opened, open] = useState<{ role: Role; day: CoverageDay }>();
  const options = useSiteOptions();
  const id = options.some(({ value }) => value === chosenId)
    ? chosenId
    : member.mainSiteId;
  const coverage = useApiQuery('GET /sites/:id/coverage', {
    params: { id },
    refetchInterval: READINESS_POLL_MS,
  });

  return (
    <>
      {options.length > 1 && (
        <View style={styles.site}>
          <Select
            icon="office-building"
            label={t('readiness.site')}
            options={options}
            value={id}
            onChange={choose}
          />
        </View>
      )}
      <QueryView query={coverage}>
        {({ rows }) =>
          rows.some(hasShifts) ? (
            <CardGrid
              items={rows}
              keyOf={({ role }) => role}
              maxColumns={2}
              header={<Legend />}
              footer={<Muted>{t('coverage.explained')}</Muted>}
            >
              {week => (
                <WeekGrid
                  week={week}
                  onPressDay={day => open({ role: week.role, day })}
                />
              )}
            </CardGrid>
          ) : (
            <EmptyState
              icon="calendar-clock"
              title={t('coverage.noShifts')}
              message={t('coverage.noShiftsDetail')}
              action={{
                label: t('coverage.editShifts'),
                onPress: () => openSection('shifts'),
              }}
            />
          )
        }
      </QueryView>
      {opened && <DayDialog {...opened} onClose={() => open(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  site: {
    maxWidth: FORM_WIDTH,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
});
