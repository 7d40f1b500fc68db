import { useEffect, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { ActionButton } from '../../../components/buttons';
import { PickerField } from '../../../components/choices';
import { SearchField, useSearch } from '../../../components/search-field';
import { joinParts } from '../../../utils/format';
import { RecordPicker } from '../common/pickers';
import { CustomerDialog } from './customer-dialog';
import { describeSites, SEARCH_HINT, useWhyEmpty } from './customer-words';
import { useCustomer, useCustomers, useSite } from './customers-api';
import { SiteDialog } from './site-dialog';

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  customerField: Path<Values>;
  siteField: Path<Values>;
  /** The user has chosen another customer or site. */
  onPlaceChange?: () => void;
}

/** A customer and one of their sites. Either can be created on the spot. */
export function PlaceFields<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, customerField, siteField, onPlaceChange } = props;
  const customer = useController({ control, name: customerField });
  const site = useController({ control, name: siteField });
  const customerId: string | null = customer.field.value;
  const details = useCustomer(customerId);
  const sites = details.data?.sites;

  // Most customers have one site, which then needs no choosing.
  const { value: siteId, onChange: setSite } = site.field;
  const onlySiteId = sites?.length === 1 ? sites[0]?.id : undefined;
  useEffect(() => {
    if (onlySiteId && !siteId) setSite(onlySiteId);
  }, [onlySiteId, siteId, setSite]);

  // A site that the customer lacks is either brand new, or deleted or another customer's by now.
  const listed = sites?.find(({ id }) => id === siteId);
  const unlisted = useSite(listed || (customerId && !sites) ? null : siteId);
  const isStray = unlisted.data
    ? unlisted.data.customer_id !== customerId
    : unlisted.failure?.code === 'not_found';
  useEffect(() => {
    if (isStray) setSite(null);
  }, [isStray, setSite]);

  function chooseSite(id: string | null): void {
    if (id === siteId) return;
    setSite(id);
    onPlaceChange?.();
  }

  function choose(id: string, newSiteId: string | null): void {
    if (id === customerId && !newSiteId) return;
    customer.field.onChange(id);
    chooseSite(newSiteId);
  }

  const pending = details.failure || unlisted.failure ? "Couldn't be loaded" : 'Loading…';
  return (
    <>
      <PickerField
        label="Customer"
        shown={details.data?.name}
        placeholder={customerId ? pending : 'Choose or create'}
        error={customer.fieldState.error?.message}
      >
        {(close) => <CustomerPicker onPick={choose} onClose={close} />}
      </PickerField>
      <PickerField
        label="Site address"
        shown={(listed ?? unlisted.data)?.address}
        placeholder={siteId ? pending : 'Choose or create'}
        error={site.fieldState.error?.message}
      >
        {(close) =>
          customerId ? (
            <SitePicker
              customerId={customerId}
              selectedId={siteId}
              onPick={chooseSite}
              onClose={close}
            />
          ) : (
            <CustomerPicker onPick={choose} onClose={close} />
          )
        }
      </PickerField>
    </>
  );
}

interface CustomerPickerProps {
  onPick: (customerId: string, siteId: string | null) => void;
  onClose: () => void;
}

function CustomerPicker({ onPick, onClose }: CustomerPickerProps): ReactElement {
  const search = useSearch();
  const customers = useCustomers({ q: search.q });
  const whyEmpty = useWhyEmpty({ q: search.q }, customers.data);
  const [creating, setCreating] = useState(false);
  if (creating) {
    return <CustomerDialog searched={search.typed} onSaved={onPick} onClose={onClose} />;
  }
  return (
    <RecordPicker
      title="Customer"
      source={customers}
      empty={whyEmpty}
      describe={(each) => ({
        label: each.name,
        detail: joinParts(describeSites(each), each.phone),
      })}
      pinned={<SearchField search={search} placeholder={SEARCH_HINT} autoFocus />}
      actions={<CreateButton label="New customer" onPress={() => setCreating(true)} />}
      onPick={({ id }) => {
        onPick(id, null);
        onClose();
      }}
      onClose={onClose}
    />
  );
}

interface SitePickerProps {
  customerId: string;
  selectedId: string | null;
  onPick: (siteId: string) => void;
  onClose: () => void;
}

function SitePicker({ customerId, selectedId, onPick, onClose }: SitePickerProps): ReactElement {
  const customer = useCustomer(customerId);
  const [creating, setCreating] = useState(false);
  if (creating) {
    return (
      <SiteDialog customerId={customerId} onSaved={({ id }) => onPick(id)} onClose={onClose} />
    );
  }
  return (
    <RecordPicker
      title="Site address"
      source={{ ...customer, data: customer.data?.sites }}
      empty="This customer has no site yet."
      selectedId={selectedId}
      describe={({ address, access_notes }) => ({ label: address, detail: access_notes })}
      actions={<CreateButton label="New site" onPress={() => setCreating(true)} />}
      onPick={({ id }) => {
        onPick(id);
        onClose();
      }}
      onClose={onClose}
    />
  );
}

function CreateButton(props: { label: string; onPress: () => void }): ReactElement {
  return <ActionButton {...props} look="accent" icon="plus" />;
}
