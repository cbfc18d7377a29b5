import type { ComponentType } from 'react';
import type { AdminSection } from '@/app/routes/types';
import type { IconName } from '@/constants/icons';
import CoordinatorsSection from './coordinators/CoordinatorsSection';
import CoverageSection from './coverage/CoverageSection';
import DrillsSection from './drills/DrillsSection';
import OverviewSection from './overview/OverviewSection';
import PrivacySection from './privacy/PrivacySection';
import ReadinessSection from './readiness/ReadinessSection';
import ReportsSection from './reports/ReportsSection';
import SchoolSection from './school/SchoolSection';
import ShiftsSection from './shifts/ShiftsSection';
import SitesSection from './sites/SitesSection';
import StaffSection from './staff/StaffSection';

export const SECTIONS: Record<
  AdminSection,
  { icon: IconName; Content: ComponentType }
> = {
  overview: { icon: 'monitor-dashboard', Content: OverviewSection },
  readiness: { icon: 'cellphone-check', Content: ReadinessSection },
  coverage: { icon: 'calendar-week', Content: CoverageSection },
  staff: { icon: 'account-group', Content: StaffSection },
  sites: { icon: 'office-building', Content: SitesSection },
  shifts: { icon: 'clock-outline', Content: ShiftsSection },
  coordinators: { icon: 'account-hard-hat', Content: CoordinatorsSection },
  school: { icon: 'school', Content: SchoolSection },
  drills: { icon: 'run-fast', Content: DrillsSection },
  reports: { icon: 'chart-bar', Content: ReportsSection },
  privacy: { icon: 'shield-lock', Content: PrivacySection },
};

export const GROUPS = [
  { name: 'watch', sections: ['overview', 'readiness', 'coverage'] },
  {
    name: 'setUp',
    sections: ['staff', 'sites', 'shifts', 'coordinators', 'school'],
  },
  { name: 'review', sections: ['drills', 'reports', 'privacy'] },
] as const;
