import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ChipGroup';
import type { FieldProps } from '@/components/FieldFrame';
import { ROLE_ICONS } from '@/constants/theme';
import { ROLES, type Role } from '@/contract/vocabulary';

export function RoleChips({
  among = ROLES,
  ...field
}: FieldProps<Role[]> & { among?: readonly Role[] }): ReactElement | null {
  const { t } = useTranslation();
  if (!among.length) return null;
  return (
    <ChipGroup
      {...field}
      options={among.map(role => ({
        value: role,
        label: t(`vocabulary.roleShort.${role}`),
        icon: ROLE_ICONS[role],
      }))}
    />
  );
}
