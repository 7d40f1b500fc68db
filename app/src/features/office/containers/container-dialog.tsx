import { containerStateLabels, fields, newContainerSchema, type Container } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormChips } from '../../../components/chips';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { ContainerTypeField } from '../company/container-type-field';
import { PlaceFields } from '../customers/place-fields';
import { useSaveOnce } from '../common/use-save-once';
import { useSaveContainerMutation } from './containers-api';

const withCustomer = newContainerSchema.extend({ customer_id: fields.blankable(fields.id) });

interface Props {
  container?: Container;
  onClose: () => void;
}

export function ContainerDialog({ container, onClose }: Props): ReactElement {
  const form = useCheckedForm(withCustomer, {
    number: container?.number ?? '',
    type_id: container?.type_id ?? '',
    state: container?.state ?? 'in_yard',
    customer_id: container?.customer_id ?? null,
    current_site_id: container?.current_site_id ?? null,
  });
  const atCustomer = useWatch({ control: form.control, name: 'state' }) === 'at_customer';
  const saveContainer = useSaveOnce(container, useSaveContainerMutation()[0]);

  async function save({ customer_id, ...values }: z.output<typeof withCustomer>): Promise<void> {
    const current_site_id = atCustomer ? values.current_site_id : null;
    const { number } = await saveContainer({ ...values, current_site_id });
    toast.done(`${number} saved`);
  }

  const title = container ? 'Edit container' : 'Add container';
  return (
    <FormDialog title={title} form={form} onSave={save} onClose={onClose}>
      {({ control, ...field }) => (
        <>
          <FormText
            {...field}
            {...inputKinds.containerNumber}
            control={control}
            name="number"
            label="Container number"
            autoFocus={!container}
          />
          <ContainerTypeField control={control} name="type_id" />
          <FormChips control={control} name="state" label="State" labels={containerStateLabels} />
          {atCustomer && (
            <PlaceFields
              control={control}
              customerField="customer_id"
              siteField="current_site_id"
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
