import type { ContainerState } from '@dispatch/domain';
import type { Arrival } from './columns';

export interface ContainerTables {
  container_types: { id: string; company_id: string; name: string; volume_m3: number };
  containers: {
    id: string;
    company_id: string;
    number: string;
    search_key: string;
    type_id: string;
    state: ContainerState;
    current_site_id: string | null;
    /** The time of the work that put it where it is. Null until its first move. */
    moved_at: string | null;
    updated_at: string;
  };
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
  };
}
