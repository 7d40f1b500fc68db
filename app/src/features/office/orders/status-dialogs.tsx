import { fields, messages, type Order } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { z } from 'zod';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { useCompanyTime } from '../common/use-company-time';
import { DateField } from './date-field';
import { useChangeOrder } from './orders-api';

interface Props {
  order: Order;
  onClose: () => void;
}

const cancellation = z.object({ cancel_reason: fields.paragraph(messages.cancelReasonRequired) });

export function CancelDialog({ order, onClose }: Props): ReactElement {
  const form = useCheckedForm(cancellation, { cancel_reason: '' });
  const changeOrder = useChangeOrder(order);

  async function cancel(reason: z.output<typeof cancellation>): Promise<void> {
    await changeOrder({ ...reason, status: 'cancelled' });
    toast.done(`Order #${order.number} cancelled`);
  }

  return (
    <FormDialog
      title={`Cancel order #${order.number}?`}
      cancelLabel="Keep order"
      saveLabel="Cancel order"
      destructive
      form={form}
      onSave={cancel}
      onClose={onClose}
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

const reopening = z.object({ date: fields.day });

export function ReopenDialog({ order, onClose }: Props): ReactElement {
  const { today } = useCompanyTime();
  const form = useCheckedForm(reopening, {
    date: order.date && order.date > today ? order.date : today,
  });
  const changeOrder = useChangeOrder(order);

  async function reopen({ date }: z.output<typeof reopening>): Promise<void> {
    await changeOrder({ date, status: 'scheduled' });
    toast.done(`Order #${order.number} reopened`);
  }

  return (
    <FormDialog
      title={`Reopen order #${order.number}?`}
      saveLabel="Reopen"
      form={form}
      onSave={reopen}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Text variant="bodyLarge">
            It goes back to Scheduled, without a driver. Its reports and photos are kept, and
            containers stay where they are.
          </Text>
          <DateField control={control} name="date" />
        </>
      )}
    </FormDialog>
  );
}
