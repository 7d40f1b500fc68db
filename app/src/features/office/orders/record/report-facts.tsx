import { MINUTE, type Order, type Report } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Fact } from '../../../../components/card';
import { LinkedFact } from '../../common/linked-fact';
import { useOfficeNavigation } from '../../common/routes';
import { useCompanyTime } from '../../common/use-company-time';
import { workOf } from '../order-words';

/** What a report says. The facts of its day are left out where the order shows the same. */
export function ReportFacts({ report, order }: { report: Report; order: Order }): ReactElement {
  const { at, received_at, origin, continued_in } = report;
  const navigation = useOfficeNavigation();
  const { showInstant } = useCompanyTime();
  const unlessSame = (own: string | null, orders: string | null): string | null =>
    own === orders ? null : own;
  const cameLater = origin === 'driver' && Date.parse(received_at) - Date.parse(at) > 5 * MINUTE;
  return (
    <>
      <Fact label="Customer">{unlessSame(report.customer_name, order.customer_name)}</Fact>
      <Fact label="Site address">{unlessSame(report.site_address, order.site_address)}</Fact>
      <Fact label="Work">{unlessSame(workOf(report), workOf(order))}</Fact>
      <Fact label="Material">{unlessSame(report.material, order.material)}</Fact>
      <NumberFact label="Placed" number={report.placed_number} id={report.placed_container_id} />
      <NumberFact
        label="Collected"
        number={report.collected_number}
        id={report.collected_container_id}
      />
      <Fact label="Weight note">{report.weight_note}</Fact>
      {continued_in && (
        <LinkedFact
          label="Accepted as"
          text={`Order #${continued_in.number}`}
          onPress={() => navigation.push('Order', { id: continued_in.id })}
        />
      )}
      <Fact label="Reached the office">{cameLater ? showInstant(received_at) : null}</Fact>
    </>
  );
}

interface NumberFactProps {
  label: string;
  number: string | null;
  /** Null if the number is no container. */
  id: string | null;
}

function NumberFact({ label, number, id }: NumberFactProps): ReactElement {
  const navigation = useOfficeNavigation();
  if (!id) return <Fact label={label}>{number}</Fact>;
  return (
    <LinkedFact label={label} text={number} onPress={() => navigation.push('Container', { id })} />
  );
}
