import { fields } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { z } from 'zod';
import { FormChips } from '../../../../components/chips';
import { useCheckedForm } from '../../../../components/form';
import { FormDialog } from '../../../../components/form-dialog';
import { FormText } from '../../../../components/text-field';
import { toast } from '../../../../components/toasts';
import { useCompanyTime } from '../../common/use-company-time';
import { DateField } from '../../common/date-field';
import { useSeenOrder, type OrderDialogProps } from '../use-seen-order';
import { useContainerChanges } from './container-changes';

const answers = { yes: 'Yes, it was done', no: 'No, it was not' };

const consequences = {
  yes: 'That completion stands for good, and containers stay where they are.',
  no: 'That completion and its container moves stop counting. It stays on the order to read.',
};

const reopening = z.object({
  date: fields.day,
  happened: z.enum(['yes', 'no'], 'Say whether the work happened'),
  reason: fields.optionalNote,
});

export function ReopenDialog(props: OrderDialogProps): ReactElement {
  const [openedAs] = useState(props.order.status);
  const { order, change, overtaken } = useSeenOrder(props, ({ status }) => status === openedAs);
  const { today } = useCompanyTime();
  const wasCompleted = openedAs === 'completed';
  const form = useCheckedForm(reopening, {
    date: order.date && order.date > today ? order.date : today,
    // A cancelled order has no work to take back.
    happened: wasCompleted ? undefined : 'yes',
    reason: '',
  });
  const happened = useWatch({ control: form.control, name: 'happened' }) as
    'yes' | 'no' | undefined;
  const changes = useContainerChanges(order, happened === 'no' ? 'undo' : undefined);

  async function reopen({ date, happened, reason }: z.output<typeof reopening>): Promise<void> {
    const undoing = happened === 'no' && {
      work_happened: false,
      reason,
      places: await changes.placesFor('undo'),
    };
    await change({ date, status: 'scheduled', ...undoing });
    toast.done(`Order #${order.number} reopened`);
  }

  if (overtaken) return overtaken;
  return (
    <FormDialog
      title={`Reopen order #${order.number}?`}
      saveLabel="Reopen"
      form={form}
      onSave={reopen}
      onClose={props.onClose}
    >
      {(field) => (
        <>
          <Text variant="bodyLarge">
            It goes back to Scheduled, without a driver. Its reports and photos are kept
            {wasCompleted ? '.' : ', and containers stay where they are.'}
          </Text>
          {wasCompleted && (
            <>
              <FormChips
                control={field.control}
                name="happened"
                label="Did the work happen?"
                labels={answers}
              />
              {happened && <Text variant="bodyMedium">{consequences[happened]}</Text>}
            </>
          )}
          {happened === 'no' && (
            <>
              {changes.view}
              <FormText {...field} name="reason" label="Reason (optional)" />
            </>
          )}
          <DateField control={field.control} name="date" />
        </>
      )}
    </FormDialog>
  );
}
