import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyPart } from '@/components/lazyPart';
import { Screen } from '@/components/Screen';
import type { TabParams } from './types';

// An area is one download: code that two downloads share would load at start.
const log = () => import('@/app/screens/log');
const admin = () => import('@/app/screens/admin');
const settings = () => import('@/app/screens/settings/SettingsScreen');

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
  async () => ({ default: (await log()).LogScreen }),
  frame('Log')
);
export const LogDetail = lazyPart(
  async () => ({ default: (await log()).LogDetailScreen }),
  frame('Log', true)
);
export const Admin = lazyPart(
  async () => ({ default: (await admin()).AdminScreen }),
  frame('Admin')
);
export const StaffImport = lazyPart(
  async () => ({ default: (await admin()).StaffImportScreen }),
  frame('Admin', true)
);
export const Scorecard = lazyPart(
  async () => ({ default: (await admin()).ScorecardScreen }),
  frame('Admin', true)
);
export const Settings = lazyPart(settings, frame('Settings'));

/** Log and Settings must open offline too, so they follow once Home is up. */
export function fetchAhead(): () => void {
  const timer = setTimeout(() => Promise.allSettled([log(), settings()]), 2000);
  return () => clearTimeout(timer);
}
