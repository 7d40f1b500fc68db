import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { account } from '../services/account';
import { webApp } from '../services/web-app';
import { MainButton } from './buttons';
import { QuietText } from './card';
import { ConfirmedButton } from './confirmed-button';
import { Icon } from './icon';
import { space, useAppTheme, useSafePadding } from './theme';

interface Caught {
  /** What a screen threw while it was drawn. */
  fault: string | null;
}

/** Without it, React answers an error while drawing with a blank page. It touches nothing stored. */
export class ErrorBoundary extends Component<{ children: ReactNode }, Caught> {
  override state: Caught = { fault: null };

  static getDerivedStateFromError(error: unknown): Caught {
    return { fault: String(error) };
  }

  private readonly startAgain = (): void => {
    // The address would lead straight back to the screen that failed.
    webApp?.forgetAddress();
    this.setState({ fault: null });
  };

  override render(): ReactNode {
    const { fault } = this.state;
    if (fault === null) return this.props.children;
    return <ErrorScreen fault={fault} onStartAgain={this.startAgain} />;
  }
}

function ErrorScreen({
  fault,
  onStartAgain,
}: {
  fault: string;
  onStartAgain: () => void;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      style={[useSafePadding(), { backgroundColor: colors.background }]}
      contentContainerStyle={styles.page}
    >
      <Icon name="alert-circle-outline" size={48} />
      <Text variant="headlineSmall" role="heading">
        This screen could not be shown
      </Text>
      <Text variant="bodyLarge">
        Unsent jobs and photos are still on this device. If it happens again, tell your office what
        it says below.
      </Text>
      <QuietText lines={6}>{fault}</QuietText>
      <MainButton label="Start again" icon="refresh" onPress={onStartAgain} />
      {account.connection.value && (
        <ConfirmedButton
          label="Sign out"
          icon="logout"
          question="Sign out?"
          consequence="Unsent work stays on this device, and goes to the office when you next sign in here. You need a signal to sign in again."
          onConfirm={() => account.signOut().then(onStartAgain)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.l,
    padding: space.l,
  },
});
