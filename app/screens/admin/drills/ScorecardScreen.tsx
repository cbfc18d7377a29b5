import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes/types';
import { CardGrid } from '@/components/CardGrid';
import { Heading } from '@/components/Heading';
import { IconCard } from '@/components/IconCard';
import { Muted } from '@/components/Muted';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { LEVEL_ICONS } from '@/constants/theme';
import type { Scorecard } from '@/contract/drill';
import { useActiveEmergencies } from '@/hooks/useActiveEmergencies';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { DrillControls } from './components/DrillControls';
import { ParticipantCard } from './components/ParticipantCard';
import { StageBars } from './components/StageBars';
import { RESULT_LOOKS } from './looks';

/** No event tells of a device's receipt, so a running drill is polled. */
const POLL_MS = 1_500;

function Score({ card }: { card: Scorecard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { level, result, reached, alerted } = card;
  return (
    <>
      <Notice {...RESULT_LOOKS[result]} title={t(`drills.result.${result}`)}>
        {t(`drills.verdict.${result}`)}
      </Notice>
      <IconCard
        icon={LEVEL_ICONS[level]}
        tone={level}
        title={`${t(`vocabulary.level.${level}`)} · ${card.siteName}`}
        subtitle={t('drills.startedBy', {
          when: format.dateTime(card.createdAt),
          name: card.startedByName,
        })}
      />
      <StageBars stages={card.stages} result={result} />
      <Heading>{t('drills.whoWasReached', { reached, alerted })}</Heading>
    </>
  );
}

export default function ScorecardScreen({
  route,
}: ScreenProps<'Scorecard'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const running = useActiveEmergencies().emergencies.find(
    emergency => emergency.id === id
  );
  const scorecard = useApiQuery('GET /drills/:id', {
    params: { id },
    refetchInterval: running && POLL_MS,
  });

  return (
    <Screen
      back
      scroll={false}
      title={t('drills.scorecard')}
      footer={running && scorecard.data && <DrillControls drill={running} />}
    >
      <QueryView query={scorecard}>
        {card => (
          <CardGrid
            items={card.people}
            keyOf={({ memberId }) => memberId}
            header={<Score card={card} />}
            empty={<Muted>{t('emergency.responders.nobody')}</Muted>}
          >
            {person => <ParticipantCard person={person} />}
          </CardGrid>
        )}
      </QueryView>
    </Screen>
  );
}
