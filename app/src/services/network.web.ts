import type { Stop } from '@dispatch/sync';

/** NetInfo ignores these events wherever `navigator.connection` exists, and so misses reconnects. */
export function onNetworkHint(listener: () => void): Stop {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', () => listener(), { signal });
  window.addEventListener('offline', () => listener(), { signal });
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
  return () => listening.abort();
}
