import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '@/components/PeoplePicker';
import type { StaffMember } from '@/contract/member';
import { ROLES } from '@/contract/vocabulary';
import type { Office } from '@/hooks/useOffice';

/** The staff for a picker, this site's first. Searching finds sites and roles. */
export function usePickablePeople(
  { staff, siteName }: Office,
  siteId: string
): Person[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const away = (person: StaffMember): number =>
      Number(person.mainSiteId !== siteId);
    const roleNames = new Map(
      ROLES.map(role => [role, t(`vocabulary.roleShort.${role}`)])
    );
    return [...staff]
      .sort((a, b) => away(a) - away(b))
      .map(person => ({
        id: person.id,
        name: person.displayName,
        detail: [
          siteName(person.mainSiteId),
          ...person.roles.map(role => roleNames.get(role)),
          ...(person.isNew ? [t('staff.standing.new')] : []),
        ].join(' · '),
      }));
  }, [staff, siteName, siteId, t]);
}
