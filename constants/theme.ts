import { useTheme, type MD3Theme } from 'react-native-paper';
import type { AlertRole, Level } from '@/contract/vocabulary';
import type { IconName } from './icons';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 12;
/** The least width and height of anything that can be pressed. */
export const TARGET = 48;
export const FORM_WIDTH = 600;
export const FAB_CLEARANCE = 88;

export const LEVEL_ICONS: Record<Level, IconName> = {
  conscious: 'bandage',
  unconscious: 'heart-pulse',
  medicine: 'needle',
  coordinator: 'fire-alert',
};

export const ROLE_ICONS: Record<AlertRole, IconName> = {
  firstAid: 'medical-bag',
  aed: 'heart-flash',
  medicine: 'needle',
  coordinator: 'account-hard-hat',
  administrator: 'shield-account',
};

export type Tone =
  'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'drill' | Level;

export interface ToneColors {
  solid: string;
  onSolid: string;
  soft: string;
  onSoft: string;
  /** Readable on the background and on every surface. */
  text: string;
}

export type AppTheme = MD3Theme & { tones: Record<Tone, ToneColors> };

/** PaperProvider adds the type scale and the rest. */
type Palette = Pick<AppTheme, 'dark' | 'colors' | 'tones'>;

const WHITE = '#FFFFFF';
const BLACK = '#000000';

function tone(
  solid: string,
  soft: string,
  onSoft: string,
  text = solid
): ToneColors {
  return { solid, onSolid: WHITE, soft, onSoft, text };
}

export const LIGHT_THEME: Palette = {
  dark: false,
  colors: {
    primary: '#0077B6',
    onPrimary: WHITE,
    primaryContainer: '#D6EDFA',
    onPrimaryContainer: '#003450',
    secondary: '#45606F',
    onSecondary: WHITE,
    secondaryContainer: '#D6EDFA',
    onSecondaryContainer: '#003450',
    tertiary: '#00696E',
    onTertiary: WHITE,
    tertiaryContainer: '#CDF0F1',
    onTertiaryContainer: '#00373A',
    error: '#B00020',
    onError: WHITE,
    errorContainer: '#FDE3E3',
    onErrorContainer: '#7A0016',
    background: WHITE,
    onBackground: '#16202A',
    surface: WHITE,
    onSurface: '#16202A',
    surfaceVariant: '#EAF0F4',
    onSurfaceVariant: '#485763',
    surfaceDisabled: 'rgba(22, 32, 42, 0.12)',
    onSurfaceDisabled: 'rgba(22, 32, 42, 0.45)',
    outline: '#73828E',
    outlineVariant: '#D8E0E6',
    inverseSurface: '#26313B',
    inverseOnSurface: '#EEF3F6',
    inversePrimary: '#48CAE4',
    shadow: BLACK,
    scrim: BLACK,
    backdrop: 'rgba(10, 20, 28, 0.55)',
    elevation: {
      level0: 'transparent',
      level1: WHITE,
      level2: '#F7FAFC',
      level3: WHITE,
      level4: '#F2F7FA',
      level5: '#EEF5F9',
    },
  },
  tones: {
    primary: tone('#0077B6', '#D6EDFA', '#003450', '#006BA4'),
    neutral: tone('#485763', '#EAF0F4', '#2B3843'),
    success: tone('#2E7D32', '#DFF2E0', '#14481A', '#27702B'),
    warning: tone('#8A5A00', '#FFF0C9', '#573800'),
    danger: tone('#B00020', '#FDE3E3', '#7A0016'),
    drill: {
      ...tone('#FFD600', '#FFF7C2', '#453A00', '#6B5A00'),
      onSolid: BLACK,
    },
    conscious: tone('#00696E', '#D5F1F2', '#00373A'),
    unconscious: tone('#C62828', '#FDE3E3', '#7A0016'),
    medicine: tone('#6A3AB2', '#ECE3FA', '#381A66'),
    coordinator: tone('#B34700', '#FFE6D2', '#632700'),
  },
};

export const DARK_THEME: Palette = {
  dark: true,
  colors: {
    primary: '#48CAE4',
    onPrimary: BLACK,
    primaryContainer: '#0E3F4B',
    onPrimaryContainer: '#C4F0F9',
    secondary: '#AFCBD6',
    onSecondary: BLACK,
    secondaryContainer: '#0E3F4B',
    onSecondaryContainer: '#C4F0F9',
    tertiary: '#5FD4DA',
    onTertiary: BLACK,
    tertiaryContainer: '#0F3A3D',
    onTertiaryContainer: '#BDEFF1',
    error: '#FF9A94',
    onError: BLACK,
    errorContainer: '#4A1A1C',
    onErrorContainer: '#FFD9D6',
    background: '#121212',
    onBackground: '#ECEFF1',
    surface: '#1E1E1E',
    onSurface: '#ECEFF1',
    surfaceVariant: '#2C3033',
    onSurfaceVariant: '#B6C0C7',
    surfaceDisabled: 'rgba(236, 239, 241, 0.12)',
    onSurfaceDisabled: 'rgba(236, 239, 241, 0.45)',
    outline: '#869199',
    outlineVariant: '#363B3F',
    inverseSurface: '#E4E9EC',
    inverseOnSurface: '#16202A',
    inversePrimary: '#005F92',
    shadow: BLACK,
    scrim: BLACK,
    backdrop: 'rgba(0, 0, 0, 0.7)',
    elevation: {
      level0: 'transparent',
      level1: '#1E1E1E',
      level2: '#222426',
      level3: '#25282A',
      level4: '#282B2E',
      level5: '#2C3033',
    },
  },
  tones: {
    primary: { ...tone('#48CAE4', '#0E3F4B', '#C4F0F9'), onSolid: BLACK },
    neutral: tone('#55636E', '#2C3033', '#DDE3E7', '#B6C0C7'),
    success: tone('#2E7D32', '#1B3A1E', '#C9EECB', '#86D48B'),
    warning: tone('#8A5A00', '#41310B', '#FFE4A3', '#F5C451'),
    danger: tone('#B00020', '#4A1A1C', '#FFD9D6', '#FF9A94'),
    drill: { ...tone('#FFD600', '#3D3500', '#FFF2A8'), onSolid: BLACK },
    conscious: tone('#00757B', '#0F3A3D', '#BDEFF1', '#5FD4DA'),
    unconscious: tone('#C62828', '#4A1A1C', '#FFD9D6', '#FF9A94'),
    medicine: tone('#7445BE', '#33234F', '#E6D9FB', '#C7ABF5'),
    coordinator: tone('#B34700', '#48270F', '#FFDEC4', '#FFB077'),
  },
};

/** The slanted band that heads the entry screens. */
export const BAND = { light: '#D32F2F', dark: '#9A1515', text: WHITE };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
