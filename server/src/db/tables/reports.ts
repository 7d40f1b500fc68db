import type {
  ErrorCode,
  OrderType,
  PhotoAbsence,
  PhotoSource,
  Report,
  ReportOrigin,
  ReportState,
} from '@dispatch/domain';
import type { Generated } from 'kysely';
import type { Arrival, Flag } from './columns';

export interface ReportTables {
  action_outcomes: {
    /** Whoever sent the action, which for a `record` is the office. */
    driver_id: string;
    action_id: string;
    order_id: string;
    kind: 'start' | Report['kind'] | 'addition' | 'discard' | 'record';
    /** JSON of the refusal. Null when the action was applied. */
    refusal: string | null;
    /** JSON of whatever else a repeat is told. */
    result: string | null;
  };
  /** What a report says is never changed: a later one supersedes it. */
  reports: {
    arrival: Arrival;
    id: string;
    original_id: string;
    company_id: string;
    order_id: string;
    action_id: string;
    /** The `action_id` of the driver's completion. Null while only the office has reported it. */
    completion_id: string | null;
    kind: Report['kind'];
    origin: ReportOrigin;
    state: ReportState;
    superseded_by: string | null;
    refusal: ErrorCode | null;
    resent: Generated<Flag>;
    by_user: string;
    entered_by: string;
    by_office: Generated<Flag>;
    reason: string | null;
    /** JSON. */
    corrected: Generated<string>;
    at: string;
    received_at: string;
    /** When anything that an export shows of it last changed. */
    changed_at: string;
    customer_id: string | null;
    customer_name: string | null;
    site_id: string | null;
    site_address: string | null;
    type: OrderType | null;
    container_type_id: string | null;
    container_type_name: string | null;
    material: string | null;
    /** A container may be gone, so its number of that day is kept too. */
    placed_container_id: string | null;
    placed_number: string | null;
    collected_container_id: string | null;
    collected_number: string | null;
    weight_note: string | null;
    problem: string | null;
    /** JSON. */
    flags: Generated<string>;
    /** Needs attention until it is handled. */
    flagged: Flag;
    handled_at: string | null;
  };
  /** For search: the containers of an order's refused, retracted and reopened completions. */
  reported_numbers: {
    company_id: string;
    order_id: string;
    container_id: string | null;
    search_key: string;
  };
  photos: {
    arrival: Arrival;
    id: string;
    order_id: string;
    /** The order's work version when the photo became known. */
    work_version: number;
    container_id: string | null;
    taken_at: string;
    source: PhotoSource | null;
    file_taken_at: string | null;
    by_user: string;
    by_office: Generated<Flag>;
    /** Null until the bytes are safely on disk. */
    storage_path: string | null;
    /** Why the bytes are no longer awaited. */
    missing: Exclude<PhotoAbsence, 'lost'> | null;
  };
  report_photos: { report_id: string; photo_id: string; position: number };
}
