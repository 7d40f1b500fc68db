import { onNetworkHint } from './network';
import type { WebApp } from './web-app';

export const webApp: WebApp = {
  serverUrl: location.origin,
  isSecure: isSecureContext,

  keepOffline(onNewVersion) {
    const workers = navigator.serviceWorker;
    let stored = workers.controller;
    workers.addEventListener('controllerchange', () => {
      if (stored) onNewVersion();
      stored = workers.controller;
    });
    // Each of these fails without signal, and is tried again at the next hint.
    const check = (): void =>
      void workers
        .register('/app/sw.js')
        .then((registration) => registration.update())
        .catch(() => undefined);
    check();
    onNetworkHint(check);
  },

  restart: () => location.reload(),

  forgetAddress: () => history.replaceState(null, '', '/app/'),

  askBeforeClosing() {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
