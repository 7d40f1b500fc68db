import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerField } from '../../../components/choices';
import type { Bound } from '../../../components/text-field';
import { RecordPicker } from '../common/pickers';
import { useContainerTypes } from './company-api';

export function ContainerTypeField<Values extends FieldValues>(props: Bound<Values>): ReactElement {
  const { field, fieldState } = useController(props);
  const types = useContainerTypes();
  return (
    <PickerField
      label="Container type"
      shown={types.data?.find(({ id }) => id === field.value)?.name}
      error={fieldState.error?.message}
    >
      {(close) => (
        <RecordPicker
          title="Container type"
          source={types}
          empty="There are no container types. An admin adds them in Settings."
          selectedId={field.value}
          describe={({ name, volume_m3 }) => ({ label: name, detail: `${volume_m3} m³` })}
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
