import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyPart } from '@/components/lazyPart';
import { Screen } from '@/components/Screen';
import type { TabParams } from './types';

// An area is one download: code that two downloads share would load at start.
const AREAS = {
  log: () => import('@/app/screens/log'),
  admin: () => import('@/app/screens/admin'),
  settings: () => import('@/app/screens/settings/SettingsScreen'),
};

function frame(
  tab: keyof TabParams,
  back = false
): ComponentType<{ children: ReactNode }> {
  return function Frame({ children }): ReactElement {
    const { t } = useTranslation();
    return (
      <Screen title={t(`common.tabs.${tab}`)} back={back}>
        {children}
      </Screen>
    );
  };
}

export const Log = lazyPart(
  async () => (await AREAS.log()).LogScreen,
  frame('Log')
);
export const LogDetail = lazyPart(
  async () => (await AREAS.log()).LogDetailScreen,
  frame('Log', true)
);
export const Admin = lazyPart(
  async () => (await AREAS.admin()).AdminScreen,
  frame('Admin')
);
export const StaffImport = lazyPart(
  async () => (await AREAS.admin()).StaffImportScreen,
  frame('Admin', true)
);
export const Scorecard = lazyPart(
  async () => (await AREAS.admin()).ScorecardScreen,
  frame('Admin', true)
);
export const Settings = lazyPart(
  async () => (await AREAS.settings()).default,
  frame('Settings')
);

/** Log and Settings must open offline too, so they follow once Home is up. */
export function fetchAhead(): () => void {
  const timer = setTimeout(
    () => Promise.allSettled([AREAS.log(), AREAS.settings()]),
    2000
  );
  return () => clearTimeout(timer);
}
