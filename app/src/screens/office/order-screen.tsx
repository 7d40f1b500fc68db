import type { ReactElement } from 'react';
import { TwoColumns } from '../../components/layout';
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
        {(order) => (
          <TwoColumns
            left={<OrderCard order={order} />}
            right={
              <>
                <Reports order={order} renewLinks={source.refresh} />
                <OtherPhotos order={order} renewLinks={source.refresh} />
                <StatusHistory order={order} />
              </>
            }
          />
        )}
      </Loaded>
    </OfficeScreen>
  );
}
