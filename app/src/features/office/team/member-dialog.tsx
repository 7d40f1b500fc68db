import {
  mayChangeRoles,
  mayManage,
  roleLabels,
  userChangesSchema,
  userStatusLabels,
  type SentInvitation,
  type User,
  type UserChanges,
} from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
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
import { useChangeUserMutation, useInviteMutation } from './team-api';
import { useLastInTouch } from './use-last-in-touch';

interface Props {
  member: User;
  onResent: (invitation: SentInvitation) => void;
  onClose: () => void;
}

export function MemberDialog({ member, onResent, onClose }: Props): ReactNode {
  const { id, email, role, status } = member;
  const name = member.name || email;
  const ownRole = useSignedIn().user.role;
  const lastInTouch = useLastInTouch()(member);
  const [changeUser] = useChangeUserMutation();
  const [invite] = useInviteMutation();
  const { run, busy, complaint } = useWrite();

  const { open, dialog } = useDialogs(() => ({
    role: <RoleDialog member={member} onClose={onClose} />,
    deactivate: (
      <WriteDialog
        title={`Deactivate ${name}?`}
        message={
          role === 'driver' && status === 'active'
            ? `They are signed out, and their open orders go back to Scheduled. ${lastInTouch}: work that their phone has not sent waits there until you reactivate them.`
            : 'They can no longer sign in. You can undo this.'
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
    run(() => invite({ email, role }).unwrap().then(onResent).then(onClose));
  const reactivate = (): Promise<void> =>
    run(async () => {
      await changeUser({ id, body: { status: 'active' } }).unwrap();
      toast.done(`${name} reactivated`);
      onClose();
    });

  return (
    <Dialog title={name} pinned={complaint} onClose={onClose}>
      <Fact label="E-mail">{email}</Fact>
      <Fact label="Phone">{member.phone}</Fact>
      <Fact label="Role">{roleLabels[role]}</Fact>
      <Fact label="Status">{userStatusLabels[status]}</Fact>
      {mayManage(ownRole, role) ? (
        <ButtonRow>
          {status === 'invited' && (
            <ActionButton label="Resend invitation" look="accent" busy={busy} onPress={resend} />
          )}
          {mayChangeRoles(ownRole) && (
            <ActionButton label="Change role" onPress={() => open('role')} />
          )}
          {status === 'deactivated' ? (
            <ActionButton label="Reactivate" look="accent" busy={busy} onPress={reactivate} />
          ) : (
            <ActionButton label="Deactivate" look="danger" onPress={() => open('deactivate')} />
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
  const [changeUser] = useChangeUserMutation();

  async function save(body: UserChanges): Promise<void> {
    await changeUser({ id: member.id, body }).unwrap();
    toast.done('Role changed');
  }

  return (
    <FormDialog title={member.name || member.email} form={form} onSave={save} onClose={onClose}>
      {({ control }) => (
        <>
          <FormChips control={control} name="role" label="Role" labels={roleLabels} />
          <QuietText>
            Staff run orders and manage drivers. Admins also manage office accounts and settings. A
            driver who moves to the office gives up their open orders
            {member.status === 'invited' && ', and needs their invitation resent'}.
          </QuietText>
        </>
      )}
    </FormDialog>
  );
}
