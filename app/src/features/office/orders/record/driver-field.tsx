import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerField } from '../../../../components/choices';
import type { Bound } from '../../../../components/text-field';
import { RecordPicker } from '../../common/pickers';
import { useDrivers } from '../../team/team-api';

/** Who did a job. They may have been deactivated since. */
export function DriverField<Values extends FieldValues>(bound: Bound<Values>): ReactElement {
  const { field, fieldState } = useController(bound);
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
