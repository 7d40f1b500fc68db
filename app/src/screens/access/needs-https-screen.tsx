import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { QuietText } from '../../components/card';
import { AccessFrame } from '../../features/access/access-frame';

export function NeedsHttpsScreen(): ReactElement {
  return (
    <AccessFrame title="This app needs HTTPS">
      <Text variant="bodyLarge">
        Over plain HTTP a browser cannot keep your work safe offline, and your password would travel
        unencrypted. Open the address that starts with https://.
      </Text>
      <QuietText>
        If you run this server, put it behind a reverse proxy with a certificate, or open it as
        localhost on its own machine.
      </QuietText>
    </AccessFrame>
  );
}
