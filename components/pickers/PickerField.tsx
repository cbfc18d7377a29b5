import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/hooks/useForm';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FieldButton } from '../FieldButton';

type Props<Value> = FieldBinding<Value> &
  Omit<ComponentProps<typeof FieldButton>, 'onPress'> & {
    scroll?: boolean;
    children: (draft: FieldBinding<Value>) => ReactNode;
  };

/** A field whose value is drafted in a dialog and kept on Done. */
export function PickerField<Value>({
  value,
  onChange,
  scroll = false,
  children,
  ...field
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ value: Value }>();
  const close = (): void => setDraft(undefined);
  return (
    <>
      <FieldButton {...field} onPress={() => setDraft({ value })} />
      {draft && (
        <Dialog
          title={field.label}
          scroll={scroll}
          tall={false}
          onClose={close}
          actions={
            <>
              <Button mode="text" onPress={close}>
                {t('common.cancel')}
              </Button>
              <Button
                onPress={() => {
                  onChange(draft.value);
                  close();
                }}
              >
                {t('common.done')}
              </Button>
            </>
          }
        >
          {children({ ...draft, onChange: next => setDraft({ value: next }) })}
        </Dialog>
      )}
    </>
  );
}
