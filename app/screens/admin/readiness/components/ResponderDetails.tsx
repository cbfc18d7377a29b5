import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconLine } from '@/components/IconLine';
import { Muted } from '@/components/Muted';
import { Tag } from '@/components/Tag';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import type { DeviceReach, Responder } from '@/contract/readiness';
import type { DevicePlatform } from '@/contract/vocabulary';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';
import { isQuietForGood } from '../concern';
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
}

export function ResponderDetails({ person, subtitle }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, reach, devices, doNotDisturbUntil } = person;

  return (
    <View accessible role="group" style={styles.details}>
      <View style={styles.top}>
        <Text variant="titleMedium" style={styles.name}>
          {displayName}
        </Text>
        <Tag {...REACH_LOOKS[reach]} label={t(`readiness.reach.${reach}`)} />
      </View>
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
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  name: { flexShrink: 1, fontWeight: '700' },
});
