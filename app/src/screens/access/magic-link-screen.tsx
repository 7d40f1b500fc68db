import { limits, redeemRequestSchema } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { MainButton } from '../../components/buttons';
import { FormFailure, useCheckedForm } from '../../components/form';
import { LinkFrame, type MailLink } from '../../features/access/link-frame';
import { NewPasswordField } from '../../features/access/new-password-field';
import { account } from '../../services/account';

export function MagicLinkScreen(): ReactElement {
  return <LinkFrame title="Sign in by link">{(link) => <RedeemForm {...link} />}</LinkFrame>;
}

/** Waits for a tap, so that a mail scanner that opens the link does not use it up. */
function RedeemForm({ serverUrl, token }: MailLink): ReactElement {
  const { control, formState, save } = useCheckedForm(redeemRequestSchema.omit({ token: true }), {
    password: '',
  });
  const submit = (): Promise<void> =>
    save((values) => account.signIn(serverUrl, '/auth/magic-link/redeem', { ...values, token }));

  return (
    <>
      <NewPasswordField
        control={control}
        name="password"
        label="New password (optional)"
        hint={`At least ${limits.passwordMinLength} characters. Leave it empty to keep your password.`}
        onSubmitEditing={() => void submit()}
      />
      <FormFailure control={control} />
      <MainButton label="Sign in" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
