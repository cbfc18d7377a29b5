import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { PeriodFilter } from '@/components/PeriodFilter';
import { Select } from '@/components/Select';
import { SiteFilter } from '@/components/SiteFilter';
import { LEVEL_ICONS, SPACE } from '@/constants/theme';
import type { LogFilter } from '@/contract/log';
import { LEVELS, STATUSES } from '@/contract/vocabulary';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

/** Always open on a desktop; on a phone they fold away to leave room for rows. */
export function LogFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const selectStyle = useIsNarrow() ? styles.long : styles.short;
  const [open, setOpen] = useState(false);
  const inUse = [
    filter.siteId,
    filter.level,
    filter.status,
    filter.from,
  ].filter(Boolean).length;

  const clear = inUse > 0 && (
    <Button mode="text" onPress={() => onChange({})}>
      {t('log.clearFilters')}
    </Button>
  );

  return (
    <View role="group" aria-label={t('log.filters')} style={styles.filters}>
      {!wide && (
        <View style={styles.row}>
          <Button
            mode={inUse ? 'contained-tonal' : 'outlined'}
            icon={open ? 'chevron-up' : 'filter-variant'}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          >
            {inUse ? `${t('log.filters')} · ${inUse}` : t('log.filters')}
          </Button>
          {clear}
        </View>
      )}
      {(wide || open) && (
        <View style={styles.row}>
          <SiteFilter
            value={filter.siteId}
            onChange={siteId => onChange({ ...filter, siteId })}
            style={styles.long}
          />
          <Select
            label={t('log.column.level')}
            options={[
              {
                value: undefined,
                label: t('log.allLevels'),
                icon: 'view-grid-outline',
              },
              ...LEVELS.map(value => ({
                value,
                label: t(`vocabulary.level.${value}`),
                icon: LEVEL_ICONS[value],
              })),
            ]}
            value={filter.level}
            onChange={level => onChange({ ...filter, level })}
            style={selectStyle}
          />
          <Select
            label={t('log.status')}
            options={[
              { value: undefined, label: t('log.allStatuses') },
              ...STATUSES.map(value => ({
                value,
                label: t(`vocabulary.status.${value}`),
              })),
            ]}
            value={filter.status}
            onChange={status => onChange({ ...filter, status })}
            style={selectStyle}
          />
          <PeriodFilter
            value={filter}
            onChange={period => onChange({ ...filter, ...period })}
            style={styles.long}
          />
          {wide && clear}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  long: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  short: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
