import {
  changedFields,
  containerStateLabels,
  fields,
  newContainerSchema,
  type Container,
} from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormChips } from '../../components/chips';
import { useCheckedForm } from '../../components/form';
import { FormDialog } from '../../components/form-dialog';
import { inputKinds } from '../../components/input-kinds';
import { FormText } from '../../components/text-field';
import { toast } from '../../components/toasts';
import { ContainerTypeField } from '../company/container-type-field';
import { PlaceFields } from '../customers/place-fields';
import { useSaveOnce } from '../office/use-save-once';
import { useSaveContainerMutation } from './containers-api';

const withCustomer = newContainerSchema.extend({ customer_id: fields.blankable(fields.id) });

interface Props {
  container?: Container;
  onClose: () => void;
}

export function ContainerDialog({ container, onClose }: Props): ReactElement {
  // A driver may move the container while this is open. Only what is changed here is sent.
  const [opened] = useState(container);
  const form = useCheckedForm(withCustomer, {
    number: opened?.number ?? '',
    type_id: opened?.type_id ?? '',
    state: opened?.state ?? 'in_yard',
    customer_id: opened?.customer_id ?? null,
    current_site_id: opened?.current_site_id ?? null,
  });
  const atCustomer = useWatch({ control: form.control, name: 'state' }) === 'at_customer';
  const saveContainer = useSaveOnce(opened?.id, useSaveContainerMutation()[0]);

  async function save({ customer_id, ...values }: z.output<typeof withCustomer>): Promise<void> {
    const current_site_id = atCustomer ? values.current_site_id : null;
    const body = changedFields(opened ?? {}, { ...values, current_site_id });
    const { number } = await saveContainer(body);
    toast.done(`${number} saved`);
  }

  const title = opened ? 'Edit container' : 'Add container';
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
            autoFocus={!opened}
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
