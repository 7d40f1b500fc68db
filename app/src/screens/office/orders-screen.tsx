import { orderStatusLabels } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { SectionTitle } from '../../components/layout';
import { useSearch } from '../../components/search-field';
import { ListScreen } from '../../features/office/common/list-screen';
import { useOfficeNavigation } from '../../features/office/common/routes';
import { OrderFilters, type ChosenFilters } from '../../features/office/orders/order-filters';
import { OrderRow } from '../../features/office/orders/order-row';
import { useOrders } from '../../features/office/orders/orders-api';

export function OrdersScreen(): ReactElement {
  const navigation = useOfficeNavigation();
  const search = useSearch();
  const [chosen, setChosen] = useState<ChosenFilters>({});
  const { driver, ...others } = chosen;
  const filter = { ...others, driver_id: driver?.id, q: search.q };
  const orders = useOrders(filter);
  return (
    <ListScreen
      title="Orders"
      source={orders}
      search={{ search, placeholder: 'Customer, order or container no.' }}
      filters={<OrderFilters chosen={chosen} onChange={setChosen} />}
      empty={{
        icon: 'clipboard-text-outline',
        message: Object.values(filter).some(Boolean)
          ? 'No order matches. Change the search or clear a filter.'
          : 'No orders yet – create your first order.',
      }}
      add={{ label: 'New order', onPress: () => navigation.navigate('NewOrder') }}
      row={(order, previous) => (
        <>
          {order.status !== previous?.status && (
            <SectionTitle>{orderStatusLabels[order.status]}</SectionTitle>
          )}
          <OrderRow order={order} />
        </>
      )}
    />
  );
}
