import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { IconCard } from '@/components/IconCard';
import { matchesSearch } from '@/components/matchesSearch';
import { SearchField } from '@/components/SearchField';
import { Tag } from '@/components/Tag';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import {
  WARNING_DAYS,
  type Equipment,
  type Expiries,
  type Training,
} from '@/contract/expiry';
import { useFormat } from '@/hooks/useFormat';
import { EQUIPMENT_ICONS, STANDING_LOOKS } from '../looks';
import { EquipmentDialog } from '../modals/EquipmentDialog';
import { TrainingDialog } from '../modals/TrainingDialog';

const SEARCH_PAST = 8;

interface Entry {
  key: string;
  icon: IconName;
  title: string;
  subtitle: string;
  item: Equipment | Training;
}

export function DatesView({ training, equipment }: Expiries): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState<keyof Expiries>();
  const [editing, setEditing] = useState<Equipment | Training>();

  function close(): void {
    setAdding(undefined);
    setEditing(undefined);
  }

  const entries = [
    ...equipment.map((item): Entry => ({
      item,
      key: item.id,
      icon: EQUIPMENT_ICONS[item.kind],
      title:
        item.kind === 'other'
          ? item.label
          : t(`readiness.equipment.kinds.${item.kind}`),
      subtitle: [item.siteName, item.kind !== 'other' && item.label]
        .filter(Boolean)
        .join(' · '),
    })),
    ...training.map((item): Entry => ({
      item,
      key: item.memberId + item.role,
      icon: 'certificate',
      title: item.memberName,
      subtitle: t(`readiness.training.of.${item.role}`),
    })),
  ].sort((a, b) => a.item.daysLeft - b.item.daysLeft);

  return (
    <>
      <CardGrid
        items={entries.filter(({ title, subtitle }) =>
          matchesSearch(`${title} ${subtitle}`, search)
        )}
        keyOf={({ key }) => key}
        header={
          <>
            <View style={styles.actions}>
              {(['training', 'equipment'] as const).map(subject => (
                <Button
                  key={subject}
                  mode="contained-tonal"
                  icon="plus"
                  aria-label={t(`readiness.${subject}.add`)}
                  onPress={() => setAdding(subject)}
                  style={styles.action}
                >
                  {t(`readiness.${subject}.title`)}
                </Button>
              ))}
            </View>
            {(entries.length > SEARCH_PAST || search !== '') && (
              <SearchField
                label={t('common.search')}
                value={search}
                onChange={setSearch}
              />
            )}
          </>
        }
        empty={
          entries.length ? (
            <EmptyState icon="magnify" title={t('common.noMatches')} />
          ) : (
            <EmptyState
              icon="calendar-check"
              title={t('readiness.dates.none')}
              message={t('readiness.dates.noneDetail', { days: WARNING_DAYS })}
            />
          )
        }
      >
        {({ icon, title, subtitle, item }) => (
          <IconCard
            {...{ icon, title, subtitle }}
            onPress={() => setEditing(item)}
            style={styles.card}
          >
            <Tag
              {...STANDING_LOOKS[item.standing]}
              label={t(
                `readiness.dates.${item.daysLeft === 0 ? 'today' : item.standing}`,
                {
                  date: format.calendarDate(item.expiresOn),
                  count: item.daysLeft,
                }
              )}
            />
          </IconCard>
        )}
      </CardGrid>
      {adding === 'training' && <TrainingDialog onClose={close} />}
      {adding === 'equipment' && <EquipmentDialog onClose={close} />}
      {editing &&
        ('kind' in editing ? (
          <EquipmentDialog item={editing} onClose={close} />
        ) : (
          <TrainingDialog item={editing} onClose={close} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    maxWidth: 400,
  },
  action: { flexGrow: 1 },
  card: { flexGrow: 1 },
});
