import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryView } from '@/components/QueryView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FORM_WIDTH, SPACE } from '@/constants/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLinkState } from '@/hooks/useLinkState';
import { READINESS_POLL_MS } from '@/hooks/useReadinessGaps';
import { DatesView } from './components/DatesView';
import { PeopleView } from './components/PeopleView';
import { SitesView } from './components/SitesView';
import { Summary } from './components/Summary';
import { VIEWS, type ViewName } from './views';

export default function ReadinessSection(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<ViewName>('sites');
  const { data, error, refetch } = useApiQuery('GET /readiness', {
    refetchInterval: READINESS_POLL_MS,
  });
  const expiries = useApiQuery('GET /expiries', {
    refetchInterval: READINESS_POLL_MS,
  });
  const cutOff = useLinkState().link === 'reconnecting' && !!data;

  return (
    <>
      <SegmentedControl
        hideLabel
        label={t('readiness.view.label')}
        options={VIEWS.map(value => ({
          value,
          label: t(`readiness.view.${value}`),
        }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'dates' ? (
        <QueryView query={expiries}>
          {dates => <DatesView {...dates} />}
        </QueryView>
      ) : (
        <QueryView query={{ data, refetch, error: error ?? cutOff }}>
          {readiness =>
            view === 'people' ? (
              <PeopleView responders={readiness.responders} />
            ) : (
              <SitesView
                readiness={readiness}
                header={
                  <Summary
                    readiness={readiness}
                    expiries={expiries.data}
                    onOpen={setView}
                  />
                }
              />
            )
          }
        </QueryView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  views: {
    maxWidth: FORM_WIDTH,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
});
