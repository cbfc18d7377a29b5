import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLine } from '@/components/IconLine';
import { Muted } from '@/components/Muted';
import { Tag } from '@/components/Tag';
import { TitleRow } from '@/components/TitleRow';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import type { DeviceReach, Responder } from '@/contract/readiness';
import type { DevicePlatform } from '@/contract/vocabulary';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';
import { isQuietForGood, isResting } from '../concern';
import { REACH_LOOKS } from '../looks';

const PLATFORM_ICONS: Record<DevicePlatform, IconName> = {
  android: 'cellphone',
  ios: 'cellphone',
  web: 'monitor',
};

function DeviceLines({ device }: { device: DeviceReach }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow(60_000);
  const { platform, reach, problems, lastContactAt, testedAt, testHeard } =
    device;
  const contact =
    reach === 'offline'
      ? t('readiness.device.lastContact', {
          ago: format.ago(lastContactAt, now),
        })
      : t('readiness.device.connected');
  const test = testedAt
    ? t(testHeard ? 'readiness.device.heard' : 'readiness.device.unheard', {
        ago: format.ago(testedAt, now),
      })
    : t('readiness.device.untested');

  return (
    <>
      <IconLine
        icon={PLATFORM_ICONS[platform]}
      >{`${t(`vocabulary.platform.${platform}`)}: ${contact}, ${test}`}</IconLine>
      {problems.map(problem => (
        <IconLine key={problem} icon="alert" tone="warning">
          {t(`vocabulary.deviceProblem.${problem}`)}
        </IconLine>
      ))}
      {platform === 'ios' && (
        <IconLine icon="information-outline">
          {t('readiness.device.iphone')}
        </IconLine>
      )}
    </>
  );
}

interface Props {
  person: Responder;
  subtitle?: string;
  /** An administrator alerted as the last resort rings despite do-not-disturb. */
  asLastResort?: boolean;
}

export function ResponderDetails({
  person,
  subtitle,
  asLastResort,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, reach, devices, doNotDisturbUntil } = person;

  return (
    <View accessible role="group" style={styles.details}>
      <TitleRow title={displayName} variant="titleMedium">
        {isResting(person) && reach === 'reachable' && !asLastResort ? (
          <Tag icon="bell-off" tone="warning" label={t('readiness.quiet')} />
        ) : (
          <Tag {...REACH_LOOKS[reach]} label={t(`readiness.reach.${reach}`)} />
        )}
      </TitleRow>
      {subtitle ? <Muted>{subtitle}</Muted> : null}
      {isQuietForGood(person) && (
        <IconLine icon="bell-off" tone="warning">
          {t('readiness.quietNoEnd')}
        </IconLine>
      )}
      {doNotDisturbUntil && (
        <IconLine icon="bell-off">
          {t('readiness.quietUntil', { date: format.date(doNotDisturbUntil) })}
        </IconLine>
      )}
      {devices.map(device => (
        <DeviceLines key={device.id} device={device} />
      ))}
      {!devices.length && (
        <IconLine icon="login">{t('readiness.device.none')}</IconLine>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.xs },
});
