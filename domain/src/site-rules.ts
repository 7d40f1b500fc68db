import { companyDay, DAY } from './calendar';
import type { Container } from './wire/containers';
import type { Order } from './wire/orders';

/** A container that has stood for longer is marked. */
export const USUAL_DAYS_ON_SITE = 14;

/** Counts the company's midnights, so a container that came this morning has 0. */
export function daysOnSite(since: string, today: string, timeZone: string): number {
  const firstDay = companyDay(Date.parse(since), timeZone);
  return Math.max(0, (Date.parse(today) - Date.parse(firstDay)) / DAY);
}

/**
 * The open orders that will collect a container. Those that name none count once there are enough
 * of them to take every container of its type that is left at the site.
 */
export function bookingsOf(container: Container, standing: Container[], open: Order[]): Order[] {
  const { id, type_id, current_site_id } = container;
  const collections = open.filter(
    ({ status, type, site_id }) =>
      status !== 'draft' && type !== 'delivery' && site_id === current_site_id,
  );
  const naming = (containerId: string | null): Order[] =>
    collections.filter((order) => order.expected_container_id === containerId);
  if (naming(id).length > 0) return naming(id);

  const unnamed = naming(null).filter((order) => order.container_type_id === type_id);
  const left = standing.filter(
    (other) =>
      other.current_site_id === current_site_id &&
      other.type_id === type_id &&
      naming(other.id).length === 0,
  );
  return unnamed.length >= left.length ? unnamed : [];
}
