import { fields } from '@dispatch/domain';
import { useRoute } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import appConfig from '../../../app.json';
import { Banner } from '../../components/banner';
import { ActionButton } from '../../components/buttons';
import { Fact } from '../../components/card';
import { webApp } from '../../services/web-app';
import { serverAddress } from '../../utils/server-address';
import { useAccount } from '../account/use-account';
import type { MailLink } from './access-api';
import { AccessFrame } from './access-frame';
import { useLeaveLink } from './use-leave-link';

/** The path of each screen that a link in a mail can open. */
export const linkPaths = { Setup: 'setup', Invitation: 'invite', MagicLink: 'magic' } as const;

/** A page talks only to the server that served it, whatever its address bar says. */
function readLink(params: { token?: unknown; server?: unknown } = {}): MailLink | null {
  const serverUrl = webApp?.serverUrl ?? serverAddress.safeParse(params.server).data;
  const token = fields.secretToken.safeParse(params.token).data;
  return serverUrl && token ? { serverUrl, token } : null;
}

interface Props {
  title: string;
  children: (link: MailLink) => ReactNode;
}

/** What every link's screen has: the server that it is for, and the ways out. */
export function LinkFrame({ title, children }: Props): ReactElement {
  const route = useRoute();
  const leave = useLeaveLink();
  const user = useAccount().signedIn?.user;
  const link = readLink(route.params);

  function openInApp({ serverUrl, token }: MailLink): Promise<true> {
    const path = linkPaths[route.name as keyof typeof linkPaths];
    const query = new URLSearchParams({ server: serverUrl, token }).toString();
    return openURL(`${appConfig.expo.scheme}://${path}?${query}`);
  }

  return (
    <AccessFrame title={title}>
      {link ? (
        <>
          {user && (
            <Banner
              tone="warning"
              message={`${user.name} is signed in on this device. Going on signs them out; their unsent work is kept.`}
            />
          )}
          <Fact label="Server">{new URL(link.serverUrl).host}</Fact>
          {children(link)}
          {webApp && (
            <ActionButton
              label="Open in the installed app"
              icon="cellphone"
              onPress={() => openInApp(link)}
            />
          )}
        </>
      ) : (
        <Banner tone="danger" message="This link is incomplete. Open it again from the mail." />
      )}
      <ActionButton
        label={user ? 'Stay signed in' : 'Go to sign-in'}
        look="plain"
        onPress={leave}
      />
    </AccessFrame>
  );
}
