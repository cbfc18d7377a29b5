import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes/types';
import { Call112Button } from '@/components/emergency/Call112Button';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { useEmergency } from '@/hooks/useEmergency';
import { LiveRescue } from './components/LiveRescue';

interface Props {
  view: ReturnType<typeof useEmergency>;
}

const Content = memo(function Content({
  view: { emergency, complete, failure, retry },
}: Props): ReactElement {
  const { t } = useTranslation();
  const waiting = failure ? (
    <ErrorState error={failure} onRetry={retry} />
  ) : (
    <Loading />
  );
  return emergency ? (
    <LiveRescue
      key={emergency.id}
      emergency={emergency}
      waiting={complete ? null : waiting}
    />
  ) : (
    <Screen
      back
      title={t('emergency.title')}
      footer={failure && <Call112Button />}
    >
      {waiting}
    </Screen>
  );
});

export default function EmergencyScreen({
  route,
}: ScreenProps<'Emergency'>): ReactElement {
  // When hundreds answer at once, the screen skips to the newest state.
  const view = useDeferredValue(useEmergency(route.params.id));
  return <Content view={view} />;
}
