import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { webApp } from '../services/web-app';
import { ActionButton } from './buttons';
import { ConfirmDialog, Dialog } from './dialog';
import { FormFailure, type CheckedForm } from './form';

interface FormDialogProps<Typed extends FieldValues, Clean> {
  title: string;
  form: CheckedForm<Typed, Clean>;
  saveLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  wide?: boolean;
  onSave: (values: Clean) => Promise<unknown>;
  /** Called after a save too. */
  onClose: () => void;
  /** Is handed the props that tie a text field to this form. */
  children: (field: {
    control: CheckedForm<Typed, Clean>['control'];
    onSubmitEditing: () => void;
  }) => ReactNode;
}

/** Stays open when a save fails, and asks before it throws typed text away. */
export function FormDialog<Typed extends FieldValues, Clean>(
  props: FormDialogProps<Typed, Clean>,
): ReactElement {
  const { title, form, saveLabel = 'Save', cancelLabel = 'Cancel', onSave, onClose } = props;
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const [asking, setAsking] = useState(false);
  const submit = (): void => void form.save((values) => onSave(values).then(onClose));
  const leave = (): void => (isDirty ? setAsking(true) : onClose());
  useEffect(() => (isDirty ? webApp?.askBeforeClosing() : undefined), [isDirty]);
  return (
    <Dialog
      title={title}
      wide={props.wide}
      onClose={leave}
      pinned={<FormFailure control={control} />}
      actions={
        <>
          <ActionButton label={cancelLabel} onPress={leave} />
          <ActionButton
            label={saveLabel}
            look={props.destructive ? 'danger' : 'accent'}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {props.children({ control, onSubmitEditing: submit })}
      {asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Dialog>
  );
}

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
