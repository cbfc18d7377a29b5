import * as SecureStore from 'expo-secure-store';
import type { TextStorage } from '../types';

// Readable while the phone is locked, and never restored onto another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const phoneVault: TextStorage = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
