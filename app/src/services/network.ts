import type { Cancel } from '@dispatch/sync';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise probe a foreign host. Only our own server's answers say that we are online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls back when it is worth trying the server at once: the link came, went or changed, or the app
 * returned to the foreground. It is a hint, and says nothing about whether the server will answer.
 */
export function onNetworkHint(listener: (hint: 'link' | 'foreground') => void): Cancel {
  let link: string | undefined;
  const stopLink = NetInfo.addEventListener(({ type, isConnected }) => {
    const previous = link;
    link = `${type} ${isConnected}`;
    if (previous && previous !== link) listener('link');
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener('foreground');
  });
  return () => {
    stopLink();
    foreground.remove();
  };
}
