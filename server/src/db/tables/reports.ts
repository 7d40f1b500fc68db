import type { ErrorCode, Report } from '@dispatch/domain';
import type { Arrival, Flag } from './columns';

export interface ReportTables {
  action_outcomes: {
    driver_id: string;
    action_id: string;
    order_id: string;
    kind: 'start' | Report['kind'];
    /** JSON of the refusal. Null when the action was applied. */
    refusal: string | null;
  };
  reports: {
    arrival: Arrival;
    id: string;
    company_id: string;
    order_id: string;
    action_id: string;
    kind: Report['kind'];
    by_user: string;
    refusal: ErrorCode | null;
    at: string;
    received_at: string;
    time_adjusted: Flag;
    site_address: string | null;
    placed_number: string | null;
    collected_number: string | null;
    weight_note: string | null;
    problem: string | null;
    /** JSON. */
    warnings: string;
    /** Needs attention until it is handled. */
    flagged: Flag;
    handled_at: string | null;
  };
  photos: {
    arrival: Arrival;
    id: string;
    order_id: string;
    /** The order's work version when the photo became known. */
    work_version: number;
    container_id: string | null;
    taken_at: string;
    by_user: string;
    /** Null until the bytes are safely on disk. */
    storage_path: string | null;
  };
  report_photos: { report_id: string; photo_id: string; position: number };
}
