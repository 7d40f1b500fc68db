import { fields, isClosed, messages, type OrderDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { QuietText } from '../../../../components/card';
import { PickerField } from '../../../../components/choices';
import { useCheckedForm } from '../../../../components/form';
import { FormDialog } from '../../../../components/form-dialog';
import { TwoColumns } from '../../../../components/layout';
import { FormText } from '../../../../components/text-field';
import { toast } from '../../../../components/toasts';
import { RecordPicker } from '../../common/pickers';
import { useDrivers } from '../../team/team-api';
import { useSeenOrder, type OrderDialogProps } from '../use-seen-order';
import { useContainerChanges } from './container-changes';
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
                <DriverField control={control} />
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

type EntryControl = Control<z.input<typeof officeEntry>, unknown, z.output<typeof officeEntry>>;

function DriverField({ control }: { control: EntryControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'driver_id' });
  const drivers = useDrivers('past and present');
  return (
    <PickerField
      label="Driver"
      shown={drivers.data?.find(({ id }) => id === field.value)?.name}
      error={fieldState.error?.message}
    >
      {(close) => (
        <RecordPicker
          title="Who did the job?"
          source={drivers}
          empty="No drivers yet. Invite one in Team."
          selectedId={field.value}
          describe={({ name, status }) => ({
            label: name,
            detail: status === 'deactivated' ? 'Deactivated' : null,
          })}
          onPick={({ id }) => {
            field.onChange(id);
            close();
          }}
          onClose={close}
        />
      )}
    </PickerField>
  );
}
