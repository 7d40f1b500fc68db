import { fields, newCustomerSchema, newSiteSchema, type Customer } from '@dispatch/domain';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { useSaveOnce } from '../common/use-save-once';
import { useSaveCustomerMutation, useSaveSiteMutation } from './customers-api';

const { address, access_notes } = newSiteSchema.shape;
const withFirstSite = newCustomerSchema
  .extend({ address: fields.blankable(address), access_notes })
  .refine((typed) => typed.address || !typed.access_notes, {
    path: ['address'],
    error: 'Enter the address that the access notes are for',
  });

interface Props {
  /** Left out for a new customer, who can be given a first site at once. */
  customer?: Customer;
  suggestedName?: string;
  onSaved?: (customerId: string, siteId: string | null) => void;
  onClose: () => void;
}

export function CustomerDialog({ customer, suggestedName, onSaved, onClose }: Props): ReactElement {
  const form = useCheckedForm(withFirstSite, {
    name: customer?.name ?? suggestedName ?? '',
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    address: '',
    access_notes: '',
  });
  const saveCustomer = useSaveOnce(customer, useSaveCustomerMutation()[0]);
  const saveSite = useSaveOnce(undefined, useSaveSiteMutation()[0]);

  async function save(values: z.output<typeof withFirstSite>): Promise<void> {
    const { address, access_notes, ...details } = values;
    const { id } = await saveCustomer(details);
    const site = address ? await saveSite({ customer_id: id, address, access_notes }) : null;
    toast.done('Customer saved');
    onSaved?.(id, site?.id ?? null);
  }

  const title = customer ? 'Edit customer' : 'New customer';
  return (
    <FormDialog title={title} form={form} onSave={save} onClose={onClose}>
      {(field) => (
        <>
          <FormText {...field} {...inputKinds.name} name="name" label="Name" autoFocus />
          <FormText {...field} {...inputKinds.phone} name="phone" label="Phone (optional)" />
          <FormText {...field} {...inputKinds.email} name="email" label="E-mail (optional)" />
          {!customer && (
            <>
              <FormText {...field} {...inputKinds.name} name="address" label="Site address" />
              <FormText {...field} name="access_notes" label="Access notes (optional)" />
            </>
          )}
        </>
      )}
    </FormDialog>
  );
}
