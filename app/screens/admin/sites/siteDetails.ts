import { ROLE_ICONS } from '@/constants/theme';

export const SITE_DETAILS = [
  { name: 'address', icon: 'map-marker' },
  { name: 'ambulanceEntrance', icon: 'ambulance' },
  { name: 'aedPlace', icon: ROLE_ICONS.aed },
  { name: 'medicinePlace', icon: ROLE_ICONS.medicine },
] as const;
