import {
  newContainerTypeSchema,
  type ContainerType,
  type NewContainerType,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { EditableLine } from '../common/editable-line';
import { LoadedItems } from '../common/loaded';
import { useDialogs } from '../common/use-dialogs';
import { useSaveOnce } from '../common/use-save-once';
import {
  useContainerTypes,
  useDeleteContainerTypeMutation,
  useSaveContainerTypeMutation,
} from './company-api';

export function ContainerTypesCard(): ReactElement {
  const types = useContainerTypes();
  const [deleteType] = useDeleteContainerTypeMutation();
  const { open, dialog } = useDialogs((close) => ({ add: <TypeDialog onClose={close} /> }));
  return (
    <Card
      title="Container types"
      actions={<ActionButton label="Add container type" icon="plus" onPress={() => open('add')} />}
    >
      <LoadedItems source={types} empty="Add a type, so that orders can be scheduled.">
        {(type) => (
          <EditableLine
            key={type.id}
            name={type.name}
            detail={`${type.volume_m3} m³`}
            editor={(close) => <TypeDialog type={type} onClose={close} />}
            remove={() => deleteType(type.id).unwrap()}
          />
        )}
      </LoadedItems>
      {dialog}
    </Card>
  );
}

function TypeDialog(props: { type?: ContainerType; onClose: () => void }): ReactElement {
  const { type, onClose } = props;
  const form = useCheckedForm(newContainerTypeSchema, {
    name: type?.name ?? '',
    volume_m3: String(type?.volume_m3 ?? ''),
  });
  const saveType = useSaveOnce(type, useSaveContainerTypeMutation()[0]);

  async function save(body: NewContainerType): Promise<void> {
    await saveType(body);
    toast.done('Container type saved');
  }

  const title = type ? 'Edit container type' : 'Add container type';
  return (
    <FormDialog title={title} form={form} onSave={save} onClose={onClose}>
      {(field) => (
        <>
          <FormText {...field} name="name" label="Name" autoFocus />
          <FormText {...field} {...inputKinds.decimal} name="volume_m3" label="Volume in m³" />
        </>
      )}
    </FormDialog>
  );
}
