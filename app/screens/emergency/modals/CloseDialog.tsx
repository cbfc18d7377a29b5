import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ChoiceChips';
import { FormDialog } from '@/components/FormDialog';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import type { IconName } from '@/constants/icons';
import { closeBody, type CloseRequest } from '@/contract/emergency';
import { LIMITS } from '@/contract/limits';
import type { Outcome } from '@/contract/vocabulary';
import { useEmergencyCommand } from '@/hooks/useEmergencyCommand';
import { useMe } from '@/hooks/useMe';
import type { RescueProps } from '../hooks/useRescue';
import { outcomesInOrder } from '../likely';

const BLANK = { outcome: null as Outcome | null, note: '' };

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  leftByAmbulance: 'ambulance',
  collectedByParents: 'human-male-child',
  returnedToClass: 'school',
  other: 'dots-horizontal',
};

export function CloseDialog({
  rescue: { emergency, can, outbox, show, dialogTitle },
}: RescueProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useMe();
  const navigation = useNavigation();
  const command = useEmergencyCommand('POST /emergencies/:id/close');
  const [outcomes] = useState(() => outcomesInOrder(emergency));
  const options = outcomes.map(value => ({
    value,
    label: t(`vocabulary.outcome.${value}`),
    icon: OUTCOME_ICONS[value],
  }));

  async function close(body: CloseRequest): Promise<void> {
    const { id, drill } = emergency;
    await command.mutateAsync({ params: { id }, body });
    if (drill && member.isAdmin)
      navigation.dispatch(StackActions.replace('Scorecard', { id }));
    else navigation.navigate('Tabs', { screen: 'Log' }, { pop: true });
  }

  return (
    <FormDialog
      title={dialogTitle(t('emergency.close.title'))}
      submitLabel={t('emergency.close.title')}
      schema={closeBody}
      initial={BLANK}
      onSubmit={close}
      onClose={() => show(null)}
    >
      {form => (
        <>
          {outbox.unsent.length > 0 && (
            <Notice tone="warning">{t('emergency.close.unsent')}</Notice>
          )}
          {can.allClear && (
            <Notice tone="warning">{t('emergency.close.noAllClear')}</Notice>
          )}
          <ChoiceChips
            label={t('emergency.close.outcome')}
            options={options}
            {...form.field('outcome')}
          />
          <TextField
            label={t('emergency.close.note')}
            hint={t('emergency.noNames')}
            maxLength={LIMITS.stepText}
            multiline
            {...form.field('note')}
          />
        </>
      )}
    </FormDialog>
  );
}
