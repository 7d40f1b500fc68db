import type { ReactElement } from 'react';
import { SectionTitle, TwoColumns } from '../../components/layout';
import { CustomerCard, SitesCard } from '../../features/office/customers/customer-cards';
import { useCustomer } from '../../features/office/customers/customers-api';
import { Loaded, LoadedItems } from '../../features/office/common/loaded';
import { OfficeScreen } from '../../features/office/common/office-screen';
import type { RecordScreenProps } from '../../features/office/common/routes';
import { OrderRow } from '../../features/office/orders/order-row';
import { useOrders } from '../../features/office/orders/orders-api';

export function CustomerScreen({ route }: RecordScreenProps): ReactElement {
  const source = useCustomer(route.params.id);
  const orders = useOrders({ customer_id: route.params.id });
  return (
    <OfficeScreen title="Customer" source={source}>
      <Loaded source={source}>
        {(customer) => (
          <>
            <TwoColumns
              left={<CustomerCard customer={customer} />}
              right={<SitesCard customer={customer} />}
            />
            <SectionTitle>Order history</SectionTitle>
            <LoadedItems source={orders} empty="No orders yet.">
              {(order) => <OrderRow key={order.id} order={order} />}
            </LoadedItems>
          </>
        )}
      </Loaded>
    </OfficeScreen>
  );
}
