import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.AIDBELL_APP_ID ?? 'org.aidbell.app';

const config: ExpoConfig = {
  name: 'Aidbell',
  slug: 'aidbell',
  scheme: 'aidbell',
  version,
  userInterfaceStyle: 'automatic',
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.AIDBELL_SERVER_URL },
  web: { bundler: 'metro', output: 'single' },
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
};

export default config;
