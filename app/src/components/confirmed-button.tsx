import { useState, type ReactElement } from 'react';
import { ActionButton, type ButtonProps } from './buttons';
import { ConfirmDialog } from './dialog';
import { toastIfFails } from './toasts';

interface ConfirmedButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  question: string;
  consequence: string;
  onConfirm: () => Promise<unknown>;
}

/** A button for something that can't be taken back. It asks first. */
export function ConfirmedButton(props: ConfirmedButtonProps): ReactElement {
  const { question, consequence, onConfirm, ...button } = props;
  const [asking, setAsking] = useState(false);

  function confirm(): Promise<void> {
    setAsking(false);
    return toastIfFails(onConfirm());
  }

  return (
    <>
      <ActionButton {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={question}
          message={consequence}
          confirmLabel={button.label}
          destructive
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
