import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Dated, EquipmentKind } from '@/contract/expiry';
import type { Cover, Reach } from '@/contract/readiness';

export type IconAndTone<Key extends string> = Record<
  Key,
  { icon: IconName; tone: Tone }
>;

export const COVER_LOOKS: IconAndTone<Cover['state']> = {
  ready: { icon: 'check-circle', tone: 'success' },
  offShift: { icon: 'alert', tone: 'warning' },
  unreachable: { icon: 'alert-circle', tone: 'danger' },
  uncovered: { icon: 'alert-circle', tone: 'danger' },
};

export const REACH_LOOKS: IconAndTone<Reach> = {
  reachable: { icon: 'check-circle', tone: 'success' },
  unheard: { icon: 'ear-hearing-off', tone: 'danger' },
  silent: { icon: 'volume-off', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'danger' },
  noDevice: { icon: 'cellphone-off', tone: 'danger' },
};

export const STANDING_LOOKS: IconAndTone<Dated['standing']> = {
  valid: { icon: 'check-circle', tone: 'neutral' },
  soon: { icon: 'calendar-alert', tone: 'warning' },
  expired: { icon: 'alert-circle', tone: 'danger' },
};

export const EQUIPMENT_ICONS: Record<EquipmentKind, IconName> = {
  aedPads: 'heart-flash',
  aedBattery: 'battery-heart-variant',
  firstAidKit: 'medical-bag',
  other: 'package-variant-closed',
};
