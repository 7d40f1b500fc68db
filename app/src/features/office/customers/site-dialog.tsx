import { newSiteSchema, type NewSite, type Site } from '@dispatch/domain';
import { Refusal } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { countOf } from '../../../utils/format';
import { useSaveOnce } from '../common/use-save-once';
import { useSaveSiteMutation } from './customers-api';
import { useSiteUse } from './site-use';

interface Props {
  customerId: string;
  site?: Site;
  /** What a new site's form opens with. */
  filledIn?: Pick<NewSite, 'address' | 'access_notes'>;
  onSaved?: (site: Site) => void;
  onClose: () => void;
}

export function SiteDialog(props: Props): ReactElement {
  const { customerId, site, filledIn = site, onSaved, onClose } = props;
  const form = useCheckedForm(newSiteSchema, {
    customer_id: customerId,
    address: filledIn?.address ?? '',
    access_notes: filledIn?.access_notes ?? '',
  });
  const [send] = useSaveSiteMutation();
  const saveSite = useSaveOnce(site, send);
  const addSite = useSaveOnce(undefined, send);

  async function save(values: NewSite): Promise<void> {
    const saved = await saveSite(values);
    toast.done('Site saved');
    onSaved?.(saved);
  }

  const addInstead = (): Promise<void> =>
    form.save(async (values) => {
      if (values.address === site?.address) {
        const fields = { address: "Type the new site's address first" };
        throw new Refusal({ code: 'invalid', message: 'Not added', fields });
      }
      // The old site's gate code must not be given to a driver at the new one.
      const isInherited = values.access_notes === site?.access_notes;
      await addSite(isInherited ? { ...values, access_notes: null } : values);
      toast.done('Site added');
      onClose();
    });

  return (
    <FormDialog title={site ? 'Edit site' : 'New site'} form={form} onSave={save} onClose={onClose}>
      {(field) => (
        <>
          <FormText {...field} {...inputKinds.name} name="address" label="Site address" autoFocus />
          {site && <SiteInUse siteId={site.id} onAddInstead={addInstead} />}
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

/** A new address moves all that is at the site, which is right only for a correction. */
function SiteInUse(props: { siteId: string; onAddInstead: () => unknown }): ReactElement | null {
  const { containers, openOrders } = useSiteUse({ site_id: props.siteId });
  const uses = Object.entries({
    container: containers.data,
    'open order': openOrders.data,
  }).flatMap(([thing, items]) => (items?.length ? countOf(items.length, thing) : []));
  if (uses.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`This site has ${uses.join(' and ')}`}
      message="Change the address only to correct it, since all that is here goes with it. For another place, type its address and add a site."
    >
      <ActionButton label="Add site instead" icon="plus" onPress={props.onAddInstead} />
    </Banner>
  );
}
