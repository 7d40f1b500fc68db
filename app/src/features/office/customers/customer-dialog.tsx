import {
  fields,
  newCustomerSchema,
  newSiteSchema,
  type Customer,
  type LookAlike,
} from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { device } from '../../../services/device';
import { useSaveOnce } from '../common/use-save-once';
import { useSaveCustomerMutation } from './customers-api';
import { LookAlikes } from './look-alikes';
import { SiteDialog } from './site-dialog';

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
  /** What was searched for in vain: a name, or the number that they ring from. */
  searched?: string;
  /** Also called with an existing customer who was chosen in place of a new one. */
  onSaved?: (customerId: string, siteId: string | null) => void;
  onClose: () => void;
}

export function CustomerDialog({ customer, searched = '', onSaved, onClose }: Props): ReactElement {
  const isPhone = /\d/.test(searched) && !/\p{L}/u.test(searched);
  const form = useCheckedForm(withFirstSite, {
    name: customer?.name ?? (isPhone ? '' : searched),
    phone: customer?.phone ?? (isPhone ? searched : ''),
    email: customer?.email ?? '',
    address: '',
    access_notes: '',
  });
  const [name, phone, email, typedAddress] = useWatch({
    control: form.control,
    name: ['name', 'phone', 'email', 'address'],
  });
  const saveCustomer = useSaveOnce(customer, useSaveCustomerMutation()[0]);
  const [siteId] = useState(() => device.newId());
  const [newSiteOf, setNewSiteOf] = useState<string>();

  async function save(values: z.output<typeof withFirstSite>): Promise<void> {
    const { address, access_notes, ...details } = values;
    const site = address ? { id: siteId, address, access_notes } : undefined;
    const { id } = await saveCustomer({ ...details, site });
    toast.done('Customer saved');
    onSaved?.(id, site?.id ?? null);
  }

  function takeExisting(customerId: string, siteId: string | null): void {
    onSaved?.(customerId, siteId);
    onClose();
  }

  /** An address that they do not have yet is where the work is, so it is offered as their site. */
  function chooseLookAlike({ id, alike_in }: Pick<LookAlike, 'id' | 'alike_in'>): void {
    if (typedAddress?.trim() && !alike_in.includes('address')) setNewSiteOf(id);
    else takeExisting(id, null);
  }

  const title = customer ? 'Edit customer' : 'New customer';
  return (
    <FormDialog title={title} form={form} onSave={save} onClose={onClose}>
      {(field) => (
        <>
          <FormText {...field} {...inputKinds.name} name="name" label="Name" autoFocus />
          <FormText {...field} {...inputKinds.phone} name="phone" label="Phone (optional)" />
          {!customer && (
            <LookAlikes
              typed={{ name, phone: phone ?? '', email: email ?? '', address: typedAddress ?? '' }}
              onUse={chooseLookAlike}
            />
          )}
          <FormText {...field} {...inputKinds.email} name="email" label="E-mail (optional)" />
          {!customer && (
            <>
              <FormText {...field} {...inputKinds.name} name="address" label="Site address" />
              <FormText {...field} name="access_notes" label="Access notes (optional)" />
            </>
          )}
          {!!newSiteOf && (
            <SiteDialog
              customerId={newSiteOf}
              filledIn={{
                address: typedAddress ?? '',
                access_notes: form.getValues('access_notes'),
              }}
              onSaved={({ id }) => takeExisting(newSiteOf, id)}
              onClose={() => setNewSiteOf(undefined)}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
