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
    /** Says what is wrong with a draft, if anything. */
    check?: (draft: Value) => string | undefined;
    children: (draft: FieldBinding<Value>) => ReactNode;
  };

/** A field whose value is drafted in a dialog and kept on Done. */
export function PickerField<Value>({
  value,
  onChange,
  scroll = false,
  check,
  children,
  ...field
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ value: Value; error?: string }>();
  const close = (): void => setDraft(undefined);

  function keep(): void {
    if (!draft) return;
    const error = check?.(draft.value);
    if (error) return setDraft({ ...draft, error });
    onChange(draft.value);
    close();
  }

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
              <Button onPress={keep}>{t('common.done')}</Button>
            </>
          }
        >
          {children({
            ...draft,
            onChange: next => setDraft({ value: next }),
            onSubmit: keep,
          })}
        </Dialog>
      )}
    </>
  );
}
