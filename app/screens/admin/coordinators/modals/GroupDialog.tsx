import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { PeoplePicker } from '@/components/PeoplePicker';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { StaffMember } from '@/contract/member';
import { coordinatorsBody, type Site } from '@/contract/site';
import { useApiCommand } from '@/hooks/useApiCommand';
import type { Office } from '@/hooks/useOffice';
import { usePickablePeople } from '../../staff/usePickablePeople';

interface Props {
  site: Site;
  group: StaffMember[];
  office: Office;
  onClose: () => void;
}

export function GroupDialog({
  site: { id, name },
  group,
  office,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const save = useApiCommand('PUT /sites/:id/coordinators');
  const people = usePickablePeople(office, id);
  return (
    <FormDialog
      title={name}
      scroll={false}
      schema={coordinatorsBody}
      initial={{ memberIds: group.map(person => person.id) }}
      onClose={onClose}
      onSubmit={async body => {
        await save.mutateAsync({ params: { id }, body });
        say(t('sites.coordinators.saved'));
      }}
    >
      {({ field }) => (
        <PeoplePicker
          label={t('sites.coordinators.group')}
          people={people}
          {...field('memberIds')}
        />
      )}
    </FormDialog>
  );
}
