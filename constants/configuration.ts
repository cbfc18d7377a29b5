import Constants from 'expo-constants';
import { Platform } from 'react-native';

function serverUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured !== 'string') {
    throw new Error('Set AIDBELL_SERVER_URL before building a phone app.');
  }
  return configured;
}

export const SERVER_URL = serverUrl();
export const WEB_APP_URL = `${SERVER_URL}/app`;
