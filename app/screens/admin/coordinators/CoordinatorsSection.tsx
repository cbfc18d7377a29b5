import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '@/components/CardGrid';
import { Muted } from '@/components/Muted';
import { QueryView } from '@/components/QueryView';
import type { StaffMember } from '@/contract/member';
import type { Site } from '@/contract/site';
import { useOffice, type Office } from '@/hooks/useOffice';
import { GroupCard } from './components/GroupCard';
import { GroupDialog } from './modals/GroupDialog';

function groupOf({ staff }: Office, site: Site): StaffMember[] {
  return staff.filter(person => person.coordinatorAt.includes(site.id));
}

export default function CoordinatorsSection(): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Site | null>(null);
  return (
    <QueryView query={useOffice()}>
      {office => (
        <>
          <CardGrid
            items={office.sites}
            keyOf={site => site.id}
            header={<Muted>{t('sites.coordinators.intro')}</Muted>}
          >
            {site => (
              <GroupCard
                site={site}
                group={groupOf(office, site)}
                onEdit={() => setEditing(site)}
              />
            )}
          </CardGrid>
          {editing && (
            <GroupDialog
              site={editing}
              group={groupOf(office, editing)}
              office={office}
              onClose={() => setEditing(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
