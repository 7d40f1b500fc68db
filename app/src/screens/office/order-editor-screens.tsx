import type { Order } from '@dispatch/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../features/office/common/loaded';
import { OfficeScreen } from '../../features/office/common/office-screen';
import type { OfficeRoutes, RecordScreenProps } from '../../features/office/common/routes';
import { OrderEditor } from '../../features/office/orders/editor/order-editor';
import { repeatOf } from '../../features/office/orders/editor/typed-order';
import { useOrder } from '../../features/office/orders/orders-api';

export function NewOrderScreen({
  route,
  navigation,
}: NativeStackScreenProps<OfficeRoutes, 'NewOrder'>): ReactElement {
  const [params = {}] = useState(route.params);
  const editor = (filledIn: Partial<Order>): ReactElement => (
    // With the draft in the address, a reload comes back to it.
    <OrderEditor
      filledIn={filledIn}
      onDraftKept={({ id }) => navigation.setParams({ draft: id })}
    />
  );

  if (params.draft) return <EditOrderScreen route={{ params: { id: params.draft } }} />;
  if (params.repeat) {
    return (
      <OnceLoaded id={params.repeat} title="New order">
        {(order) => editor(repeatOf(order))}
      </OnceLoaded>
    );
  }
  return editor({
    customer_id: params.customer,
    site_id: params.site,
    type: params.type,
    container_type_id: params.container_type,
    expected_container_id: params.container,
  });
}

export function EditOrderScreen({ route }: RecordScreenProps): ReactElement {
  return (
    <OnceLoaded id={route.params.id} title="Edit order">
      {(order, latest) => <OrderEditor order={order} latest={latest} />}
    </OnceLoaded>
  );
}

interface OnceLoadedProps {
  id: string;
  title: string;
  children: (opened: Order, latest: Order | undefined) => ReactElement;
}

/** A form stays as it was opened, even if its order is changed or deleted meanwhile. */
function OnceLoaded({ id, title, children }: OnceLoadedProps): ReactElement {
  const source = useOrder(id);
  const [opened, setOpened] = useState(source.data);
  if (!opened && source.data) setOpened(source.data);

  if (opened) return children(opened, source.data);
  return (
    <OfficeScreen title={title}>
      <Loaded source={source}>{() => null}</Loaded>
    </OfficeScreen>
  );
}
