import {
  newInvitationSchema,
  roleLabels,
  type NewInvitation,
  type SentInvitation,
} from '@dispatch/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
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
import { useSignedIn } from '../../account/use-account';
import { useCompanyTime } from '../common/use-company-time';
import { useInviteMutation } from './team-api';

interface InviteDialogProps {
  onSent: (invitation: SentInvitation) => void;
  onClose: () => void;
}

export function InviteDialog({ onSent, onClose }: InviteDialogProps): ReactElement {
  const isAdmin = useSignedIn().user.role === 'admin';
  const form = useCheckedForm(newInvitationSchema, { email: '', role: 'driver' });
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
          {isAdmin && (
            <FormChips control={field.control} name="role" label="Role" labels={roleLabels} />
          )}
        </>
      )}
    </FormDialog>
  );
}

interface SentDialogProps {
  invitation: SentInvitation;
  onClose: () => void;
}

/** The one chance to copy the link: the server keeps only a hash of it. */
export function SentDialog({ invitation, onClose }: SentDialogProps): ReactElement {
  const { email, link, mail_sent, mail_error, expires_at } = invitation;
  const { showInstant } = useCompanyTime();
  const [copied, setCopied] = useState(false);
  return (
    <Dialog
      title={mail_sent ? 'Invitation sent' : 'Invitation not mailed'}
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
