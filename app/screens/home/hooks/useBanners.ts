import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '@/app/routes/useOpenSection';
import type { IconName } from '@/constants/icons';
import { LEVEL_ICONS, type Tone } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import type { DeviceProblem } from '@/contract/vocabulary';
import { useActiveEmergencies } from '@/hooks/useActiveEmergencies';
import { useDeviceHealth } from '@/hooks/useDeviceHealth';
import { useLinkState } from '@/hooks/useLinkState';
import { useMe } from '@/hooks/useMe';
import { useReadinessGaps } from '@/hooks/useReadinessGaps';
import type { SosDraft } from './useSosDraft';

export interface Banner {
  key: string;
  icon: IconName;
  tone: Tone;
  solid?: boolean;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** What Home has to say, most urgent first. Never empty. */
export function useBanners({ wentOut, follow }: SosDraft): Banner[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { member } = useMe();
  const { emergencies, loaded, failure } = useActiveEmergencies();
  const { problems, notificationsAllowed, remedy } = useDeviceHealth();
  const { link, hasNetwork } = useLinkState();
  const gaps = useReadinessGaps();

  async function mend(problem: DeviceProblem): Promise<void> {
    if (!(await remedy(problem)))
      navigation.navigate('Tabs', { screen: 'Settings' });
  }

  function createEmergencyBanner({
    id,
    level,
    siteName,
    note,
    status,
    handlerName: name,
    drill,
  }: Emergency): Banner {
    const title = level ? t(`vocabulary.level.${level}`) : t('emergency.title');
    const state = name
      ? t('emergency.headline.takenBy', { name })
      : t(`vocabulary.status.${status}`);
    return {
      key: id,
      icon: LEVEL_ICONS[level ?? 'conscious'],
      tone: drill ? 'drill' : 'danger',
      solid: drill || status === 'open',
      title: drill ? t('emergency.drillTitle', { title }) : title,
      detail: [siteName, note, state].filter(Boolean).join(' · '),
      onPress: () => navigation.navigate('Emergency', { id }),
    };
  }

  /** Uses the emergency's first notice, if any, as the title, which is always shown. */
  function createOwnEmergencyBanner(emergency: Emergency): Banner {
    const banner = createEmergencyBanner(emergency);
    const [notice] = emergency.notices;
    if (!notice) return banner;
    const context = emergency.drill ? 'drill' : undefined;
    const title = t(`emergency.notice.${notice}`, { context });
    return {
      ...banner,
      solid: true,
      title: emergency.drill ? t('emergency.drillTitle', { title }) : title,
      detail: undefined,
    };
  }

  const newestFirst = emergencies
    .filter(({ id }) => id !== wentOut?.id)
    .reverse()
    .sort((a, b) => Number(a.drill) - Number(b.drill));
  const mine = newestFirst.filter(
    ({ requesterId, handlerId, alerts }) =>
      [requesterId, handlerId].includes(member.id) ||
      alerts.some(
        alert => alert.memberId === member.id && alert.state === 'accepted'
      )
  );

  const banners: (Banner | false | null)[] = [
    wentOut && {
      key: 'wentOut',
      icon: 'check-circle',
      tone: 'success',
      solid: true,
      title: t('home.banner.wentOut'),
      detail: t('home.banner.wentOutDetail'),
      onPress: () => follow(wentOut),
    },
    ...mine.map(createOwnEmergencyBanner),
    !notificationsAllowed && {
      key: 'noAlarms',
      icon: 'bell-off',
      tone: 'danger',
      solid: true,
      title: t('home.banner.noAlarms'),
      detail: t('home.banner.allowNotifications'),
      onPress: () =>
        void mend(
          problems.includes('permission') ? 'permission' : 'channelMuted'
        ),
    },
    problems.includes('soundBlocked') && {
      key: 'sound',
      icon: 'volume-off',
      tone: 'warning',
      title: t('home.banner.soundBlocked'),
      detail: t('home.banner.unblockSound'),
      onPress: () => void mend('soundBlocked'),
    },
    ...newestFirst
      .filter(each => !mine.includes(each))
      .map(createEmergencyBanner),
    (!hasNetwork || link === 'reconnecting' || !!failure) && {
      key: 'unknown',
      icon: 'wifi-off',
      tone: 'warning',
      title: t('home.banner.unknown'),
      detail: t('home.banner.unknownDetail'),
    },
    gaps.length > 0 && {
      key: 'gaps',
      icon: 'shield-alert',
      tone: 'danger',
      title: t('readiness.banner', { count: gaps.length }),
      onPress: () => openSection('readiness'),
    },
  ];
  const shown = banners.filter(banner => !!banner);
  if (shown.length > 0) return shown;
  return [
    {
      key: 'quiet',
      icon: loaded ? 'shield-check' : 'timer-sand',
      tone: 'neutral',
      title: t(loaded ? 'home.banner.quiet' : 'home.banner.checking'),
    },
  ];
}
