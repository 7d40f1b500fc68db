import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { ActionButton } from './buttons';
import { Icon, type IconName } from './icon';
import { space } from './theme';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} />
      <Text variant="bodyLarge" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" message={message}>
      <ActionButton label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function WaitingState(): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" aria-label="Loading" />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.l, paddingHorizontal: space.xl, paddingVertical: 48 },
  message: { textAlign: 'center', maxWidth: 420 },
});
