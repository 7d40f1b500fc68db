import { containerStateLabels, fields, newContainerSchema, type Container } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Banner } from '../../../components/banner';
import { FormChips } from '../../../components/chips';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { ContainerTypeField } from '../company/container-type-field';
import { PlaceFields } from '../customers/place-fields';
import { DateField } from '../common/date-field';
import { useSaveOnce } from '../common/use-save-once';
import { retiringMessage } from './container-words';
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
    on_site_since: null,
  });
  const state = useWatch({ control: form.control, name: 'state' });
  const atCustomer = state === 'at_customer';
  const saveContainer = useSaveOnce(container, useSaveContainerMutation()[0]);

  async function save({ customer_id, ...values }: z.output<typeof withCustomer>): Promise<void> {
    const current_site_id = atCustomer ? values.current_site_id : null;
    const on_site_since = atCustomer && !container ? values.on_site_since : undefined;
    const { number } = await saveContainer({ ...values, current_site_id, on_site_since });
    toast.done(`${number} saved`);
  }

  const leavesSite = state === 'retired' && container?.state === 'at_customer';
  const title = container ? 'Edit container' : 'Add container';
  return (
    <FormDialog
      title={title}
      saveLabel={leavesSite ? 'Retire' : undefined}
      destructive={leavesSite}
      form={form}
      onSave={save}
      onClose={onClose}
    >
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
          {atCustomer && !container && (
            <DateField
              control={control}
              name="on_site_since"
              label="Standing since (optional)"
              looking="back"
            />
          )}
          {leavesSite && <Banner tone="warning" message={retiringMessage(container)} />}
        </>
      )}
    </FormDialog>
  );
}
