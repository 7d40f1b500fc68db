import {
  changedFields,
  companyDay,
  companyTimeOfDay,
  fields,
  isEmpty,
  type Order,
  type OrderDetail,
} from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { QuietText } from '../../../../components/card';
import { useCheckedForm } from '../../../../components/form';
import { FormDialog } from '../../../../components/form-dialog';
import { TwoColumns } from '../../../../components/layout';
import { FormText } from '../../../../components/text-field';
import { toast } from '../../../../components/toasts';
import { useSignedIn } from '../../../account/use-account';
import { useSeenOrder, type OrderDialogProps } from '../use-seen-order';
import { useContainerChanges } from './container-changes';
import { DriverField } from './driver-field';
import { ProofField, proofSchema } from './proof-field';
import type { Entry } from './record-api';
import { useRecord } from './use-record';
import { NumberFields, TimeFields, useInstantOf, workSchema } from './work-fields';

const correctable = workSchema.extend({ driver_id: fields.id, photos: proofSchema });
const correction = correctable.extend({ reason: fields.paragraph('Say why it is corrected') });

function workAsRecorded(
  order: Order,
  timeZone: string,
): Omit<z.input<typeof correctable>, 'photos'> {
  const at = Date.parse(order.completed_at ?? '');
  return {
    driver_id: order.driver_id ?? '',
    placed_number: order.placed_number,
    collected_number: order.collected_number,
    weight_note: order.weight_note,
    day: companyDay(at, timeZone),
    at: companyTimeOfDay(at, timeZone),
  };
}

/** Puts a completed order's numbers, weight or time right. Only what is edited here is sent. */
export function CorrectDialog(props: OrderDialogProps<OrderDetail>): ReactElement {
  const { order, explainConflict, overtaken } = useSeenOrder(
    props,
    ({ status }) => status === 'completed',
  );
  const { time_zone } = useSignedIn().company;
  const [recorded] = useState(() => workAsRecorded(order, time_zone));
  const form = useCheckedForm(correction, { ...recorded, photos: [], reason: '' });
  const instantOf = useInstantOf();
  const record = useRecord();

  function editsIn({ photos, ...work }: z.output<typeof correctable>): Entry {
    const { day, at, ...others } = changedFields(recorded, work);
    return {
      ...others,
      ...((day ?? at) && { at: instantOf(work.day, work.at) }),
      ...(photos.length > 0 && { photos }),
    };
  }

  const typed = correctable.safeParse(useWatch({ control: form.control })).data;
  const edits = typed ? editsIn(typed) : {};
  const changes = useContainerChanges(order, isEmpty(edits) ? undefined : edits);

  async function correct({ reason, ...work }: z.output<typeof correction>): Promise<void> {
    if (isEmpty(editsIn(work))) throw new Error('Change a number, the weight or the time first.');
    const entry = { ...editsIn(work), reason };
    await record(order, { ...entry, places: await changes.placesFor(entry) }).catch(
      explainConflict,
    );
    toast.done(`Order #${order.number} corrected`);
  }

  if (overtaken) return overtaken;
  // A phone has said who holds it, but the office may have picked the wrong name.
  const isOfficesWord = order.completion_id === null;
  return (
    <FormDialog
      wide
      title={`Correct order #${order.number}`}
      saveLabel="Save correction"
      form={form}
      onSave={correct}
      onClose={props.onClose}
    >
      {(field) => (
        <TwoColumns
          left={
            <>
              <NumberFields control={field.control} type={order.type} />
              <FormText {...field} name="weight_note" label="Weight note" />
              <FormText {...field} name="reason" label="Reason" />
              {changes.view}
            </>
          }
          right={
            <>
              <TimeFields control={field.control} />
              {isOfficesWord && <DriverField control={field.control} name="driver_id" />}
              <ProofField control={field.control} name="photos" order={props.order} />
              <QuietText>What was first reported stays on the order to read.</QuietText>
            </>
          }
        />
      )}
    </FormDialog>
  );
}
