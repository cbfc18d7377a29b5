import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DoNotDisturb } from '@/components/DoNotDisturb';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';
import { AccountPanel } from './components/AccountPanel';
import { AppearancePanel } from './components/AppearancePanel';
import { DevicePanel } from './components/DevicePanel';
import { ProfilePanel } from './components/ProfilePanel';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  return (
    <Screen title={t('common.tabs.Settings')} subtitle={school.name}>
      <DevicePanel />
      <Panel icon="bell-sleep" title={t('settings.away')}>
        <DoNotDisturb />
      </Panel>
      <ProfilePanel />
      <AppearancePanel />
      <AccountPanel />
    </Screen>
  );
}
