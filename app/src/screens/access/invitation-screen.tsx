import { acceptInviteRequestSchema, messages, roleLabels } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { MainButton } from '../../components/buttons';
import { Fact } from '../../components/card';
import { FormFailure, useCheckedForm } from '../../components/form';
import { inputKinds } from '../../components/input-kinds';
import { ErrorState, WaitingState } from '../../components/states';
import { FormText } from '../../components/text-field';
import { useInvitationPreviewQuery } from '../../features/access/access-api';
import { LinkFrame, type MailLink } from '../../features/access/link-frame';
import { NewPasswordField } from '../../features/access/new-password-field';
import { account } from '../../services/account';
import { failureOf } from '../../services/failure';

export function InvitationScreen(): ReactElement {
  return <LinkFrame title="Accept invitation">{(link) => <InvitationForm {...link} />}</LinkFrame>;
}

function InvitationForm({ serverUrl, token }: MailLink): ReactElement {
  const {
    currentData: invitation,
    error,
    refetch,
  } = useInvitationPreviewQuery({ serverUrl, token });
  const { control, formState, save } = useCheckedForm(
    acceptInviteRequestSchema.omit({ token: true }),
    { name: '', password: '', phone: '' },
  );
  const submit = (): Promise<void> =>
    save((values) => account.signIn(serverUrl, '/auth/accept-invite', { ...values, token }));

  if (error) {
    const { code, message } = failureOf(error);
    if (code === 'expired') return <Banner tone="danger" message={messages.invitationExpired} />;
    return <ErrorState message={message} onRetry={refetch} />;
  }
  if (!invitation) return <WaitingState />;

  const field = { control, onSubmitEditing: () => void submit() };
  return (
    <>
      <Fact label="Company">{invitation.company_name}</Fact>
      <Fact label="E-mail">{invitation.email}</Fact>
      <Fact label="Role">{roleLabels[invitation.role]}</Fact>
      <FormText {...field} {...inputKinds.name} name="name" label="Your name" />
      <NewPasswordField {...field} name="password" label="Password" />
      <FormText {...field} {...inputKinds.phone} name="phone" label="Phone (optional)" />
      <FormFailure control={control} />
      <MainButton label="Accept invitation" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
