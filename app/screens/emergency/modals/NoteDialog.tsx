import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceNames } from '@/components/emergency/PlaceNames';
import { FormDialog } from '@/components/FormDialog';
import { TextField } from '@/components/TextField';
import { noteBody } from '@/contract/emergency';
import { LIMITS } from '@/contract/limits';
import { useEmergencyCommand } from '@/hooks/useEmergencyCommand';
import type { RescueProps } from '../hooks/useRescue';

export function NoteDialog({
  rescue: { emergency, show, dialogTitle },
}: RescueProps): ReactElement {
  const { t } = useTranslation();
  const { id, note, siteId } = emergency;
  const command = useEmergencyCommand('PATCH /emergencies/:id');
  return (
    <FormDialog
      title={dialogTitle(t('emergency.note.correct'))}
      schema={noteBody}
      initial={{ note }}
      onSubmit={body => command.mutateAsync({ params: { id }, body })}
      onClose={() => show(null)}
    >
      {form => (
        <>
          <TextField
            label={t('emergency.note.label')}
            hint={t('emergency.noNames')}
            maxLength={LIMITS.placeNote}
            {...form.field('note')}
          />
          <PlaceNames
            siteId={siteId}
            note={form.values.note}
            onChange={place => form.set('note', place)}
          />
        </>
      )}
    </FormDialog>
  );
}
