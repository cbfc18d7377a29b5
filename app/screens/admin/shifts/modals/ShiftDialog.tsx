import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormDialog } from '@/components/FormDialog';
import { PeopleField } from '@/components/PeopleField';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { SPACE } from '@/constants/theme';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { ParsedOf } from '@/contract/api';
import { LIMITS } from '@/contract/limits';
import { shiftBody, type Shift } from '@/contract/shift';
import { useApiCommand } from '@/hooks/useApiCommand';
import type { Form } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import type { Office } from '@/hooks/useOffice';
import { changedFields } from '../../changedFields';
import { SiteSelect } from '../../sites/SiteSelect';
import { usePickablePeople } from '../../staff/usePickablePeople';
import { ShiftSpan } from '../components/ShiftSpan';

interface Props {
  /** Without an id, the start of a new shift. */
  shift: Partial<Shift>;
  office: Office;
  onSaved?: () => void;
  onClose: () => void;
}

type Values = Required<ParsedOf<'POST /shifts', 'body'>>;

const WEEK = [1, 2, 3, 4, 5, 6, 7];

function ShiftFields({
  form: { field, values },
  office,
}: {
  form: Form<Values>;
  office: Office;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePickablePeople(office, values.siteId);
  return (
    <>
      <TextField
        label={t('shifts.name')}
        maxLength={LIMITS.name}
        {...field('name')}
      />
      <SiteSelect
        label={t('shifts.site')}
        sites={office.sites}
        {...field('siteId')}
      />
      <ChipGroup
        label={t(
          values.start < values.end ? 'shifts.weekdays' : 'shifts.startDays'
        )}
        options={WEEK.map(day => ({
          value: day,
          label: format.weekday(day, 'short'),
        }))}
        {...field('weekdays')}
      />
      <View style={styles.times}>
        <TimeField
          label={t('shifts.start')}
          style={styles.time}
          {...field('start')}
        />
        <TimeField
          label={t('shifts.end')}
          style={styles.time}
          {...field('end')}
        />
        <View aria-live="polite" style={styles.span}>
          <ShiftSpan {...values} />
        </View>
      </View>
      <PeopleField
        label={t('shifts.people')}
        people={people}
        {...field('memberIds')}
      />
    </>
  );
}

export function ShiftDialog({
  shift,
  office,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const create = useApiCommand('POST /shifts');
  const update = useApiCommand('PATCH /shifts/:id');
  const remove = useApiCommand('DELETE /shifts/:id');
  const [deleting, setDeleting] = useState(false);
  const {
    id,
    name = '',
    siteId = office.sites[0].id,
    weekdays = WEEK.slice(0, 5),
    start = '08:00',
    end = '14:00',
  } = shift;
  const [initial] = useState<Values>(() => ({
    name,
    siteId,
    weekdays,
    start,
    end,
    memberIds: office.staff
      .filter(person => id && person.shiftIds.includes(id))
      .map(person => person.id),
  }));
  return (
    <>
      <FormDialog
        title={t(id ? 'shifts.edit' : 'shifts.add')}
        schema={shiftBody}
        initial={initial}
        extraAction={
          id && (
            <Button mode="text" tone="danger" onPress={() => setDeleting(true)}>
              {t('common.delete')}
            </Button>
          )
        }
        onClose={onClose}
        onSubmit={async body => {
          await (id
            ? update.mutateAsync({
                params: { id },
                body: changedFields(initial, body),
              })
            : create.mutateAsync({ body }));
          say(t('shifts.saved', { name: body.name }));
          onSaved?.();
        }}
      >
        {form => <ShiftFields form={form} office={office} />}
      </FormDialog>
      {deleting && id && (
        <ConfirmDialog
          danger
          title={t('shifts.deleteTitle', { name })}
          message={t('shifts.deleteMessage')}
          confirmLabel={t('common.delete')}
          onClose={() => setDeleting(false)}
          onConfirm={async () => {
            await remove.mutateAsync({ params: { id } });
            say(t('shifts.deleted', { name }));
            onClose();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  time: { flexGrow: 1, minWidth: 130 },
  span: { width: '100%' },
});
