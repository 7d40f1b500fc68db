import { acceptInviteRequestSchema, roleLabels } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { MainButton } from '../../components/buttons';
import { Fact } from '../../components/card';
import { FormFailure, useCheckedForm } from '../../components/form';
import { inputKinds } from '../../components/input-kinds';
import { FormText } from '../../components/text-field';
import {
  signInByLink,
  useInvitationPreviewQuery,
  type MailLink,
} from '../../features/access/access-api';
import { LinkExits } from '../../features/access/link-exits';
import { LinkFrame } from '../../features/access/link-frame';
import { NewPasswordField } from '../../features/access/new-password-field';
import { UnreadyLink } from '../../features/access/unready-link';

export function InvitationScreen(): ReactElement {
  return <LinkFrame title="Accept invitation">{(link) => <InvitationForm {...link} />}</LinkFrame>;
}

function InvitationForm(link: MailLink): ReactElement {
  const preview = useInvitationPreviewQuery(link);
  const { control, formState, save } = useCheckedForm(
    acceptInviteRequestSchema.omit({ token: true }),
    { name: '', password: '', phone: '' },
  );
  const invitation = preview.currentData;
  if (preview.error || !invitation) return <UnreadyLink {...preview} />;

  const submit = (): Promise<void> =>
    save((values) => signInByLink(link, '/auth/accept-invite', invitation.email, values));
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
      <LinkExits {...link} />
    </>
  );
}
