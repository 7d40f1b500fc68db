import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { toastIfFails } from '../../../components/toasts';
import { currentConnection } from '../../../services/account';

/** Opens a completed order's proof in the browser, which prints it or saves it as PDF. */
export function ProofButton({ path }: { path: string }): ReactElement {
  const open = (): Promise<void> =>
    toastIfFails(Linking.openURL(currentConnection().serverUrl + path));
  return <ActionButton label="Proof" icon="printer-outline" onPress={open} />;
}
