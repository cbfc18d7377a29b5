import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormDialog } from '@/components/FormDialog';
import { IconLine } from '@/components/IconLine';
import { Muted } from '@/components/Muted';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { editDuties } from '@/contract/duties';
import {
  memberBody,
  type MemberEdit,
  type StaffMember,
} from '@/contract/member';
import { useApiCommand } from '@/hooks/useApiCommand';
import type { Office } from '@/hooks/useOffice';
import { changedFields } from '../../changedFields';
import { SiteSelect } from '../../sites/SiteSelect';
import { RoleChips } from '../components/RoleChips';
import { ShiftChoices } from '../components/ShiftChoices';
import { STANDING_LOOKS, standingOf } from '../standing';

interface Props {
  person: StaffMember;
  office: Office;
  onClose: () => void;
}

export function MemberDialog({ person, office, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const edit = useApiCommand('PATCH /members/:id');
  const remove = useApiCommand('DELETE /members/:id');
  const [removing, setRemoving] = useState(false);
  const {
    id,
    displayName: name,
    roles,
    mainSiteId,
    shiftIds,
    isAdmin,
  } = person;
  const standing = standingOf(person);

  function groupsHint(values: MemberEdit): string {
    const sites = editDuties(person, values)
      .coordinatorAt.map(office.siteName)
      .join(', ');
    return sites && t('staff.coordinatorAt', { sites });
  }

  return (
    <>
      <FormDialog
        title={name}
        schema={memberBody}
        initial={{ roles, mainSiteId, shiftIds, isAdmin }}
        submitLabel={person.isNew ? t('staff.confirm') : undefined}
        onClose={onClose}
        onSubmit={async values => {
          await edit.mutateAsync({
            params: { id },
            body: changedFields(person, values),
          });
          say(t(person.isNew ? 'staff.confirmed' : 'staff.saved', { name }));
        }}
      >
        {({ field, values }) => (
          <>
            <Muted selectable>{person.email}</Muted>
            {standing && (
              <Notice {...STANDING_LOOKS[standing]}>
                {t(`staff.standingHelp.${standing}`)}
              </Notice>
            )}
            <RoleChips
              label={t('staff.roles')}
              hint={groupsHint(values)}
              {...field('roles')}
            />
            <SwitchRow
              label={t('vocabulary.role.administrator')}
              hint={t('staff.adminHelp')}
              {...field('isAdmin')}
            />
            <SiteSelect
              label={t('staff.mainSite')}
              sites={office.sites}
              {...field('mainSiteId')}
            />
            <ShiftChoices
              label={t('staff.shifts')}
              office={office}
              siteIds={[values.mainSiteId]}
              {...field('shiftIds')}
            />
            {values.roles.length > 0 && values.shiftIds.length === 0 && (
              <IconLine icon="clock-alert-outline" tone="warning">
                {t(
                  office.shifts.length
                    ? 'staff.noShiftHelp'
                    : 'staff.noShiftsYet'
                )}
              </IconLine>
            )}

            <Button
              mode="outlined"
              tone="danger"
              icon="account-remove"
              onPress={() => setRemoving(true)}
            >
              {t('staff.remove.action')}
            </Button>
          </>
        )}
      </FormDialog>
      {removing && (
        <ConfirmDialog
          danger
          title={t('staff.remove.title', { name })}
          message={t('staff.remove.message')}
          confirmLabel={t('common.remove')}
          onClose={() => setRemoving(false)}
          onConfirm={async () => {
            await remove.mutateAsync({ params: { id } });
            say(t('staff.remove.done', { name }));
            onClose();
          }}
        />
      )}
    </>
  );
}
