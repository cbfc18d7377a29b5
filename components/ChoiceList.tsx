import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ChoiceRow, type Option } from './ChoiceRow';
import { EmptyState } from './EmptyState';
import { matchesSearch } from './matchesSearch';

export interface Choices<Value> {
  role: 'checkbox' | 'radio';
  label: string;
  options: readonly Option<Value>[];
  isChecked: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function searchOptions<Value>(
  options: readonly Option<Value>[],
  query: string
): readonly Option<Value>[] {
  return query
    ? options.filter(({ label, description = '' }) =>
        matchesSearch(`${label} ${description}`, query)
      )
    : options;
}

/** A virtualised list of check boxes or radio buttons. */
export function ChoiceList<Value>({
  role,
  label,
  options,
  isChecked,
  onPress,
}: Choices<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      data={options}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyExtractor={option => String(option.value)}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common.noMatches')}
        />
      }
      renderItem={({ item: { value, ...option } }) => (
        <ChoiceRow
          role={role}
          {...option}
          checked={isChecked(value)}
          onPress={() => onPress(value)}
        />
      )}
    />
  );
}
