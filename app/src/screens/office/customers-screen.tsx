import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/chips';
import { Pill } from '../../components/pill';
import { RecordRow } from '../../components/record-row';
import { useSearch } from '../../components/search-field';
import { CustomerDialog } from '../../features/office/customers/customer-dialog';
import { useCustomers } from '../../features/office/customers/customers-api';
import { ListScreen } from '../../features/office/common/list-screen';
import { useOfficeNavigation } from '../../features/office/common/routes';

export function CustomersScreen(): ReactElement {
  const navigation = useOfficeNavigation();
  const search = useSearch();
  const [archived, setArchived] = useState(false);
  const [adding, setAdding] = useState(false);
  const customers = useCustomers({ q: search.q, archived });
  const open = (id: string): void => navigation.push('Customer', { id });
  return (
    <>
      <ListScreen
        title="Customers"
        source={customers}
        search={{ search, placeholder: 'Customer name' }}
        filters={
          <Chip
            role="checkbox"
            label="Archived"
            on={archived}
            onPress={() => setArchived(!archived)}
          />
        }
        empty={{
          icon: 'domain',
          message:
            search.q || archived
              ? 'No customer matches. Change the search or the filter.'
              : 'No customers yet – create your first customer.',
        }}
        add={{ label: 'New customer', onPress: () => setAdding(true) }}
        row={(customer) => (
          <RecordRow
            title={customer.name}
            cells={[
              { icon: 'phone-outline', text: customer.phone },
              { icon: 'email-outline', text: customer.email },
            ]}
            status={customer.archived && <Pill label="Archived" tone="neutral" />}
            onPress={() => open(customer.id)}
          />
        )}
      />
      {adding && <CustomerDialog onSaved={open} onClose={() => setAdding(false)} />}
    </>
  );
}
