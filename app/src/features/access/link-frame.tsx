import { fields } from '@dispatch/domain';
import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../components/banner';
import { Fact } from '../../components/card';
import { webApp } from '../../services/web-app';
import { serverAddress } from '../../utils/server-address';
import { useAccount } from '../account/use-account';
import type { MailLink } from './access-api';
import { AccessFrame } from './access-frame';
import { LeaveLinkButton } from './link-exits';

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

/** What every link's screen has: the server that it is for, and whom it would sign out. */
export function LinkFrame({ title, children }: Props): ReactElement {
  const route = useRoute();
  const user = useAccount().signedIn?.user;
  const link = readLink(route.params);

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
        </>
      ) : (
        <>
          <Banner tone="danger" message="This link is incomplete. Open it again from the mail." />
          <LeaveLinkButton main />
        </>
      )}
    </AccessFrame>
  );
}
