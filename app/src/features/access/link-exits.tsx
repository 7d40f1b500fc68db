import { useNavigation, useRoute } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import appConfig from '../../../app.json';
import { ActionButton, MainButton } from '../../components/buttons';
import { webApp } from '../../services/web-app';
import { useAccount } from '../account/use-account';
import type { MailLink } from './access-api';
import { linkPaths } from './link-paths';

/** What stands below the form of a link that is good. */
export function LinkExits({ serverUrl, token }: MailLink): ReactElement {
  const path = linkPaths[useRoute().name as keyof typeof linkPaths];
  const query = new URLSearchParams({ server: serverUrl, token }).toString();
  return (
    <>
      {webApp && (
        <ActionButton
          label="Open in the installed app"
          icon="cellphone"
          onPress={() => openURL(`${appConfig.expo.scheme}://${path}?${query}`)}
        />
      )}
      <LeaveLinkButton />
    </>
  );
}

/** Goes to the first route, which is always the home of whoever is signed in, or the sign-in. */
export function LeaveLinkButton({ main }: { main?: boolean }): ReactElement {
  const navigation = useNavigation();
  const label = useAccount().signedIn ? 'Stay signed in' : 'Go to sign-in';
  const leave = (): void =>
    navigation.dispatch({
      type: 'RESET',
      payload: { routes: [{ name: navigation.getState()?.routeNames[0] }] },
    });
  return main ? (
    <MainButton label={label} onPress={leave} />
  ) : (
    <ActionButton label={label} look="plain" onPress={leave} />
  );
}
