import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldButton } from './FieldButton';
import { PeoplePicker, type PeopleProps } from './PeoplePicker';

const NAMES_SHOWN = 3;

export function PeopleField({
  people,
  value,
  onChange,
  ...field
}: PeopleProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const text =
    value.length > NAMES_SHOWN
      ? t('common.selected', { count: value.length })
      : people
          .filter(({ id }) => value.includes(id))
          .map(({ name }) => name)
          .join(', ');
  return (
    <>
      <FieldButton
        {...field}
        icon="account-multiple"
        text={text}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={field.label}
          scroll={false}
          onClose={close}
          actions={<Button onPress={close}>{t('common.done')}</Button>}
        >
          <PeoplePicker label={field.label} {...{ people, value, onChange }} />
        </Dialog>
      )}
    </>
  );
}
