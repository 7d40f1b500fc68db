import type { Cancel } from '@dispatch/sync';

/** NetInfo ignores these events wherever `navigator.connection` exists, and so misses reconnects. */
export function onNetworkHint(listener: (hint: 'link' | 'foreground') => void): Cancel {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', () => listener('link'), { signal });
  window.addEventListener('offline', () => listener('link'), { signal });
  document.addEventListener('visibilitychange', () => document.hidden || listener('foreground'), {
    signal,
  });
  return () => listening.abort();
}
