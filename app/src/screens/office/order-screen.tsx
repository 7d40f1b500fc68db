import type { OrderDetail } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { TwoColumns } from '../../components/layout';
import { useIsWide } from '../../components/theme';
import { Loaded } from '../../features/office/common/loaded';
import { OfficeScreen } from '../../features/office/common/office-screen';
import type { RecordScreenProps } from '../../features/office/common/routes';
import { OrderCard } from '../../features/office/orders/order-card';
import { useOrder } from '../../features/office/orders/orders-api';
import { OtherPhotos, StatusHistory } from '../../features/office/orders/record/order-records';
import { Reports } from '../../features/office/orders/record/reports';

export function OrderScreen({ route }: RecordScreenProps): ReactElement {
  const source = useOrder(route.params.id);
  return (
    <OfficeScreen title={source.data ? `Order #${source.data.number}` : 'Order'} source={source}>
      <Loaded source={source}>
        {(order) => <OrderPage order={order} renewLinks={source.refresh} />}
      </Loaded>
    </OfficeScreen>
  );
}

function OrderPage(props: { order: OrderDetail; renewLinks: () => unknown }): ReactElement {
  const { order } = props;
  // On a phone, a report that waits comes first. It stays there once it is dealt with.
  const [reportsLead, setReportsLead] = useState(false);
  if (order.needs_attention && !reportsLead) setReportsLead(true);
  const reportsStandAlone = useIsWide() ? order.reports.length > 0 : reportsLead;
  const rest = (
    <>
      <OtherPhotos {...props} />
      <StatusHistory order={order} />
    </>
  );
  return (
    <TwoColumns
      rightFirst={reportsLead}
      left={
        <>
          <OrderCard order={order} />
          {reportsStandAlone && rest}
        </>
      }
      right={
        <>
          <Reports {...props} />
          {!reportsStandAlone && rest}
        </>
      }
    />
  );
}
