import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Button } from './Button';
import { ChoiceList, searchOptions } from './ChoiceList';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Muted } from './Muted';
import { SearchField } from './SearchField';
import { toggled } from './toggled';

export interface Person {
  id: string;
  name: string;
  detail?: string;
}

export interface PeopleProps extends FieldProps<string[]> {
  people: readonly Person[];
}

export function PeoplePicker({
  label,
  people,
  value,
  onChange,
  error,
  hint,
}: PeopleProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Those chosen earlier lead the list, and no row moves when it is ticked.
  const [leading] = useState(() => new Set(value));
  const chosen = new Set(value);
  const found = searchOptions(
    people
      .map(({ id, name, detail }) => ({
        value: id,
        label: name,
        description: detail,
      }))
      .sort(
        (a, b) => Number(leading.has(b.value)) - Number(leading.has(a.value))
      ),
    query
  );
  const foundIds = new Set(found.map(person => person.value));
  const allChosen = found.every(person => chosen.has(person.value));
  return (
    <View style={styles.picker}>
      <FieldFrame error={error} hint={hint}>
        <SearchField
          label={t('common.search')}
          value={query}
          onChange={setQuery}
        />
      </FieldFrame>
      <View style={styles.summary}>
        <Muted aria-live="polite">
          {t('common.selected', { count: value.length })}
        </Muted>
        <Button
          mode="text"
          disabled={found.length === 0}
          onPress={() =>
            onChange(
              allChosen
                ? value.filter(id => !foundIds.has(id))
                : [...new Set([...value, ...foundIds])]
            )
          }
        >
          {t(allChosen ? 'common.selectNone' : 'common.selectAll')}
        </Button>
      </View>
      <ChoiceList
        role="checkbox"
        label={label}
        options={found}
        isChecked={id => chosen.has(id)}
        onPress={id => onChange(toggled(value, id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACE.xs,
  },
});
