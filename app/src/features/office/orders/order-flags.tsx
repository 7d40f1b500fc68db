import { flagLabels, isOverdue, type Order } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Pill } from '../../../components/pill';
import { useCompanyTime } from '../common/use-company-time';

/** What is amiss with an order, the most pressing first. */
export function useTroubles(order: Order): string[] {
  const { today } = useCompanyTime();
  const reasons = new Set(order.attention_reasons);
  if (order.failed_attempt) reasons.add('not_done');
  const troubles = [...reasons].map((reason) => flagLabels[reason]);
  return isOverdue(order, today) ? [...troubles, 'Overdue'] : troubles;
}

export function TroublePills({ order }: { order: Order }): ReactElement[] {
  return useTroubles(order).map((trouble) => (
    <Pill key={trouble} label={trouble} tone="warning" icon="alert-outline" />
  ));
}
