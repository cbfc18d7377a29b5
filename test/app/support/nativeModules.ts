import { AppState, NativeModules, Vibration } from 'react-native';

/** The operating system's side, as far as the app's libraries show it. */
export const system = {};
const mockSystem = system;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: async key => (key === 'aidbell.token' ? 'token' : null),
  deleteItemAsync: async () => {},
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => {}),
  openSettings: async () => mockSystem.settingsOpened.push('app'),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockSystem.keptAwake = true),
  deactivateKeepAwake: async () => (mockSystem.keptAwake = false),
}));
jest.mock('@/modules/wakefulness', () => ({
  wakefulness: () => ({
    showOverLockScreen: async shown => (mockSystem.overLockScreen = shown),
    keepProcessorAwake: async awake => (mockSystem.processorAwake = awake),
  }),
}));
jest.mock('expo-audio', () => {
  let mode;
  return {
    setAudioModeAsync: async given => (mode = given),
    createAudioPlayer: () => ({
      seekTo: async () => {},
      pause: () => (mockSystem.looping = null),
      play() {
        if (this.loop) mockSystem.looping = mode;
        else mockSystem.shortSounds += 1;
      },
    }),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: async () => ({
    status: mockSystem.permission,
    granted: mockSystem.permission === 'granted',
    canAskAgain: mockSystem.permission !== 'denied',
    ios: { allowsSound: !mockSystem.muted },
  }),
  requestPermissionsAsync: async () => (mockSystem.permission = 'granted'),
  setNotificationChannelAsync: async (id, channel) =>
    (mockSystem.channels[id] ??= channel),
  getNotificationChannelAsync: async id => ({
    ...mockSystem.channels[id],
    ...(mockSystem.muted && { importance: 2 }),
  }),
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    const show = () => mockSystem.shown.set(identifier, content);
    if (!trigger) return show();
    clearTimeout(mockSystem.scheduled[identifier]);
    mockSystem.scheduled[identifier] = setTimeout(show, trigger.seconds * 1000);
  },
  cancelScheduledNotificationAsync: async id =>
    clearTimeout(mockSystem.scheduled[id]),
  dismissNotificationAsync: async id => mockSystem.shown.delete(id),
  setNotificationHandler: () => {},
  addNotificationResponseReceivedListener: () => {},
  clearLastNotificationResponse: () => {},
  getLastNotificationResponse: () =>
    mockSystem.tapped && {
      notification: { request: { content: mockSystem.tapped } },
    },
}));

// The library's own JavaScript runs, so it checks each notification's options.
NativeModules.NotifeeApiModule = {
  addListener: () => {},
  removeListeners: () => {},
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  displayNotification: async each => system.shown.set(each.id, each),
  cancelAllNotificationsWithIds: async ([id]) => system.shown.delete(id),
  stopForegroundService: async () => system.shown.delete('standby'),
  getDisplayedNotifications: async () =>
    [...system.shown].map(([id, notification]) => ({ id, notification })),
  getInitialNotification: async () =>
    system.tapped && {
      notification: system.tapped,
      pressAction: { id: 'open' },
    },
  getNotificationSettings: async () => ({
    android: { fullScreenIntent: system.restricted ? 0 : 1 },
  }),
  isBatteryOptimizationEnabled: async () => system.restricted,
  openNotificationSettings: async channel =>
    system.settingsOpened.push(channel ?? 'app'),
};

export function moveApp(state) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(state)
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => {});
  Object.assign(system, {
    permission: 'granted',
    muted: false,
    restricted: false,
    tapped: null,
    channels: {},
    shown: new Map(),
    scheduled: {},
    settingsOpened: [],
    looping: null,
    shortSounds: 0,
    keptAwake: false,
    processorAwake: false,
    overLockScreen: false,
  });
});
