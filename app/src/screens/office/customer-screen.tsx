import type { ReactElement } from 'react';
import { SectionTitle, TwoColumns } from '../../components/layout';
import { Loaded, LoadedItems } from '../../features/office/common/loaded';
import { OfficeScreen } from '../../features/office/common/office-screen';
import type { RecordScreenProps } from '../../features/office/common/routes';
import { OnSiteCard } from '../../features/office/containers/site-containers';
import { CustomerCard, SitesCard } from '../../features/office/customers/customer-cards';
import { useCustomer } from '../../features/office/customers/customers-api';
import { useSiteUse } from '../../features/office/customers/site-use';
import { OrderRow } from '../../features/office/orders/order-row';
import { useOrders } from '../../features/office/orders/orders-api';

export function CustomerScreen({ route }: RecordScreenProps): ReactElement {
  const customer_id = route.params.id;
  const source = useCustomer(customer_id);
  const use = useSiteUse({ customer_id });
  const pastOrders = useOrders({ customer_id, open: false });
  return (
    <OfficeScreen title="Customer" source={source}>
      <Loaded source={source}>
        {(customer) => (
          <>
            <TwoColumns
              left={<CustomerCard customer={customer} />}
              right={<OnSiteCard use={use} />}
            />
            <SectionTitle>Open orders</SectionTitle>
            <LoadedItems source={use.openOrders} empty="No order is open.">
              {(order) => <OrderRow key={order.id} order={order} />}
            </LoadedItems>
            <SitesCard customer={customer} />
            <SectionTitle>Order history</SectionTitle>
            <LoadedItems source={pastOrders} empty="No past orders.">
              {(order) => <OrderRow key={order.id} order={order} />}
            </LoadedItems>
          </>
        )}
      </Loaded>
    </OfficeScreen>
  );
}
