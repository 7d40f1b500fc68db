import type { ReactElement } from 'react';
import { ConfirmDialog } from './dialog';
import { toast } from './toasts';
import { useWrite } from './use-write';

interface WriteDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  write: () => Promise<unknown>;
  doneMessage: string;
  onClose: () => void;
}

/** Asks, writes, and closes only if the write went through. */
export function WriteDialog({ write, doneMessage, ...dialog }: WriteDialogProps): ReactElement {
  const { run, busy, complaint } = useWrite();
  const confirm = (): Promise<void> =>
    run(async () => {
      await write();
      toast.done(doneMessage);
      dialog.onClose();
    });
  return (
    <ConfirmDialog {...dialog} busy={busy} onConfirm={confirm}>
      {complaint}
    </ConfirmDialog>
  );
}
