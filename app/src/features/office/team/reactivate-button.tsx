import type { User } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { toast } from '../../../components/toasts';
import type { useWrite } from '../../../components/use-write';
import { useChangeUserMutation } from './team-api';

interface Props {
  member: User;
  /** Of the dialog, which shows a failure. */
  write: ReturnType<typeof useWrite>;
  onDone: () => void;
}

export function ReactivateButton({ member, write, onDone }: Props): ReactElement {
  const [changeUser] = useChangeUserMutation();

  async function reactivate(): Promise<void> {
    await changeUser({ id: member.id, body: { status: 'active' } }).unwrap();
    toast.done(`${member.name || member.email} reactivated`);
    onDone();
  }

  return (
    <ActionButton
      label="Reactivate"
      look="accent"
      busy={write.busy}
      onPress={() => write.run(reactivate)}
    />
  );
}
