import { roleLabels, userChangesSchema, type UserChanges } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { Card, Fact } from '../../../components/card';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { useWrite } from '../../../components/use-write';
import { account, currentConnection } from '../../../services/account';
import { useSignedIn } from '../../account/use-account';
import { useDialogs } from '../common/use-dialogs';
import { useSaveOnce } from '../common/use-save-once';
import { useChangeUserMutation } from './team-api';

export function OwnAccountCard(): ReactElement {
  const { user } = useSignedIn();
  const { run, complaint } = useWrite();
  const { open, dialog } = useDialogs((close) => ({ edit: <OwnDetailsDialog onClose={close} /> }));
  return (
    <Card
      title="Your account"
      actions={
        <>
          <ActionButton
            label="Edit your details"
            icon="pencil-outline"
            onPress={() => open('edit')}
          />
          <ActionButton
            label="Sign out"
            icon="logout"
            onPress={() => run(() => account.signOut())}
          />
        </>
      }
    >
      <Fact label="Name">{user.name}</Fact>
      <Fact label="Phone">{user.phone}</Fact>
      <Fact label="E-mail">{user.email}</Fact>
      <Fact label="Role">{roleLabels[user.role]}</Fact>
      {complaint}
      {dialog}
    </Card>
  );
}

function OwnDetailsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { id, name, phone } = useSignedIn().user;
  const form = useCheckedForm(userChangesSchema, { name, phone: phone ?? '' });
  const saveUser = useSaveOnce({ id, name, phone }, useChangeUserMutation()[0]);

  async function save(details: UserChanges): Promise<void> {
    await saveUser(details);
    await currentConnection().checkIn();
    toast.done('Details saved');
  }

  return (
    <FormDialog title="Your details" form={form} onSave={save} onClose={onClose}>
      {(field) => (
        <>
          <FormText {...field} {...inputKinds.name} name="name" label="Name" />
          <FormText {...field} {...inputKinds.phone} name="phone" label="Phone (optional)" />
        </>
      )}
    </FormDialog>
  );
}
