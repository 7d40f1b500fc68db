import { limits, redeemRequestSchema } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { MainButton } from '../../components/buttons';
import { Fact, QuietText } from '../../components/card';
import { FormFailure, useCheckedForm } from '../../components/form';
import {
  signInByLink,
  useMagicLinkPreviewQuery,
  type MailLink,
} from '../../features/access/access-api';
import { LinkExits } from '../../features/access/link-exits';
import { LinkFrame } from '../../features/access/link-frame';
import { NewPasswordField } from '../../features/access/new-password-field';
import { UnreadyLink } from '../../features/access/unready-link';
import { webApp } from '../../services/web-app';

export function MagicLinkScreen(): ReactElement {
  return <LinkFrame title="Sign in by link">{(link) => <RedeemForm {...link} />}</LinkFrame>;
}

/** Waits for a tap, so that a mail scanner that opens the link does not use it up. */
function RedeemForm(link: MailLink): ReactElement {
  const preview = useMagicLinkPreviewQuery(link);
  const { control, formState, save } = useCheckedForm(redeemRequestSchema.omit({ token: true }), {
    password: '',
  });
  const email = preview.currentData?.email;
  if (preview.error || !email) return <UnreadyLink {...preview} />;

  const submit = (): Promise<void> =>
    save((values) => signInByLink(link, '/auth/magic-link/redeem', email, values));
  return (
    <>
      <Fact label="E-mail">{email}</Fact>
      {webApp && (
        <QuietText>
          Is this app on your iPhone’s or iPad’s home screen? The link signs in only this browser.
          Set a password here, and sign in with it there.
        </QuietText>
      )}
      <NewPasswordField
        control={control}
        name="password"
        label="New password (optional)"
        hint={`At least ${limits.passwordMinLength} characters. Leave it empty to keep your password.`}
        onSubmitEditing={() => void submit()}
      />
      <FormFailure control={control} />
      <MainButton label="Sign in" busy={formState.isSubmitting} onPress={submit} />
      <LinkExits {...link} />
    </>
  );
}
