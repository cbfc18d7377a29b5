import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Surroundings } from '../types';

export const phoneSurroundings: Surroundings = {
  onNetwork(listener) {
    // The reachability probe would contact a third party.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let last: string | undefined;
    // NetInfo also reports signal strength, which is no change of network.
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const hasNetwork = isConnected !== false;
      const network = `${type} ${hasNetwork}`;
      if (last ? network !== last : !hasNetwork) listener(hasNetwork);
      last = network;
    });
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
