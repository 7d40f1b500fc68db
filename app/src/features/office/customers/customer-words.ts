import type { ListedCustomer } from '@dispatch/domain';
import { useHasArchived, type CustomerFilter } from './customers-api';

export const SEARCH_HINT = 'Name, street, phone or container';

export function describeSites({ site_address, site_count }: ListedCustomer): string | null {
  return site_count > 1 ? `${site_address} and ${site_count - 1} more` : site_address;
}

/** Why a list of customers is empty. Whoever is sought may have been archived. */
export function useWhyEmpty({ q, archived }: CustomerFilter, found?: unknown[]): string {
  const hasArchived = useHasArchived(found?.length === 0 && !archived ? { q } : undefined);
  if (archived) return q ? 'No archived customer matches.' : 'No customer is archived.';
  if (hasArchived) {
    const cause = q ? 'Only archived customers match.' : 'All customers are archived.';
    return `${cause} Find them in Customers, under Archived.`;
  }
  if (q) return 'No customer matches. Try another part of the name, street or number.';
  return hasArchived === undefined
    ? ''
    : 'No customers yet – create your first customer, or import a spreadsheet.';
}
