import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Heading } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import type { IconName } from '@/constants/icons';
import {
  FORM_WIDTH,
  ROLE_ICONS,
  SPACE,
  useAppTheme,
  type Tone,
} from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { allowedActions } from '@/contract/rescueRules';
import { JOB_KINDS } from '@/contract/vocabulary';
import { useActiveEmergencies } from '@/hooks/useActiveEmergencies';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMe } from '@/hooks/useMe';
import { useSite } from '@/hooks/useSite';
import { useAnswer } from '../hooks/useAnswer';
import type { News } from '../hooks/useNews';
import { AlarmFrame } from './AlarmFrame';
import { NewsAnswers } from './NewsAnswers';

/** An unattended office screen goes back to what it was showing. */
const SHOWN_FOR = 60_000;

function wordsFor(
  { kind, key }: News,
  emergency: Emergency | undefined,
  memberId: string,
  t: TFunction
): { icon: IconName; tone: Tone; title: string; detail?: string } {
  if (!emergency)
    return {
      icon: 'bell-off',
      tone: 'neutral',
      title: t('emergency.headline.closed'),
      detail: t('alarm.news.notNeeded'),
    };
  if (kind === 'allClear')
    return {
      icon: 'shield-check',
      tone: 'success',
      title: t('emergency.headline.allClear'),
    };
  if (kind === 'noArrival')
    return {
      icon: 'clock-alert',
      tone: 'warning',
      title: t('emergency.prompt.haveYouArrived'),
    };
  if (emergency.handlerId === memberId)
    return {
      icon: 'account-check',
      tone: 'neutral',
      title: t('emergency.headline.yours'),
    };
  const name =
    emergency.callOuts.find(({ id }) => id === key)?.answeredByName ??
    emergency.handlerName;
  return {
    icon: name ? 'account-check' : 'bell-off',
    tone: 'neutral',
    title: name
      ? t('emergency.headline.takenBy', { name })
      : t('alarm.news.stopped'),
    detail:
      kind === 'takenOver' ? t('emergency.headline.takenFromYou') : undefined,
  };
}

/** Takes an alarm's place when it stops, and carries reminders. */
export function NewsScreen({
  news,
  onDismiss,
}: {
  news: News;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { member } = useMe();
  const emergency = useActiveEmergencies().emergencies.find(
    ({ id }) => id === news.emergencyId
  );
  const place = useSite(emergency?.siteId ?? null)?.aedPlace;
  const answer = useAnswer(news.emergencyId, onDismiss);
  const { siteName, note, drill } = emergency ?? { ...news.last, note: '' };
  const { icon, tone, title, detail } = wordsFor(news, emergency, member.id, t);
  const color = useAppTheme().tones[tone].onSolid;
  const can = emergency && allowedActions(emergency, member);
  const jobs = JOB_KINDS.filter(kind => can?.[`job.${kind}`]);
  const awaited = jobs.length > 0;
  useAnnouncement(title);

  const expire = useEffectEvent(onDismiss);
  useEffect(() => {
    if (awaited) return;
    const wait = setTimeout(() => expire(), SHOWN_FOR);
    return () => clearTimeout(wait);
  }, [awaited, news.key]);

  return (
    <AlarmFrame
      tone={tone}
      drill={drill}
      onTouch={answer.markSeen}
      answers={
        <NewsAnswers
          news={news}
          can={can}
          jobs={jobs}
          answer={answer}
          onDismiss={onDismiss}
        />
      }
    >
      <View role="status" style={styles.message}>
        <Icon source={icon} size={56} color={color} />
        <Heading
          level={1}
          variant="headlineMedium"
          style={[styles.line, { color }]}
        >
          {title}
        </Heading>
        <Text variant="titleMedium" style={[styles.line, { color }]}>
          {[siteName, note].filter(Boolean).join(' · ')}
        </Text>
        {detail ? (
          <Text variant="bodyLarge" style={[styles.line, { color }]}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.jobs}>
        {jobs.map(kind => (
          <Notice
            key={kind}
            tone="warning"
            icon={ROLE_ICONS[kind]}
            title={t(`emergency.job.${kind}.needed`)}
          >
            {kind === 'aed' && place
              ? t('emergency.job.aedPlace', { place })
              : undefined}
          </Notice>
        ))}
      </View>
    </AlarmFrame>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  line: { maxWidth: '100%', textAlign: 'center' },
  jobs: {
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACE.sm,
  },
});
