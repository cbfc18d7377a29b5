import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.AIDBELL_APP_ID ?? 'org.aidbell.app';
const RED = '#D32F2F';

function android(permissions: string[]): string[] {
  return permissions.map(name => `android.permission.${name}`);
}

function serverUrl(): string | undefined {
  const given = process.env.AIDBELL_SERVER_URL;
  if (!given) return undefined;
  if (!/^https?:\/\//i.test(given) || !URL.canParse(given)) {
    throw new Error(
      'AIDBELL_SERVER_URL must look like https://sos.example.org'
    );
  }
  return new URL(given).origin;
}

const config: ExpoConfig = {
  name: 'Aidbell',
  slug: 'aidbell',
  scheme: 'aidbell',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: serverUrl() },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: RED,
    },
    permissions: android(['USE_FULL_SCREEN_INTENT']),
    // Libraries ask for these, or could start to. Aidbell uses none of them.
    blockedPermissions: android([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
    ]),
  },
  plugins: [
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: RED,
        sounds: ['./assets/sounds/alarm.wav', './assets/sounds/nudge.wav'],
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: {
            types: ['specialUse'],
            specialUseSubtype:
              "Stays connected to the school's server to ring first-aid alarms",
          },
        },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#121212' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
  ],
};

export default config;
