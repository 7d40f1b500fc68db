import { fields, isClosed, messages, type OrderDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { QuietText } from '../../../../components/card';
import { useCheckedForm } from '../../../../components/form';
import { FormDialog } from '../../../../components/form-dialog';
import { TwoColumns } from '../../../../components/layout';
import { FormText } from '../../../../components/text-field';
import { toast } from '../../../../components/toasts';
import { useSeenOrder, type OrderDialogProps } from '../use-seen-order';
import { useContainerChanges } from './container-changes';
import { DriverField } from './driver-field';
import { ProofField, proofSchema } from './proof-field';
import type { Entry } from './record-api';
import { useRecord } from './use-record';
import { NumberFields, TimeFields, useInstantOf, workSchema } from './work-fields';

const officeEntry = workSchema.extend({
  driver_id: z.string().min(1, 'Choose who did the job').pipe(fields.id),
  photos: proofSchema.min(1, messages.photoRequired),
});

/** Completes an order for a driver whose phone cannot. */
export function RecordAsDoneDialog(props: OrderDialogProps<OrderDetail>): ReactElement {
  const { order, explainConflict, overtaken } = useSeenOrder(
    props,
    ({ status }) => !isClosed(status),
  );
  const form = useCheckedForm(officeEntry, {
    driver_id: order.driver_id ?? '',
    day: '',
    at: '',
    placed_number: '',
    collected_number: '',
    weight_note: '',
    photos: [],
  });
  const instantOf = useInstantOf();
  const record = useRecord();

  const entryOf = ({ day, at, ...others }: z.output<typeof officeEntry>): Entry => ({
    ...others,
    at: instantOf(day, at),
  });
  const typed = officeEntry.safeParse(useWatch({ control: form.control })).data;
  const changes = useContainerChanges(order, typed && entryOf(typed));

  async function save(values: z.output<typeof officeEntry>): Promise<void> {
    await record(order, entryOf(values)).catch(explainConflict);
    toast.done(`Order #${order.number} recorded as done`);
  }

  if (overtaken) return overtaken;
  return (
    <FormDialog
      wide
      title={`Record order #${order.number} as done`}
      saveLabel="Record as done"
      form={form}
      onSave={save}
      onClose={props.onClose}
    >
      {({ control }) => (
        <>
          <QuietText>
            For a job that the driver&apos;s phone cannot report. It is marked as the office&apos;s
            entry.
          </QuietText>
          <TwoColumns
            left={
              <>
                <DriverField control={control} name="driver_id" />
                <TimeFields control={control} />
              </>
            }
            right={
              <>
                <NumberFields
                  control={control}
                  type={order.type}
                  expected={order.expected_number}
                />
                <FormText control={control} name="weight_note" label="Weight note" />
                <ProofField control={control} name="photos" order={props.order} />
              </>
            }
          />
          {changes.view}
        </>
      )}
    </FormDialog>
  );
}
