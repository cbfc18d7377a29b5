import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ChoiceChips';
import { STEP_ICONS } from '@/components/emergency/timelineEntries';
import { FormDialog } from '@/components/FormDialog';
import { TextField } from '@/components/TextField';
import { stepBody } from '@/contract/emergency';
import { LIMITS } from '@/contract/limits';
import type { StepType } from '@/contract/vocabulary';
import type { RescueProps } from '../hooks/useRescue';
import { stepsInOrder } from '../likely';

const BLANK = { type: null as StepType | null, text: '', pupilInitials: '' };

export function AddStepDialog({
  rescue: { emergency, outbox, show, dialogTitle },
}: RescueProps): ReactElement {
  const { t } = useTranslation();
  // A colleague's step must not reorder the chips under a thumb.
  const [types] = useState(() => stepsInOrder(emergency));
  const options = types.map(value => ({
    value,
    label: t(`vocabulary.step.${value}`),
    icon: STEP_ICONS[value],
  }));
  return (
    <FormDialog
      title={dialogTitle(t('emergency.step.title'))}
      submitLabel={t('emergency.action.addStep')}
      schema={stepBody}
      initial={BLANK}
      onSubmit={outbox.send}
      onClose={() => show(null)}
    >
      {form => (
        <>
          <ChoiceChips
            label={t('emergency.step.type')}
            options={options}
            {...form.field('type')}
          />
          <TextField
            label={t('emergency.step.text')}
            hint={t('emergency.noNames')}
            maxLength={LIMITS.stepText}
            multiline
            {...form.field('text')}
          />
          <TextField
            label={t('emergency.step.initials')}
            hint={t('emergency.step.initialsHint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            {...form.field('pupilInitials')}
          />
        </>
      )}
    </FormDialog>
  );
}
