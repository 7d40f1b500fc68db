import type { JobMessage, OrderStatus, OrderType } from '@dispatch/domain';
import type { Generated } from 'kysely';
import type { Arrival, Flag } from './columns';

export interface OrderTables {
  orders: {
    id: string;
    company_id: string;
    number: number;
    /** Status and number as one value, which sorts as the list of orders does. */
    list_key: number;
    version: number;
    work_version: number;
    /** The versions at which the date or the driver, and the date alone, last changed. */
    plan_version: Generated<number>;
    date_version: Generated<number>;
    status: OrderStatus;
    type: OrderType | null;
    customer_id: string | null;
    site_id: string | null;
    container_type_id: string | null;
    expected_container_id: string | null;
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
    /** The completion that a completed order shows. */
    report_id: string | null;
    failed_attempt: string | null;
    needs_attention: Generated<Flag>;
    /** JSON. Null while it needs none. */
    attention_reasons: string | null;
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
  job_messages: JobMessage & {
    arrival: Arrival;
    driver_id: string;
    revision: number;
    created_at: string;
  };
}
