import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { QueryView } from '@/components/QueryView';
import { useApiPages } from '@/hooks/useApiPages';
import { DrillCard } from './components/DrillCard';
import { StartDrillDialog } from './modals/StartDrillDialog';

export default function DrillsSection(): ReactElement {
  const { t } = useTranslation();
  const [starting, setStarting] = useState(false);
  const { rows, failure, hasMore, loadMore, retry } = useApiPages(
    'GET /drills',
    {}
  );

  return (
    <>
      <QueryView query={{ data: rows, error: failure, refetch: retry }}>
        {drills => (
          <>
            <CardGrid
              hasFab
              items={drills}
              keyOf={({ id }) => id}
              empty={
                <EmptyState
                  icon="bullhorn"
                  tone="drill"
                  title={t('drills.none')}
                  message={t('drills.noneDetail')}
                />
              }
              footer={
                hasMore ? (
                  <Button mode="text" onPress={loadMore}>
                    {t('drills.older')}
                  </Button>
                ) : undefined
              }
            >
              {drill => <DrillCard drill={drill} />}
            </CardGrid>
            <Fab
              icon="bullhorn"
              label={t('drills.start.title')}
              onPress={() => setStarting(true)}
            />
          </>
        )}
      </QueryView>
      {starting && <StartDrillDialog onClose={() => setStarting(false)} />}
    </>
  );
}
