import {
  mayChangeRoles,
  mayManage,
  roleLabels,
  userChangesSchema,
  type Invitation,
  type SentInvitation,
  type User,
  type UserChanges,
} from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Fact, QuietText } from '../../../components/card';
import { FormChips } from '../../../components/chips';
import { Dialog } from '../../../components/dialog';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { toast } from '../../../components/toasts';
import { useWrite } from '../../../components/use-write';
import { WriteDialog } from '../../../components/write-dialog';
import { useSignedIn } from '../../account/use-account';
import { useDialogs } from '../common/use-dialogs';
import { useSaveOnce } from '../common/use-save-once';
import { statusOf } from './member-status';
import { ReactivateButton } from './reactivate-button';
import { useChangeUserMutation, useInviteMutation, useRemoveInvitationMutation } from './team-api';
import { useLastInTouch } from './use-last-in-touch';

interface Props {
  member: User;
  /** Left out once it is accepted. */
  invitation?: Invitation;
  onResent: (invitation: SentInvitation) => void;
  onClose: () => void;
}

export function MemberDialog({ member, invitation, onResent, onClose }: Props): ReactNode {
  const { id, email, role, status } = member;
  const name = member.name || email;
  const ownRole = useSignedIn().user.role;
  const lastInTouch = useLastInTouch()(member);
  const [changeUser] = useChangeUserMutation();
  const [invite] = useInviteMutation();
  const [removeInvitation] = useRemoveInvitationMutation();
  const write = useWrite();
  const { label, tone, reason, advice } = statusOf(member, invitation);

  const { open, dialog } = useDialogs(() => ({
    role: <RoleDialog member={member} onClose={onClose} />,
    remove: invitation && (
      <WriteDialog
        title={`Remove the invitation of ${email}?`}
        message="Its link stops working, and the address leaves the list. You can invite it again."
        confirmLabel="Remove"
        destructive
        write={() => removeInvitation(invitation.id).unwrap()}
        doneMessage="Invitation removed"
        onClose={onClose}
      />
    ),
    deactivate: (
      <WriteDialog
        title={`Deactivate ${name}?`}
        message={
          role === 'driver'
            ? `They are signed out on every device, and their open orders go back to Scheduled.\n\n${lastInTouch}. Work that their phone has not sent waits there until you reactivate them and they sign in again.`
            : 'They are signed out on every device, and can no longer sign in. You can undo this.'
        }
        confirmLabel="Deactivate"
        destructive
        write={() => changeUser({ id, body: { status: 'deactivated' } }).unwrap()}
        doneMessage={`${name} deactivated`}
        onClose={onClose}
      />
    ),
  }));
  if (dialog) return dialog;

  const resend = (): Promise<void> =>
    write.run(() => invite({ email, role }).unwrap().then(onResent).then(onClose));

  return (
    <Dialog title={name} pinned={write.complaint} onClose={onClose}>
      <Fact label="E-mail">{email}</Fact>
      <Fact label="Phone">{member.phone}</Fact>
      <Fact label="Role">{roleLabels[role]}</Fact>
      <Fact label="Status">{label}</Fact>
      {advice && <Banner tone={tone} title={reason} message={advice} />}
      {mayManage(ownRole, role) ? (
        <ButtonRow>
          {status === 'invited' && (
            <ActionButton
              label="Resend invitation"
              look="accent"
              busy={write.busy}
              onPress={resend}
            />
          )}
          {mayChangeRoles(ownRole) && (
            <ActionButton label="Change role" onPress={() => open('role')} />
          )}
          {status === 'deactivated' && (
            <ReactivateButton member={member} write={write} onDone={onClose} />
          )}
          {status === 'active' && (
            <ActionButton label="Deactivate" look="danger" onPress={() => open('deactivate')} />
          )}
          {status !== 'active' && invitation && !member.last_seen_at && (
            <ActionButton label="Remove invitation" look="danger" onPress={() => open('remove')} />
          )}
        </ButtonRow>
      ) : (
        <QuietText>Only an admin can change an office account.</QuietText>
      )}
    </Dialog>
  );
}

function RoleDialog({ member, onClose }: Omit<Props, 'onResent'>): ReactElement {
  const form = useCheckedForm(userChangesSchema, { role: member.role });
  const saveUser = useSaveOnce(member, useChangeUserMutation()[0]);

  async function save(body: UserChanges): Promise<void> {
    await saveUser(body);
    toast.done('Role changed');
  }

  return (
    <FormDialog title={member.name || member.email} form={form} onSave={save} onClose={onClose}>
      {({ control }) => (
        <>
          <FormChips control={control} name="role" label="Role" labels={roleLabels} />
          <QuietText>
            Staff run orders and manage drivers. Admins also manage office accounts and settings. A
            driver who moves to the office gives up their open orders. Whoever is promoted{' '}
            {member.status === 'invited' ? 'needs their invitation resent' : 'has to sign in again'}
            .
          </QuietText>
        </>
      )}
    </FormDialog>
  );
}
