import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { account } from '../services/account';
import { Banner } from './banner';
import { space } from './theme';

const watchReach = (listener: () => void): (() => void) =>
  account.connection.value?.reachable.onChange(listener) ?? (() => undefined);
const isOffline = (): boolean => account.connection.value?.reachable.value === false;

/** Whether the last request to the server went unanswered. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(watchReach, isOffline);
}

interface OfflineBannerProps {
  message: string;
  /** The screen's own read failed, whatever became of other requests. */
  outdated?: boolean;
}

export function OfflineBanner({ message, outdated }: OfflineBannerProps): ReactElement | null {
  if (!useIsOffline() && !outdated) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={message} style={styles.strip} />;
}

const styles = StyleSheet.create({
  strip: { borderRadius: 0, paddingHorizontal: space.l, paddingVertical: space.s },
});
