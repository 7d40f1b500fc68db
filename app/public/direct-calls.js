// Part of the service worker: calls to the server pass it by, in browsers that can route them. One
// that wakes the old worker while a new version takes over leaves that version waiting for minutes.
self.addEventListener('install', (event) => {
  event.addRoutes?.([
    { condition: { urlPattern: '/app/*' }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]);
});
