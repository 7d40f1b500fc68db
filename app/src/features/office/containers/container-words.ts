import { daysOnSite, orderTypeLabels, type Container, type Order } from '@dispatch/domain';
import { countOf, formatDay } from '../../../utils/format';
import { useSignedIn } from '../../account/use-account';
import { useCompanyTime } from '../common/use-company-time';

/** Null for a container that stands at no customer. */
export function useDaysOnSite({ on_site_since }: Container): number | null {
  const { time_zone } = useSignedIn().company;
  const { today } = useCompanyTime();
  return on_site_since ? daysOnSite(on_site_since, today, time_zone) : null;
}

export function describeDays(days: number): string {
  return days === 0 ? 'Since today' : `${countOf(days, 'day')} on site`;
}

/** "#41 Pickup, Thu 7 Jan 2027". */
export function describeBooking({ number, type, date }: Order): string {
  const work = type ? orderTypeLabels[type] : 'Draft';
  return `#${number} ${work}${date ? `, ${formatDay(date)}` : ''}`;
}

function leavingSite({ number, customer_name, site_address }: Container): string {
  return site_address
    ? `${number} stands with ${customer_name} at ${site_address}. This takes it off that site, with no pickup. `
    : '';
}

export function retiringMessage(container: Container): string {
  return `${leavingSite(container)}It is no longer suggested to drivers. Its history is kept, and Edit brings it back.`;
}

export function deletingMessage(container: Container): string {
  return `${leavingSite(container)}It has no history. This can't be undone.`;
}
