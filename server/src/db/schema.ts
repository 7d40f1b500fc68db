import type {
  ContainerState,
  DeviceToken,
  ErrorCode,
  JobMessage,
  OrderStatus,
  OrderType,
  Report,
  Role,
  UserStatus,
} from '@dispatch/domain';
import type { Generated, Kysely, Selectable } from 'kysely';

// Both databases store the same plain values, so that each query is written once: ids and ISO
// times are text, and a flag is 0 or 1.
export type Flag = 0 | 1;

/** Numbers the rows of a log in the order in which they were written. */
type Arrival = Generated<number>;

export interface Tables {
  secrets: { name: string; value: string };
  companies: {
    id: string;
    name: string;
    time_zone: string;
    created_at: string;
    /** Counts the company's writes. Raising it takes the company's write lock. */
    revision: Generated<number>;
    last_order_number: Generated<number>;
  };
  users: {
    id: string;
    company_id: string;
    auth_subject: string;
    email: string;
    name: string;
    phone: string | null;
    role: Role;
    status: UserStatus;
    password_hash: string | null;
    created_at: string;
    last_seen_at: string | null;
    /** The company's revision at this driver's latest job message. */
    job_revision: Generated<number>;
  };
  sessions: { id: string; user_id: string; token_hash: string; expires_at: string };
  setup_links: { token_hash: string; expires_at: string };
  magic_links: { token_hash: string; user_id: string; expires_at: string };
  invitations: {
    id: string;
    company_id: string;
    user_id: string;
    token_hash: string;
    expires_at: string;
    accepted_at: string | null;
    invited_by: string;
  };
  device_tokens: DeviceToken;
  /** How much of a rate limit is used up, and until when. */
  request_counts: { key_hash: string; count: number; expires_at: string };
  customers: {
    id: string;
    company_id: string;
    name: string;
    search_key: string;
    phone: string | null;
    email: string | null;
    archived: Flag;
  };
  sites: {
    id: string;
    company_id: string;
    customer_id: string;
    address: string;
    lat: number | null;
    lng: number | null;
    access_notes: string | null;
  };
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
  search_terms: {
    company_id: string;
    kind: 'customers' | 'containers';
    term: string;
    record_id: string;
  };
  orders: {
    id: string;
    company_id: string;
    number: number;
    /** Status and number as one value, which sorts as the list of orders does. */
    list_key: number;
    version: number;
    work_version: number;
    status: OrderStatus;
    type: OrderType | null;
    customer_id: string | null;
    site_id: string | null;
    container_type_id: string | null;
    material: string | null;
    date: string | null;
    window_start: string | null;
    window_end: string | null;
    notes: string | null;
    price_note: string | null;
    driver_id: string | null;
    sequence: number | null;
    cancel_reason: string | null;
    placed_container_id: string | null;
    collected_container_id: string | null;
    weight_note: string | null;
    problem: string | null;
    completed_at: string | null;
    failed_attempt: string | null;
    needs_attention: Generated<Flag>;
  };
  status_events: {
    arrival: Arrival;
    id: string;
    order_id: string;
    from_status: OrderStatus;
    to_status: OrderStatus;
    by_user: string;
    at: string;
    note: string | null;
  };
  /** Every driver who ever had an order, and when they first got it. */
  assignments: { order_id: string; driver_id: string; first_at: string };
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
  job_messages: JobMessage & {
    arrival: Arrival;
    driver_id: string;
    revision: number;
    created_at: string;
  };
}

export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}
