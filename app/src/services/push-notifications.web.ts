// Safari on an iPhone has notifications only once the app is on the home screen.
const supported = 'Notification' in window;

export async function mayNotify(): Promise<boolean> {
  return supported && Notification.permission === 'granted';
}

export async function askToNotify(): Promise<boolean> {
  return supported && (await Notification.requestPermission()) === 'granted';
}

/** Phone browsers show only a service worker's notifications. */
export async function notify(title: string, body: string): Promise<void> {
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body });
}

export async function clearNotifications(): Promise<void> {
  if (!supported) return;
  const worker = await navigator.serviceWorker.getRegistration();
  for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
}
