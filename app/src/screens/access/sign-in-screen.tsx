import { loginRequestSchema, messages, type MagicLinkReply } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '../../components/banner';
import { ActionButton, MainButton } from '../../components/buttons';
import { FormFailure, useCheckedForm } from '../../components/form';
import { inputKinds } from '../../components/input-kinds';
import { FormText } from '../../components/text-field';
import { confirmServer, requestMagicLink } from '../../features/access/access-api';
import { AccessFrame } from '../../features/access/access-frame';
import { useAccount } from '../../features/account/use-account';
import { account } from '../../services/account';
import { webApp } from '../../services/web-app';
import { serverAddress } from '../../utils/server-address';

const withPassword = loginRequestSchema.extend({ server: webApp ? z.string() : serverAddress });
const withLink = withPassword.extend({ password: z.string() });

const endings = { expired: messages.signInAgain, deactivated: messages.deactivated };

export function SignInScreen(): ReactElement {
  const { serverUrl, ending } = useAccount();
  const [byLink, setByLink] = useState(false);
  const [linkReply, setLinkReply] = useState<MagicLinkReply>();
  const { control, formState, save, clearErrors } = useCheckedForm(
    byLink ? withLink : withPassword,
    { server: webApp?.serverUrl ?? serverUrl, email: '', password: '' },
  );

  const submit = (): Promise<void> =>
    save(async ({ server, ...credentials }) => {
      setLinkReply(undefined);
      if (!webApp) await confirmServer(server);
      if (byLink) setLinkReply(await requestMagicLink(server, credentials.email));
      else await account.signIn(server, '/auth/login', credentials);
    });

  function switchMethod(): void {
    setByLink(!byLink);
    setLinkReply(undefined);
    clearErrors();
  }

  const field = { control, onSubmitEditing: () => void submit() };
  return (
    <AccessFrame title="Sign in">
      {ending && formState.submitCount === 0 && <Banner tone="warning" message={endings[ending]} />}
      {!webApp && (
        <FormText
          {...field}
          {...inputKinds.url}
          name="server"
          label="Server address"
          hint="Or paste any link that your office sent you"
        />
      )}
      <FormText {...field} {...inputKinds.ownEmail} name="email" label="E-mail" />
      {!byLink && <FormText {...field} {...inputKinds.password} name="password" label="Password" />}
      <FormFailure control={control} />
      {linkReply && <LinkOutcome {...linkReply} />}
      <MainButton
        label={byLink ? 'Send magic link' : 'Sign in'}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      <ActionButton
        label={byLink ? 'Use my password instead' : 'Forgot it? Get a magic link'}
        look="plain"
        onPress={switchMethod}
      />
    </AccessFrame>
  );
}

function LinkOutcome({ mail_enabled }: MagicLinkReply): ReactElement {
  return mail_enabled ? (
    <Banner
      tone="success"
      message="If this address has an account, a link is on its way. Open it on this device."
    />
  ) : (
    <Banner
      tone="warning"
      message="No mail was sent, because this server has no mail set up. Ask whoever runs it for the link from its outbox."
    />
  );
}
