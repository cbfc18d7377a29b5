import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AdminSection =
  | 'overview'
  | 'readiness'
  | 'coverage'
  | 'staff'
  | 'sites'
  | 'shifts'
  | 'coordinators'
  | 'school'
  | 'drills'
  | 'reports'
  | 'privacy';

export type AdminStackParams = {
  AdminSection: { section?: AdminSection } | undefined;
};

export type TabParams = {
  Home: undefined;
  Log: undefined;
  Admin: NavigatorScreenParams<AdminStackParams> | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Emergency: { id: string };
  LogDetail: { id: string };
  StaffImport: undefined;
  Scorecard: { id: string };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
