import { newSiteSchema, type NewSite, type Site } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { useSaveOnce } from '../common/use-save-once';
import { useSaveSiteMutation } from './customers-api';

interface Props {
  customerId: string;
  site?: Site;
  onSaved?: (site: Site) => void;
  onClose: () => void;
}

export function SiteDialog({ customerId, site, onSaved, onClose }: Props): ReactElement {
  const form = useCheckedForm(newSiteSchema, {
    customer_id: customerId,
    address: site?.address ?? '',
    access_notes: site?.access_notes ?? '',
  });
  const saveSite = useSaveOnce(site, useSaveSiteMutation()[0]);

  async function save(values: NewSite): Promise<void> {
    const saved = await saveSite(values);
    toast.done('Site saved');
    onSaved?.(saved);
  }

  return (
    <FormDialog title={site ? 'Edit site' : 'New site'} form={form} onSave={save} onClose={onClose}>
      {(field) => (
        <>
          <FormText {...field} {...inputKinds.name} name="address" label="Site address" autoFocus />
          <FormText
            control={field.control}
            name="access_notes"
            label="Access notes (optional)"
            hint="The driver sees these: a gate code, a low bridge, where to set it down."
            multiline
          />
        </>
      )}
    </FormDialog>
  );
}
