import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { StatTiles } from '@/components/StatTiles';
import { useActiveEmergencies } from '@/hooks/useActiveEmergencies';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDevice } from '@/hooks/useDevice';
import { useIsWide } from '@/hooks/useIsWide';
import { useLinkState } from '@/hooks/useLinkState';
import { useMe } from '@/hooks/useMe';
import { EmergencyCard } from './components/EmergencyCard';
import { SiteBoard } from './components/SiteBoard';
import { awaitsAnswer, mostUrgentFirst } from './urgency';

export default function OverviewSection(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const wide = useIsWide();
  const { link } = useLinkState();
  const sites = useMe().sites.filter(site => !site.archived);
  const { emergencies, loaded, failure, retry } = useActiveEmergencies({
    withLists: true,
  });
  const real = emergencies.filter(({ drill }) => !drill);
  const unanswered = real.filter(awaitsAnswer).length;
  const quiet = sites.filter(
    site => !real.some(({ siteId }) => siteId === site.id)
  ).length;
  const live = link !== 'reconnecting' && !failure;

  useAnnouncement(loaded ? `${t('overview.unanswered')}: ${unanswered}` : '');
  // A front office leaves this open all day; a phone may go to sleep.
  useFocusEffect(
    useCallback(() => (wide ? device.keepAwake() : undefined), [device, wide])
  );

  if (!loaded && !emergencies.length)
    return failure ? (
      <ErrorState error={failure} onRetry={retry} />
    ) : (
      <Loading />
    );

  return (
    <CardGrid
      items={mostUrgentFirst(emergencies)}
      keyOf={({ id }) => id}
      maxColumns={Math.max(2, emergencies.length)}
      header={
        live ? (
          <View role="status">
            <StatTiles
              tiles={[
                {
                  label: t('overview.unanswered'),
                  value: unanswered,
                  icon: 'bell-ring',
                  tone: unanswered ? 'danger' : 'neutral',
                },
                {
                  label: t('overview.inHand'),
                  value: real.length - unanswered,
                  icon: 'run-fast',
                },
                {
                  label: t('overview.quietSites'),
                  value: `${quiet}/${sites.length}`,
                  icon: 'office-building',
                  tone: 'neutral',
                },
              ]}
            />
          </View>
        ) : (
          <Notice
            solid
            tone="warning"
            icon="cloud-off-outline"
            title={t('overview.notLive')}
            action={{ label: t('common.retry'), onPress: retry }}
          >
            {t('overview.notLiveDetail')}
          </Notice>
        )
      }
      empty={
        live ? (
          <EmptyState
            icon="shield-check"
            tone="success"
            title={t('overview.none')}
            message={t('overview.noneDetail')}
          />
        ) : (
          <EmptyState
            icon="cloud-off-outline"
            tone="warning"
            title={t('overview.noneKnown')}
          />
        )
      }
      footer={
        live ? <SiteBoard sites={sites} emergencies={emergencies} /> : undefined
      }
    >
      {emergency => <EmergencyCard emergency={emergency} />}
    </CardGrid>
  );
}
