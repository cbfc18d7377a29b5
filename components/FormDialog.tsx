import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useForm, type Form, type FormOptions } from '@/hooks/useForm';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';
import { FailureNotice } from './FailureNotice';
import { Notice } from './Notice';

interface Props<Values, Parsed> extends FormOptions<Values, Parsed> {
  title: string;
  onClose: () => void;
  submitLabel?: string;
  scroll?: boolean;
  /** Set apart from Cancel and Save, such as Delete. */
  extraAction?: ReactNode;
  children: (form: Form<Values>) => ReactNode;
}

/** Closes once `onSubmit` succeeds, and asks before it discards any change. */
export function FormDialog<Values extends object, Parsed>({
  title,
  schema,
  initial,
  onSubmit,
  onClose,
  submitLabel,
  scroll,
  extraAction,
  children,
}: Props<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const form = useForm({
    schema,
    initial,
    onSubmit: async parsed => {
      await onSubmit(parsed);
      onClose();
    },
  });
  const leave = (): void => (form.dirty ? setAsking(true) : onClose());
  return (
    <>
      <Dialog
        title={title}
        scroll={scroll}
        onClose={leave}
        actions={
          <>
            {(form.failure || form.refused) && (
              <View style={styles.failure}>
                {form.failure ? (
                  <FailureNotice error={form.failure} />
                ) : (
                  <Notice tone="danger">{t('errors.invalid')}</Notice>
                )}
              </View>
            )}
            {extraAction ? (
              <View style={styles.extra}>{extraAction}</View>
            ) : null}
            <Button mode="text" onPress={leave}>
              {t('common.cancel')}
            </Button>
            <Button loading={form.submitting} onPress={form.submit}>
              {submitLabel ?? t('common.save')}
            </Button>
          </>
        }
      >
        {children(form)}
      </Dialog>
      {asking && (
        <ConfirmDialog
          danger
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Beside the buttons, so it is seen however far the form is scrolled.
  failure: { width: '100%' },
  extra: { marginRight: 'auto' },
});
