import type { RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../features/office/common/loaded';
import { OfficeScreen } from '../../features/office/common/office-screen';
import type { OfficeRoutes, RecordScreenProps } from '../../features/office/common/routes';
import { OrderEditor } from '../../features/office/orders/order-editor';
import { useOrder } from '../../features/office/orders/orders-api';

export function NewOrderScreen(props: {
  route: RouteProp<OfficeRoutes, 'NewOrder'>;
}): ReactElement {
  return <OrderEditor customerId={props.route.params?.customer} />;
}

export function EditOrderScreen({ route }: RecordScreenProps): ReactElement {
  const source = useOrder(route.params.id);
  // The form stays as it was opened, even if the order is changed or deleted meanwhile.
  const [opened, setOpened] = useState(source.data);
  if (!opened && source.data) setOpened(source.data);

  if (opened) return <OrderEditor order={opened} />;
  return (
    <OfficeScreen title="Edit order">
      <Loaded source={source}>{() => null}</Loaded>
    </OfficeScreen>
  );
}
