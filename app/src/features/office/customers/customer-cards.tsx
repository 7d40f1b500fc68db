import type { CustomerDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, Fact, QuietText } from '../../../components/card';
import { Pill } from '../../../components/pill';
import { WriteDialog } from '../../../components/write-dialog';
import { EditableLine } from '../common/editable-line';
import { PhoneFact } from '../common/linked-fact';
import { useOfficeNavigation } from '../common/routes';
import { useDialogs } from '../common/use-dialogs';
import { CustomerDialog } from './customer-dialog';
import {
  useDeleteCustomerMutation,
  useDeleteSiteMutation,
  useSaveCustomerMutation,
} from './customers-api';
import { SiteDialog } from './site-dialog';

export function CustomerCard({ customer }: { customer: CustomerDetail }): ReactElement {
  const { id, name, archived } = customer;
  const navigation = useOfficeNavigation();
  const [saveCustomer] = useSaveCustomerMutation();
  const [deleteCustomer] = useDeleteCustomerMutation();
  const archiveLabel = archived ? 'Restore' : 'Archive';
  const { open, dialog } = useDialogs((close) => ({
    edit: <CustomerDialog customer={customer} onClose={close} />,
    archive: (
      <WriteDialog
        title={`${archiveLabel} ${name}?`}
        message={
          archived
            ? 'They can be chosen for new orders again.'
            : 'They are no longer offered for new orders. Their orders and sites are kept.'
        }
        confirmLabel={archiveLabel}
        write={() => saveCustomer({ id, body: { archived: !archived } }).unwrap()}
        doneMessage={archived ? 'Customer restored' : 'Customer archived'}
        onClose={close}
      />
    ),
    delete: (
      <WriteDialog
        title={`Delete ${name}?`}
        message="Their sites are deleted too. This can't be undone."
        confirmLabel="Delete"
        destructive
        write={() =>
          deleteCustomer(id)
            .unwrap()
            .then(() => navigation.goBack())
        }
        doneMessage="Customer deleted"
        onClose={close}
      />
    ),
  }));
  return (
    <Card
      title={name}
      corner={archived && <Pill label="Archived" tone="neutral" />}
      actions={
        <ButtonRow>
          {!archived && (
            <ActionButton
              label="New order"
              icon="plus"
              look="accent"
              onPress={() => navigation.push('NewOrder', { customer: id })}
            />
          )}
          <ActionButton label="Edit" icon="pencil-outline" onPress={() => open('edit')} />
          <ActionButton label={archiveLabel} onPress={() => open('archive')} />
          {!customer.has_orders && (
            <ActionButton label="Delete" look="danger" onPress={() => open('delete')} />
          )}
        </ButtonRow>
      }
    >
      <PhoneFact label="Phone" phone={customer.phone ?? '–'} />
      <Fact label="E-mail">{customer.email ?? '–'}</Fact>
      {dialog}
    </Card>
  );
}

export function SitesCard({ customer }: { customer: CustomerDetail }): ReactElement {
  const [deleteSite] = useDeleteSiteMutation();
  const { open, dialog } = useDialogs((close) => ({
    add: <SiteDialog customerId={customer.id} onClose={close} />,
  }));
  return (
    <Card
      title="Sites"
      actions={<ActionButton label="Add site" icon="plus" onPress={() => open('add')} />}
    >
      {customer.sites.length === 0 && <QuietText>No sites yet.</QuietText>}
      {customer.sites.map((site) => (
        <EditableLine
          key={site.id}
          name={site.address}
          detail={site.access_notes}
          editor={(close) => <SiteDialog customerId={customer.id} site={site} onClose={close} />}
          remove={() => deleteSite(site.id).unwrap()}
        />
      ))}
      {dialog}
    </Card>
  );
}
