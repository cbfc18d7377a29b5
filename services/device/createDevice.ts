import { Platform } from 'react-native';
import { androidCheckup } from './phone/androidCheckup';
import { createAndroidRinger } from './phone/androidRinger';
import { iphoneCheckup } from './phone/iphoneCheckup';
import { createIphoneRinger } from './phone/iphoneRinger';
import { phoneSurroundings } from './phone/surroundings';
import { phoneTools } from './phone/tools';
import { phoneVault } from './phone/vault';
import type { Device } from './types';

export function createDevice(): Device {
  const onAndroid = Platform.OS === 'android';
  return {
    tools: phoneTools,
    vault: phoneVault,
    surroundings: phoneSurroundings,
    ringer: onAndroid ? createAndroidRinger() : createIphoneRinger(),
    checkup: onAndroid ? androidCheckup : iphoneCheckup,
  };
}
