import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '@/components/CardGrid';
import { Fab } from '@/components/Fab';
import { QueryView } from '@/components/QueryView';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Site } from '@/contract/site';
import { useMe } from '@/hooks/useMe';
import { useOffice } from '@/hooks/useOffice';
import { ArchivedSite } from './components/ArchivedSite';
import { SiteCard } from './components/SiteCard';
import { ArchiveDialog } from './modals/ArchiveDialog';
import { SiteDialog } from './modals/SiteDialog';

export default function SitesSection(): ReactElement {
  const { t } = useTranslation();
  const { say } = useSnackbar();
  const archived = useMe().sites.filter(site => site.archived);
  const [editing, setEditing] = useState<Partial<Site> | null>(null);
  const [archiving, setArchiving] = useState<Site | null>(null);
  return (
    <QueryView query={useOffice()}>
      {office => (
        <>
          <CardGrid
            hasFab
            items={office.sites}
            keyOf={site => site.id}
            footer={
              <>
                {archived.map(site => (
                  <ArchivedSite key={site.id} site={site} />
                ))}
              </>
            }
          >
            {site => (
              <SiteCard
                site={site}
                office={office}
                onEdit={() => setEditing(site)}
                onArchive={() =>
                  office.sites.length > 1
                    ? setArchiving(site)
                    : say(t('errors.lastSite'))
                }
              />
            )}
          </CardGrid>
          <Fab label={t('sites.add')} onPress={() => setEditing({})} />
          {editing && (
            <SiteDialog site={editing} onClose={() => setEditing(null)} />
          )}
          {archiving && (
            <ArchiveDialog
              site={archiving}
              office={office}
              onClose={() => setArchiving(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
