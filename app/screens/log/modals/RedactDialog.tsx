import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { ChipGroup } from '@/components/ChipGroup';
import { FormDialog } from '@/components/FormDialog';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { redactionBody } from '@/contract/privacy';
import { blackOut, wordKey, wordsOf } from '@/contract/redaction';
import { useEmergencyCommand } from '@/hooks/useEmergencyCommand';
import type { TypedText } from '../typedTexts';

interface Props {
  emergencyId: string;
  texts: TypedText[];
  onClose: () => void;
}

function wordOptions(text: string): { value: string; label: string }[] {
  const words = new Map(wordsOf(text).map(word => [wordKey(word), word]));
  return [...words].map(([value, label]) => ({ value, label }));
}

/** Words can be taken out of a report, but none can be put in. */
export function RedactDialog({
  emergencyId,
  texts,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const redact = useEmergencyCommand('POST /emergencies/:id/redactions');

  return (
    <FormDialog
      title={t('privacy.redact.title')}
      submitLabel={t('privacy.redact.confirm')}
      schema={redactionBody}
      initial={{ words: [] as string[] }}
      onSubmit={async body => {
        await redact.mutateAsync({ params: { id: emergencyId }, body });
        snackbar.say(t('privacy.redact.done'));
      }}
      onClose={onClose}
    >
      {({ values: { words }, field }) => (
        <>
          <Text variant="bodyMedium">{t('privacy.redact.help')}</Text>
          {texts.map(({ id, label, text }, index) => {
            const result = blackOut(text, new Set(words));
            return (
              <ChipGroup
                key={id}
                label={label}
                options={wordOptions(text)}
                {...field('words')}
                error={
                  index === 0 && field('words').error
                    ? t('privacy.redact.noneChosen')
                    : undefined
                }
                hint={
                  result === text
                    ? undefined
                    : t('privacy.redact.result', { text: result })
                }
              />
            );
          })}
        </>
      )}
    </FormDialog>
  );
}
