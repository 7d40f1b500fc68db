import * as Notifications from 'expo-notifications';

const CHANNEL = 'jobs';

// Without a handler, a notification that is raised while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function mayNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** The system asks the user only until they have decided. */
export async function askToNotify(): Promise<boolean> {
  // Android 13 asks only for an app that has a channel. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Job changes',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function notify(title: string, body: string): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

export async function clearNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
