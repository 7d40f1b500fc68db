import {
  mayManage,
  newInvitationSchema,
  roleLabels,
  type NewInvitation,
  type SentInvitation,
  type User,
} from '@dispatch/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { FormChips } from '../../../components/chips';
import { Dialog } from '../../../components/dialog';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { useWrite } from '../../../components/use-write';
import { useSignedIn } from '../../account/use-account';
import { useCompanyTime } from '../common/use-company-time';
import { ReactivateButton } from './reactivate-button';
import { useInviteMutation } from './team-api';

interface InviteDialogProps {
  team: User[];
  onSent: (invitation: SentInvitation) => void;
  onClose: () => void;
}

export function InviteDialog({ team, onSent, onClose }: InviteDialogProps): ReactElement {
  const isAdmin = useSignedIn().user.role === 'admin';
  const form = useCheckedForm(newInvitationSchema, { email: '', role: 'driver' });
  const typed = useWatch({ control: form.control, name: 'email' }).trim().toLowerCase();
  const former = team.find(({ email, status }) => email === typed && status === 'deactivated');
  const [invite] = useInviteMutation();
  const send = (invitation: NewInvitation): Promise<void> =>
    invite(invitation).unwrap().then(onSent);
  return (
    <FormDialog
      title={isAdmin ? 'Invite to the team' : 'Invite driver'}
      saveLabel="Send invitation"
      form={form}
      onSave={send}
      onClose={onClose}
    >
      {(field) => (
        <>
          <FormText {...field} {...inputKinds.email} name="email" label="E-mail" autoFocus />
          {former && <FormerMember member={former} onDone={onClose} />}
          {isAdmin && !former && (
            <FormChips control={field.control} name="role" label="Role" labels={roleLabels} />
          )}
        </>
      )}
    </FormDialog>
  );
}

function FormerMember({ member, onDone }: { member: User; onDone: () => void }): ReactElement {
  const write = useWrite();
  const allowed = mayManage(useSignedIn().user.role, member.role);
  return (
    <>
      <Banner
        tone="info"
        message={`${member.name || member.email} is in the team already, deactivated. ${allowed ? 'You' : 'An admin'} can let them back in.`}
      >
        {allowed && <ReactivateButton member={member} write={write} onDone={onDone} />}
      </Banner>
      {write.complaint}
    </>
  );
}

interface SentDialogProps {
  invitation: SentInvitation;
  onClose: () => void;
}

/** The one chance to copy the link: the server keeps only a hash of it. */
export function SentDialog({ invitation, onClose }: SentDialogProps): ReactElement {
  const { email, link, state, mail_sent, mail_error, expires_at } = invitation;
  const { showInstant } = useCompanyTime();
  const [copied, setCopied] = useState(false);
  return (
    <Dialog
      title={
        mail_sent
          ? 'Invitation sent'
          : state === 'sending'
            ? 'Mail pending'
            : 'Invitation not mailed'
      }
      onClose={onClose}
      actions={
        <>
          <ActionButton
            label={copied ? 'Copied' : 'Copy link'}
            icon={copied ? 'check' : 'content-copy'}
            onPress={() => setStringAsync(link).then(setCopied)}
          />
          <ActionButton label="Done" look="accent" onPress={onClose} />
        </>
      }
    >
      {mail_sent ? (
        <Banner tone="success" message={`The mail is on its way to ${email}.`} />
      ) : (
        <Banner
          tone="warning"
          title={mail_error ?? undefined}
          message={`Copy the link and pass it on to ${email} yourself.`}
        />
      )}
      <Text selectable>{link}</Text>
      <QuietText>
        The link works once, until {showInstant(expires_at)}. It is shown only now; resending makes
        a new one.
      </QuietText>
    </Dialog>
  );
}
