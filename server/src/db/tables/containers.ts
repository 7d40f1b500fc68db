import type { ContainerState } from '@dispatch/domain';
import type { Generated } from 'kysely';
import type { Arrival, Flag } from './columns';

export interface ContainerTables {
  container_types: { id: string; company_id: string; name: string; volume_m3: number };
  containers: {
    id: string;
    company_id: string;
    number: string;
    search_key: string;
    search_text: string;
    sort_key: string;
    type_id: string;
    state: ContainerState;
    current_site_id: string | null;
    /** The time of the work that put it where it is. Null until its first move. */
    moved_at: string | null;
    on_site_since: string | null;
    /** Only a report says that it exists: the office has neither entered nor edited it. */
    added_by_report: Generated<Flag>;
    updated_at: string;
  };
  /** Where the office first entered a container, with the address and customer of that day. */
  first_entries: {
    container_id: string;
    state: ContainerState;
    site_id: string | null;
    site_address: string | null;
    customer_name: string | null;
    /** The start of the day that it has stood since. Without one, the entry yields to any move. */
    since: string | null;
    entered_at: string;
    by_user: string | null;
  };
  /** Only the moves that stand. The reports tell of those that no longer count. */
  container_moves: {
    arrival: Arrival;
    id: string;
    container_id: string;
    at: string;
    state: ContainerState;
    /** Where it was put or, for a collected container, where it came from. */
    site_id: string | null;
    by_user: string;
    /** Null for a change by staff. */
    report_id: string | null;
    /** Kept for a change by staff. A report has its own. */
    site_address: string | null;
    customer_name: string | null;
  };
}
