import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { Button } from './Button';
import { ChoiceList, searchOptions } from './ChoiceList';
import type { Option } from './ChoiceRow';
import { Dialog } from './Dialog';
import { FieldButton } from './FieldButton';
import type { FieldProps } from './FieldFrame';
import { SearchField } from './SearchField';

interface Props<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
  icon?: IconName;
}

const SEARCH_PAST = 12;

export function Select<Value>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [query, setQuery] = useState('');
  const searchable = options.length > SEARCH_PAST;

  function close(): void {
    setOpen(false);
    setQuery('');
  }

  return (
    <>
      <FieldButton
        {...field}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={field.label}
          scroll={false}
          tall={searchable}
          onClose={close}
          actions={
            <Button mode="text" onPress={close}>
              {t('common.cancel')}
            </Button>
          }
        >
          {searchable && (
            <SearchField
              label={t('common.search')}
              value={query}
              onChange={setQuery}
            />
          )}
          <ChoiceList
            role="radio"
            label={field.label}
            options={searchOptions(options, query)}
            isChecked={option => option === value}
            onPress={chosen => {
              onChange(chosen);
              close();
            }}
          />
        </Dialog>
      )}
    </>
  );
}
