import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { ActionButton } from './buttons';

/** Opens the app's page in the system's settings, where permissions are given. A browser has no such link. */
export function SettingsLink(): ReactElement | null {
  if (Platform.OS === 'web') return null;
  return (
    <ActionButton label="Open settings" icon="cog-outline" onPress={() => Linking.openSettings()} />
  );
}
