// Part of the service worker: a tap on a notification brings the app forward, or opens it.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window' })
      .then(([open]) => open?.focus() ?? self.clients.openWindow(self.registration.scope)),
  );
});
