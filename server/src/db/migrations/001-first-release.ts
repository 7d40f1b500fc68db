import type { ColumnTypes } from './column-types';

export function firstRelease(types: ColumnTypes): string[] {
  return [...accounts(types), ...inventory(types), ...orders(types), ...fieldWork(types)];
}

const accounts = ({ text }: ColumnTypes): string[] => [
  `create table secrets (name ${text} primary key, value text not null)`,
  `create table companies (
    id ${text} primary key, name text not null, time_zone text not null, created_at text not null,
    revision integer not null default 0, last_order_number integer not null default 0)`,
  `create table users (
    id ${text} primary key, company_id ${text} not null references companies,
    auth_subject ${text} not null, email ${text} not null, name text not null, phone text,
    role text not null, status text not null, password_hash text,
    created_at text not null, last_seen_at text, job_revision integer not null default 0,
    unique (company_id, email))`,
  `create index users_by_email on users (email)`,
  // An address may have a past with several companies, but signs in to one.
  `create unique index active_users on users (email) where status = 'active'`,
  `create table sessions (
    id ${text} primary key, user_id ${text} not null references users,
    token_hash ${text} not null unique, expires_at ${text} not null)`,
  `create table setup_links (token_hash ${text} primary key, expires_at ${text} not null)`,
  `create table magic_links (
    token_hash ${text} primary key, user_id ${text} not null references users,
    expires_at ${text} not null)`,
  `create table invitations (
    id ${text} primary key, company_id ${text} not null references companies,
    user_id ${text} not null unique references users, token_hash ${text} not null unique,
    expires_at ${text} not null, accepted_at text, invited_by ${text} not null references users)`,
  `create table device_tokens (
    id ${text} primary key, user_id ${text} not null references users, platform text not null,
    token ${text} not null unique, endpoint_ref text not null)`,
];

const inventory = ({ text }: ColumnTypes): string[] => [
  `create table customers (
    id ${text} primary key, company_id ${text} not null references companies, name text not null,
    search_key ${text} not null, phone text, email text, archived integer not null)`,
  `create index customers_by_name on customers (company_id, archived, search_key, id)`,
  `create table sites (
    id ${text} primary key, company_id ${text} not null references companies,
    customer_id ${text} not null references customers, address ${text} not null,
    lat double precision, lng double precision, access_notes text)`,
  `create index sites_by_company on sites (company_id, id)`,
  `create index sites_by_customer on sites (customer_id, company_id, id)`,
  `create table container_types (
    id ${text} primary key, company_id ${text} not null references companies,
    name ${text} not null, volume_m3 double precision not null)`,
  `create index container_types_by_company on container_types (company_id)`,
  `create table containers (
    id ${text} primary key, company_id ${text} not null references companies,
    number ${text} not null, search_key ${text} not null,
    type_id ${text} not null references container_types, state text not null,
    current_site_id ${text} references sites, moved_at ${text}, updated_at text not null,
    unique (company_id, number))`,
  `create index containers_by_state on containers (company_id, state, number)`,
  `create table search_terms (
    company_id ${text} not null, kind ${text} not null, term ${text} not null,
    record_id ${text} not null)`,
  `create index search_terms_by_term on search_terms (company_id, kind, term, record_id)`,
  `create index search_terms_by_record on search_terms (record_id)`,
];

const orders = ({ text, serial }: ColumnTypes): string[] => [
  `create table orders (
    id ${text} primary key, company_id ${text} not null references companies,
    number integer not null, list_key integer not null,
    version integer not null, work_version integer not null, status text not null, type text,
    customer_id ${text} references customers, site_id ${text} references sites,
    container_type_id ${text} references container_types, material text,
    date ${text}, window_start text, window_end text, notes text, price_note text,
    driver_id ${text} references users, sequence integer, cancel_reason text,
    placed_container_id ${text} references containers,
    collected_container_id ${text} references containers,
    weight_note text, problem text, completed_at text, failed_attempt text,
    needs_attention integer not null default 0,
    unique (company_id, number))`,
  `create unique index orders_in_list on orders (company_id, list_key)`,
  `create index orders_by_type on orders (company_id, type, list_key)`,
  `create index orders_by_date on orders (company_id, date, list_key)`,
  `create index orders_by_driver on orders (company_id, driver_id, list_key)`,
  `create index orders_by_driver_day on orders (company_id, driver_id, date, list_key)`,
  `create index orders_by_attention on orders (company_id, needs_attention, list_key)
    where needs_attention = 1`,
  `create index orders_by_customer on orders (customer_id, company_id, list_key)`,
  `create index orders_by_site on orders (site_id)`,
  `create index orders_by_placed on orders (placed_container_id, company_id, list_key)
    where placed_container_id is not null`,
  `create index orders_by_collected on orders (collected_container_id, company_id, list_key)
    where collected_container_id is not null`,
  `create table status_events (
    arrival ${serial}, id text not null, order_id ${text} not null references orders,
    from_status text not null, to_status text not null,
    by_user ${text} not null references users, at text not null, note text)`,
  `create index status_events_by_order on status_events (order_id)`,
  `create table assignments (
    order_id ${text} not null references orders, driver_id ${text} not null references users,
    first_at text not null, primary key (order_id, driver_id))`,
  `create table job_messages (
    arrival ${serial}, driver_id ${text} not null references users, revision integer not null,
    kind text not null, order_id text not null, order_number integer not null,
    created_at ${text} not null)`,
  `create index job_messages_by_driver on job_messages (driver_id, revision)`,
];

const fieldWork = ({ text, serial }: ColumnTypes): string[] => [
  `create table action_outcomes (
    driver_id ${text} not null references users, action_id ${text} not null,
    order_id ${text} not null, kind text not null, refusal text,
    primary key (driver_id, action_id))`,
  `create table reports (
    arrival ${serial}, id ${text} not null unique, company_id ${text} not null references companies,
    order_id ${text} not null references orders, action_id text not null, kind text not null,
    by_user ${text} not null references users, refusal text,
    at text not null, received_at text not null, time_adjusted integer not null,
    placed_number text, collected_number text, weight_note text, problem text,
    warnings text not null, flagged integer not null, handled_at text)`,
  `create index reports_by_order on reports (order_id)`,
  `create table photos (
    arrival ${serial}, id ${text} not null unique, order_id ${text} not null references orders,
    work_version integer not null, container_id ${text} references containers,
    taken_at text not null, by_user ${text} not null references users, storage_path text)`,
  `create index photos_by_order on photos (order_id)`,
  `create table report_photos (
    report_id ${text} not null references reports (id),
    photo_id ${text} not null references photos (id),
    position integer not null, primary key (report_id, photo_id))`,
  `create index report_photos_by_photo on report_photos (photo_id)`,
  `create table container_moves (
    arrival ${serial}, id text not null, container_id ${text} not null references containers,
    at ${text} not null, state text not null, site_id ${text} references sites,
    by_user ${text} not null references users, report_id ${text} references reports (id))`,
  `create index container_moves_by_time on container_moves (container_id, at, arrival)`,
];
