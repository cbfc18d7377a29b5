import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './types';

export const LINKS: LinkingOptions<StackParams> = {
  prefixes: ['aidbell://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: 'home',
          Log: 'log',
          Admin: { path: 'admin', screens: { AdminSection: ':section?' } },
          Settings: 'settings',
        },
      },
      Emergency: 'emergencies/:id',
      LogDetail: 'log/:id',
      StaffImport: 'admin/staff/import',
      Scorecard: 'admin/drills/:id',
    },
  },
};
