import { isOverdue, orderTypeLabels, type Order } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { OrderStatusPill, Pill } from '../../../components/pill';
import { RecordRow } from '../../../components/record-row';
import { formatDay, formatWindow, joinParts } from '../../../utils/format';
import { useOfficeNavigation } from '../common/routes';
import { useCompanyTime } from '../common/use-company-time';
import { orderTitle } from './order-words';

export function OrderRow({ order }: { order: Order }): ReactElement {
  const navigation = useOfficeNavigation();
  const { today } = useCompanyTime();
  return (
    <RecordRow
      title={orderTitle(order)}
      subtitle={order.site_address}
      cells={[
        {
          icon: 'truck-outline',
          text: order.type && orderTypeLabels[order.type],
          detail: order.container_type_name,
        },
        {
          icon: 'calendar-blank-outline',
          text: order.date && formatDay(order.date),
          detail: formatWindow(order),
        },
        {
          icon: 'account-outline',
          text: order.driver_name,
          detail: joinParts(order.placed_number, order.collected_number),
        },
      ]}
      status={<OrderStatusPill status={order.status} />}
      flags={flagsOf(order, today)}
      onPress={() => navigation.push('Order', { id: order.id })}
    />
  );
}

export function OrderPills({ order }: { order: Order }): ReactElement {
  const { today } = useCompanyTime();
  return (
    <>
      <OrderStatusPill status={order.status} />
      {flagsOf(order, today)}
    </>
  );
}

function flagsOf(order: Order, today: string): ReactElement[] {
  const overdue = isOverdue(order, today) && <Pill key="overdue" label="Overdue" tone="danger" />;
  const trouble = order.needs_attention
    ? 'Needs attention'
    : order.failed_attempt && "Couldn't be done";
  return [
    overdue,
    !!trouble && <Pill key="trouble" label={trouble} tone="warning" icon="alert-outline" />,
  ].filter((flag) => flag !== false);
}
