import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/StatTiles';
import type { StaffMember } from '@/contract/member';
import { STANDING_LOOKS } from '../standing';

export function StaffTiles({ staff }: { staff: StaffMember[] }): ReactElement {
  const { t } = useTranslation();
  const members = staff.filter(person => person.active);
  return (
    <StatTiles
      tiles={[
        {
          label: t('staff.tiles.members'),
          value: members.length,
          icon: 'account-group',
        },
        {
          label: t('staff.tiles.responders'),
          value: members.filter(person => person.roles.length).length,
          icon: 'medical-bag',
        },
        {
          label: t('staff.tiles.invited'),
          value: staff.length - members.length,
          ...STANDING_LOOKS.invited,
        },
      ]}
    />
  );
}
