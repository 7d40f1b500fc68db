import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { failureOf } from '../services/failure';
import { Banner } from './banner';
import { space } from './theme';

export const toast = {
  done: (message: string): void => Toast.show({ type: 'success', text1: message }),
  info: (message: string): void => Toast.show({ type: 'info', text1: message }),
  failed: (message: string): void =>
    Toast.show({ type: 'error', text1: message, visibilityTime: 7000 }),
};

/** For an action that has no form to show its failure in. */
export async function toastIfFails(action: Promise<unknown>): Promise<void> {
  await action.catch((error: unknown) => toast.failed(failureOf(error).message));
}

const looks: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <Banner tone="success" message={text1 ?? ''} style={styles.toast} />,
  info: ({ text1, isVisible }) =>
    isVisible && <Banner tone="info" message={text1 ?? ''} style={styles.toast} />,
  error: ({ text1, isVisible }) =>
    isVisible && <Banner tone="danger" message={text1 ?? ''} style={styles.toast} />,
};

/** Toasts lie over the heading and let taps through, so that they never hold up the next action. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={looks} topOffset={top + space.s} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: 420,
    pointerEvents: 'none',
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.25)',
  },
});
