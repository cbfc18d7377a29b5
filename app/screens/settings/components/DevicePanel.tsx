import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/Button';
import { FailureNotice } from '@/components/FailureNotice';
import { Muted } from '@/components/Muted';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { SwitchRow } from '@/components/SwitchRow';
import { Tag } from '@/components/Tag';
import { TIMING } from '@/contract/limits';
import { useDeviceHealth } from '@/hooks/useDeviceHealth';
import { useOnDutyMode } from '@/hooks/useOnDutyMode';
import { useTestAlarm } from '@/hooks/useTestAlarm';
import { ProblemNotice } from './ProblemNotice';

export function DevicePanel(): ReactElement {
  const { t } = useTranslation();
  const {
    platform,
    problems,
    checked,
    notificationsAllowed,
    openSystemSettings,
  } = useDeviceHealth();
  const onDuty = useOnDutyMode();
  const test = useTestAlarm();
  const start = useMutation({ mutationFn: () => test.start() });
  return (
    <Panel icon="bell-ring" title={t('settings.device.title')}>
      {checked &&
        (notificationsAllowed ? (
          <Tag
            icon="check-circle"
            tone="success"
            label={t('settings.device.allowed')}
          />
        ) : (
          <Tag
            solid
            icon="bell-off"
            tone="danger"
            label={t('settings.device.denied')}
          />
        ))}
      {problems.map(problem => (
        <ProblemNotice key={problem} problem={problem} />
      ))}
      {onDuty.available ? (
        <>
          <Notice tone="warning" icon="cellphone-lock">
            {t('settings.device.limit.ios')}
          </Notice>
          <SwitchRow
            label={t('settings.device.onDuty')}
            hint={t('settings.device.onDutyHint')}
            value={onDuty.enabled}
            onChange={onDuty.setEnabled}
          />
        </>
      ) : (
        <Muted>{t(`settings.device.limit.${platform}`)}</Muted>
      )}
      <Button
        icon="bullhorn"
        loading={start.isPending || test.phase === 'waiting'}
        onPress={start.mutate}
      >
        {t('settings.test.start')}
      </Button>
      <FailureNotice error={start.error} />
      {test.phase === 'waiting' && (
        <Notice tone="primary" icon="timer-sand">
          {t(
            platform === 'ios'
              ? 'settings.test.waitingOpen'
              : 'settings.test.waiting',
            { seconds: TIMING.testAlarm / 1000 }
          )}
        </Notice>
      )}
      {openSystemSettings && (
        <Button mode="outlined" icon="open-in-new" onPress={openSystemSettings}>
          {t('settings.device.system')}
        </Button>
      )}
    </Panel>
  );
}
