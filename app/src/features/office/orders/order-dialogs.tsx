import { fields, isClosed, messages, orderFieldsSchema } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { z } from 'zod';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { WriteDialog } from '../../../components/write-dialog';
import { useOfficeNavigation } from '../common/routes';
import { useDeleteOrderMutation } from './orders-api';
import { useSeenOrder, type OrderDialogProps } from './use-seen-order';

const cancellation = z.object({ cancel_reason: fields.paragraph(messages.cancelReasonRequired) });

export function CancelDialog(props: OrderDialogProps): ReactElement {
  const { order, change, overtaken } = useSeenOrder(props, ({ status }) => !isClosed(status));
  const form = useCheckedForm(cancellation, { cancel_reason: '' });

  async function cancel(reason: z.output<typeof cancellation>): Promise<void> {
    await change({ ...reason, status: 'cancelled' });
    toast.done(`Order #${order.number} cancelled`);
  }

  if (overtaken) return overtaken;
  return (
    <FormDialog
      title={`Cancel order #${order.number}?`}
      cancelLabel="Keep order"
      saveLabel="Cancel order"
      destructive
      form={form}
      onSave={cancel}
      onClose={props.onClose}
    >
      {(field) => (
        <>
          {order.driver_name !== null && (
            <Text variant="bodyLarge">
              {order.driver_name} is told as soon as their phone has signal.
            </Text>
          )}
          <FormText {...field} name="cancel_reason" label="Reason" autoFocus />
        </>
      )}
    </FormDialog>
  );
}

const priceNote = orderFieldsSchema.pick({ price_note: true });

/** The one field that a closed order lets the office edit. */
export function PriceNoteDialog(props: OrderDialogProps): ReactElement {
  const { order, change } = useSeenOrder(props, () => true);
  const form = useCheckedForm(priceNote, { price_note: order.price_note ?? '' });

  async function save(note: z.output<typeof priceNote>): Promise<void> {
    if (note.price_note !== order.price_note) await change(note);
    toast.done('Price note saved');
  }

  return (
    <FormDialog
      title={`Price note of order #${order.number}`}
      form={form}
      onSave={save}
      onClose={props.onClose}
    >
      {(field) => (
        <FormText {...field} name="price_note" label="Price note (office only)" autoFocus />
      )}
    </FormDialog>
  );
}

export function DeleteDraftDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const navigation = useOfficeNavigation();
  const [deleteOrder] = useDeleteOrderMutation();
  return (
    <WriteDialog
      title={`Delete draft #${order.number}?`}
      message="This can't be undone, and its number is not used again."
      confirmLabel="Delete"
      destructive
      write={() =>
        deleteOrder(order.id)
          .unwrap()
          .then(() => navigation.goBack())
      }
      doneMessage={`Draft #${order.number} deleted`}
      onClose={onClose}
    />
  );
}
