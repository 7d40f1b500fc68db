import { bookingsOf, type Order } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { QuietText } from '../../../components/card';
import { formatDay, joinParts } from '../../../utils/format';
import { useCompanyTime } from '../common/use-company-time';
import { useContainerTypes } from '../company/company-api';
import { useSiteUse } from '../customers/site-use';
import { describeBooking } from './container-words';
import { useAvailability } from './containers-api';

type Planned = Partial<
  Pick<Order, 'id' | 'site_id' | 'type' | 'container_type_id' | 'date' | 'expected_container_id'>
>;

/** The stock for an order's day, and whatever speaks against it. None of it stops a save. */
export function OrderAdvice({ order }: { order: Planned }): ReactElement | null {
  const { site_id, type, container_type_id } = order;
  const typeName = useContainerTypes().data?.find(({ id }) => id === container_type_id)?.name;
  if (!container_type_id || !typeName) return null;
  const chosen = { order, typeId: container_type_id, typeName };
  return (
    <>
      <Stock {...chosen} />
      {!!site_id && !!type && type !== 'delivery' && (
        <SiteWarning key={site_id} siteId={site_id} {...chosen} />
      )}
    </>
  );
}

interface Chosen {
  order: Planned;
  typeId: string;
  typeName: string;
}

function Stock({ order, typeId, typeName }: Chosen): ReactElement {
  const { today } = useCompanyTime();
  const date = order.date || today;
  const { data, failure } = useAvailability(typeId, { date, except_order_id: order.id });
  const title = `${typeName} by ${formatDay(date)}`;
  if (!data) {
    const message = failure ? "The stock couldn't be loaded." : 'Counting…';
    return <Banner tone="neutral" icon="warehouse" title={title} message={message} />;
  }
  const { in_yard, booked, due_back } = data;
  const takesOne = order.type !== 'pickup' && order.type !== 'empty_return';
  const isShort = takesOne && in_yard <= booked;
  return (
    <Banner
      tone={isShort ? 'warning' : 'neutral'}
      icon={isShort ? undefined : 'warehouse'}
      title={title}
      message={joinParts(`${in_yard} in the yard`, `${booked} booked`, `${due_back} due back`)}
    >
      {isShort && (
        <QuietText>
          {in_yard + due_back > booked
            ? 'One is free only if it comes back in time.'
            : 'None is free for that day.'}
        </QuietText>
      )}
    </Banner>
  );
}

function SiteWarning(props: Chosen & { siteId: string }): ReactElement | null {
  const { order, siteId, typeId, typeName } = props;
  const { containers, openOrders } = useSiteUse({ site_id: siteId }, order.id);
  const [standing, open] = [containers.data, openOrders.data];
  if (!standing || !open) return null;

  const expectedId = order.expected_container_id;
  const meant = standing.filter(({ id, type_id }) =>
    expectedId ? id === expectedId : type_id === typeId,
  );
  const warning = (message: string): ReactElement => <Banner tone="warning" message={message} />;
  if (expectedId && meant.length === 0) {
    return warning('The container expected no longer stands at this site.');
  }
  const [first] = meant;
  if (!first) return warning(`No ${typeName} stands at this site.`);
  // An exchange may well bring another size than it takes.
  if (first.type_id !== typeId && order.type !== 'exchange') {
    return warning(`The container expected, ${first.number}, is a ${first.type_name}.`);
  }
  const booked = meant.map((container) => ({
    number: container.number,
    bookings: bookingsOf(container, standing, open).map(describeBooking),
  }));
  if (booked.some(({ bookings }) => bookings.length === 0)) return null;
  return warning(
    booked
      .map(({ number, bookings }) => `${number} is already booked: ${bookings.join('; ')}.`)
      .join('\n'),
  );
}
