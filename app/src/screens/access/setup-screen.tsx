import { setupRequestSchema } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { MainButton } from '../../components/buttons';
import { FormFailure, useCheckedForm } from '../../components/form';
import { inputKinds } from '../../components/input-kinds';
import { FormText } from '../../components/text-field';
import {
  signInByLink,
  useSetupLinkPreviewQuery,
  type MailLink,
} from '../../features/access/access-api';
import { LinkExits } from '../../features/access/link-exits';
import { LinkFrame } from '../../features/access/link-frame';
import { NewPasswordField } from '../../features/access/new-password-field';
import { UnreadyLink } from '../../features/access/unready-link';
import { TimeZoneField } from '../../features/account/time-zone-field';

export function SetupScreen(): ReactElement {
  return <LinkFrame title="Set up your company">{(link) => <SetupForm {...link} />}</LinkFrame>;
}

function SetupForm(link: MailLink): ReactElement {
  const preview = useSetupLinkPreviewQuery(link);
  const { control, formState, save } = useCheckedForm(setupRequestSchema.omit({ token: true }), {
    company_name: '',
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    name: '',
    email: '',
    password: '',
  });
  if (!preview.isSuccess) return <UnreadyLink {...preview} />;

  const submit = (): Promise<void> =>
    save((values) => signInByLink(link, '/auth/setup', values.email, values));
  const field = { control, onSubmitEditing: () => void submit() };
  return (
    <>
      <FormText {...field} {...inputKinds.name} name="company_name" label="Company name" />
      <TimeZoneField control={control} name="time_zone" />
      <FormText {...field} {...inputKinds.name} name="name" label="Your name" />
      <FormText {...field} {...inputKinds.ownEmail} name="email" label="E-mail" />
      <NewPasswordField {...field} name="password" label="Password" />
      <FormFailure control={control} />
      <MainButton label="Create company" busy={formState.isSubmitting} onPress={submit} />
      <LinkExits {...link} />
    </>
  );
}
