import * as Notifications from 'expo-notifications';

/** Asks if the system still lets the app ask, and otherwise opens its settings. */
export async function obtainPermission(
  openSettings: () => Promise<void>
): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return openSettings();
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
}
