import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipButton } from '@/components/ChipButton';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/constants/theme';
import type { Site } from '@/contract/site';
import { FilterDialog } from '../modals/FilterDialog';
import type { StaffFilter } from '../staffFilter';

interface Props {
  sites: Site[];
  query: string;
  filter: StaffFilter;
  onQuery: (query: string) => void;
  onFilter: (filter: StaffFilter) => void;
  onSelect: () => void;
}

export function StaffTools({
  sites,
  query,
  filter,
  onQuery,
  onFilter,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filtering, setFiltering] = useState(false);
  const filters = Object.values(filter).filter(Boolean).length;
  return (
    <View style={styles.row}>
      <SearchField
        label={t('staff.search')}
        value={query}
        onChange={onQuery}
        style={styles.search}
      />
      <View style={styles.row}>
        <ChipButton
          icon="filter-variant"
          label={
            filters
              ? t('staff.filter.active', { filters })
              : t('staff.filter.action')
          }
          selected={filters > 0}
          onPress={() => setFiltering(true)}
        />
        <ChipButton
          icon="checkbox-multiple-outline"
          label={t('staff.select')}
          onPress={onSelect}
        />
        <ChipButton
          icon="file-import-outline"
          label={t('staff.import')}
          onPress={() => navigation.navigate('StaffImport')}
        />
      </View>
      {filtering && (
        <FilterDialog
          filter={filter}
          sites={sites}
          onChange={onFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
