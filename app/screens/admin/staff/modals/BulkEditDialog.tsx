import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormDialog } from '@/components/FormDialog';
import { Muted } from '@/components/Muted';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { bulkEditBody, type StaffMember } from '@/contract/member';
import { ROLES } from '@/contract/vocabulary';
import { useApiCommand } from '@/hooks/useApiCommand';
import type { Office } from '@/hooks/useOffice';
import { SiteSelect } from '../../sites/SiteSelect';
import { RoleChips } from '../components/RoleChips';
import { ShiftChoices } from '../components/ShiftChoices';

interface Props {
  people: StaffMember[];
  office: Office;
  onSaved: () => void;
  onClose: () => void;
}

const schema = bulkEditBody.extend({ mainSiteId: z.string() });

export function BulkEditDialog({
  people,
  office,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const edit = useApiCommand('PATCH /members');
  const count = people.length;
  const heldRoles = new Set(people.flatMap(person => person.roles));
  const heldShifts = new Set(people.flatMap(person => person.shiftIds));
  const mainSites = [...new Set(people.map(person => person.mainSiteId))];
  const initial: z.output<typeof schema> = {
    memberIds: people.map(person => person.id),
    mainSiteId: '',
    addRoles: [],
    removeRoles: [],
    addShiftIds: [],
    removeShiftIds: [],
  };
  return (
    <FormDialog
      title={t('staff.bulk.title', { count })}
      schema={schema}
      initial={initial}
      onClose={onClose}
      onSubmit={async values => {
        await edit.mutateAsync({
          body: { ...values, mainSiteId: values.mainSiteId || undefined },
        });
        say(t('staff.bulk.done', { count }));
        onSaved();
      }}
    >
      {({ field, values }) => (
        <>
          <Muted>{t('staff.bulk.help')}</Muted>
          <SiteSelect
            label={t('staff.mainSite')}
            sites={office.sites}
            blankLabel={t('staff.bulk.keepSite')}
            {...field('mainSiteId')}
          />
          <RoleChips
            label={t('staff.bulk.addRoles')}
            among={ROLES.filter(role => !values.removeRoles.includes(role))}
            {...field('addRoles')}
          />
          <ShiftChoices
            label={t('staff.bulk.addShifts')}
            office={office}
            among={office.shifts.filter(
              ({ id }) => !values.removeShiftIds.includes(id)
            )}
            siteIds={values.mainSiteId ? [values.mainSiteId] : mainSites}
            {...field('addShiftIds')}
          />
          <RoleChips
            label={t('staff.bulk.removeRoles')}
            among={ROLES.filter(
              role => heldRoles.has(role) && !values.addRoles.includes(role)
            )}
            {...field('removeRoles')}
          />
          <ShiftChoices
            label={t('staff.bulk.removeShifts')}
            office={office}
            among={office.shifts.filter(
              ({ id }) => heldShifts.has(id) && !values.addShiftIds.includes(id)
            )}
            {...field('removeShiftIds')}
          />
        </>
      )}
    </FormDialog>
  );
}
