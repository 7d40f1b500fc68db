import { companyDay, isWithDriver, workDiffers } from '@dispatch/domain';
import type { Scope } from '../../services/scope';
import type { OrderUpdate, StatusStep } from '../orders/order-updates';
import type { OrderRow } from '../orders/order-views';
import type { ReportContent } from './report-log';

/** Makes an order say what its standing completion says, whatever was planned. */
export function completionUpdate(
  { company }: Scope,
  order: OrderRow,
  report_id: string,
  content: ReportContent,
  startedAt: string = content.at,
): Required<OrderUpdate> {
  const { at, by_user, customer_id, site_id, type, container_type_id, material } = content;
  const { placed_container_id, collected_container_id, weight_note, problem } = content;
  const isStopOfDriver = order.driver_id === by_user && order.status !== 'cancelled';
  return {
    steps: stepsToCompleted(order, by_user, startedAt < at ? startedAt : at, at),
    changes: {
      ...(workDiffers(content, order) && {
        work_version: order.version + 1,
        expected_container_id: null,
      }),
      report_id,
      customer_id,
      site_id,
      type,
      container_type_id,
      material,
      date: order.date ?? companyDay(Date.parse(at), company.time_zone),
      driver_id: by_user,
      sequence: isStopOfDriver ? order.sequence : null,
      placed_container_id,
      collected_container_id,
      weight_note,
      problem,
      completed_at: at,
      failed_attempt: null,
      cancel_reason: null,
    },
  };
}

/** An order passes through every status on its way, so that its history has no gaps. */
function stepsToCompleted(
  { status, driver_id }: OrderRow,
  driverId: string,
  startedAt: string,
  at: string,
): StatusStep[] {
  if (status === 'completed') return [];
  const steps: StatusStep[] = [];
  const isTheirs = isWithDriver(status) && driver_id === driverId;
  if (!isTheirs && status !== 'scheduled') steps.push({ to: 'scheduled' });
  if (!isTheirs) steps.push({ to: 'assigned' });
  if (!isTheirs || status === 'assigned') steps.push({ to: 'in_progress', at: startedAt });
  return [...steps, { to: 'completed', at }];
}
