import { orderStatusLabels } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { SectionTitle } from '../../components/layout';
import { ListScreen } from '../../features/office/common/list-screen';
import { useOfficeNavigation } from '../../features/office/common/routes';
import { useListFilters } from '../../features/office/common/use-list-filters';
import { OrderFilters, orderFiltersSchema } from '../../features/office/orders/order-filters';
import { OrderRow } from '../../features/office/orders/order-row';
import { useOrders } from '../../features/office/orders/orders-api';
import { ExportButton } from '../../features/office/spreadsheets/export-button';

export function OrdersScreen(): ReactElement {
  const navigation = useOfficeNavigation();
  const { filters, setFilters, search } = useListFilters(orderFiltersSchema);
  const orders = useOrders({ ...filters, count: true });
  // A search puts the best match first, whatever its status.
  const isGrouped = !filters.q;
  return (
    <ListScreen
      title="Orders"
      noun="order"
      source={orders}
      search={{ search, placeholder: 'Name, street, phone or number' }}
      filters={<OrderFilters chosen={filters} onChange={setFilters} />}
      actions={<ExportButton kind="work" />}
      empty={{
        icon: 'clipboard-text-outline',
        message: Object.values(filters).some(Boolean)
          ? 'No order matches. Change the search or clear a filter.'
          : 'No orders yet – create your first order.',
      }}
      add={{ label: 'New order', onPress: () => navigation.navigate('NewOrder') }}
      row={(order, previous) => (
        <>
          {isGrouped && order.status !== previous?.status && (
            <SectionTitle>{orderStatusLabels[order.status]}</SectionTitle>
          )}
          <OrderRow order={order} />
        </>
      )}
    />
  );
}
