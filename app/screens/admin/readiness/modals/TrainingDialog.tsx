import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/DateField';
import { Fact } from '@/components/Fact';
import { FailureNotice } from '@/components/FailureNotice';
import { FormDialog } from '@/components/FormDialog';
import { PeopleField } from '@/components/PeopleField';
import { Select } from '@/components/Select';
import { ROLE_ICONS } from '@/constants/theme';
import { useSnackbar } from '@/contexts/SnackbarContext';
import {
  trainingBody,
  type Training,
  type TrainingRequest,
} from '@/contract/expiry';
import { calendarDate } from '@/contract/fields';
import { ROLES, type Role } from '@/contract/vocabulary';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Form } from '@/hooks/useForm';
import { RemoveButton } from './RemoveButton';

const withDate = trainingBody.extend({ expiresOn: calendarDate });

/** A course is taken together, so one date can go to many people. */
function CourseFields({ form }: { form: Form<TrainingRequest> }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useApiQuery('GET /members');
  const holders = (role: Role): { id: string; name: string }[] =>
    (data?.rows ?? [])
      .filter(
        ({ status, roles }) => status !== 'removed' && roles.includes(role)
      )
      .map(({ id, displayName }) => ({ id, name: displayName }));

  function chooseRole(role: Role): void {
    const ids = new Set(holders(role).map(({ id }) => id));
    form.set('role', role);
    form.set(
      'memberIds',
      form.values.memberIds.filter(id => ids.has(id))
    );
  }

  return (
    <>
      <Select
        label={t('readiness.training.role')}
        options={ROLES.map(value => ({
          value,
          label: t(`vocabulary.role.${value}`),
          icon: ROLE_ICONS[value],
        }))}
        value={form.values.role}
        onChange={chooseRole}
      />
      <PeopleField
        label={t('readiness.view.people')}
        hint={t('readiness.training.peopleHint')}
        people={holders(form.values.role)}
        {...form.field('memberIds')}
      />
      <FailureNotice error={error} />
    </>
  );
}

interface Props {
  item?: Training;
  onClose: () => void;
}

export function TrainingDialog({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const save = useApiCommand('PUT /training');
  const initial: TrainingRequest = item
    ? { role: item.role, memberIds: [item.memberId], expiresOn: item.expiresOn }
    : { role: 'firstAid', memberIds: [], expiresOn: null };

  return (
    <FormDialog
      title={t(item ? 'readiness.training.title' : 'readiness.training.add')}
      schema={withDate}
      initial={initial}
      onSubmit={async body => {
        await save.mutateAsync({ body });
        say(t('common.saved'));
      }}
      onClose={onClose}
      extraAction={
        item && (
          <RemoveButton
            remove={() =>
              save.mutateAsync({ body: { ...initial, expiresOn: null } })
            }
            onRemoved={onClose}
          />
        )
      }
    >
      {form => (
        <>
          {item ? (
            <Fact
              icon={ROLE_ICONS[item.role]}
              label={t(`readiness.training.of.${item.role}`)}
              value={item.memberName}
            />
          ) : (
            <CourseFields form={form} />
          )}
          <DateField
            label={t('readiness.dates.field')}
            hint={t('readiness.training.stillRings')}
            {...form.field('expiresOn')}
          />
        </>
      )}
    </FormDialog>
  );
}
