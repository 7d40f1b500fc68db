import { customerQuerySchema } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/chips';
import { Pill } from '../../components/pill';
import { RecordRow } from '../../components/record-row';
import { ListScreen } from '../../features/office/common/list-screen';
import { useOfficeNavigation } from '../../features/office/common/routes';
import { useListFilters } from '../../features/office/common/use-list-filters';
import { CustomerDialog } from '../../features/office/customers/customer-dialog';
import {
  describeSites,
  SEARCH_HINT,
  useWhyEmpty,
} from '../../features/office/customers/customer-words';
import { useCustomers } from '../../features/office/customers/customers-api';
import { useSpreadsheets } from '../../features/office/spreadsheets/use-spreadsheets';

const filtersSchema = customerQuerySchema.pick({ archived: true });

export function CustomersScreen(): ReactElement {
  const navigation = useOfficeNavigation();
  const { filters, setFilters, search } = useListFilters(filtersSchema);
  const [adding, setAdding] = useState(false);
  const customers = useCustomers({ ...filters, count: true });
  const whyEmpty = useWhyEmpty(filters, customers.data);
  const spreadsheets = useSpreadsheets('customers');
  const open = (id: string): void => navigation.push('Customer', { id });
  return (
    <>
      <ListScreen
        title="Customers"
        noun="customer"
        source={customers}
        search={{ search, placeholder: SEARCH_HINT }}
        filters={
          <Chip
            role="checkbox"
            label="Archived"
            on={!!filters.archived}
            onPress={() => setFilters({ archived: filters.archived ? undefined : true })}
          />
        }
        actions={spreadsheets.buttons}
        empty={{
          icon: 'domain',
          message: whyEmpty,
          children: !filters.q && !filters.archived && spreadsheets.importButton,
        }}
        add={{ label: 'New customer', onPress: () => setAdding(true) }}
        row={(customer) => (
          <RecordRow
            title={customer.name}
            subtitle={describeSites(customer)}
            cells={[
              { icon: 'phone-outline', text: customer.phone },
              { icon: 'email-outline', text: customer.email },
            ]}
            status={customer.archived && <Pill label="Archived" tone="neutral" />}
            onPress={() => open(customer.id)}
          />
        )}
      />
      {spreadsheets.dialog}
      {adding && (
        <CustomerDialog
          searched={customers.data?.length === 0 ? search.typed : ''}
          onSaved={open}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
