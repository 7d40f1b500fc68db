import type { ColumnTypes } from './column-types';
import type { MigrationSteps } from './steps';

/** Reports keep the facts of their day and can be superseded. Old ones take what is stored. */
export const theRecord: MigrationSteps = (types) => [
  ...columns(types),
  ...oldReports,
  ...oldOrders,
  ...oldContainers,
  ...indexes,
];

const addColumns = (table: string, definitions: string[]): string[] =>
  definitions.map((definition) => `alter table ${table} add column ${definition}`);

const columns = ({ text }: ColumnTypes): string[] => [
  ...addColumns('reports', [
    `original_id ${text} not null default ''`,
    `completion_id text`,
    `origin text not null default 'driver'`,
    `state text not null default 'standing'`,
    `superseded_by ${text}`,
    `resent integer not null default 0`,
    `entered_by ${text} not null default ''`,
    `by_office integer not null default 0`,
    `reason text`,
    `corrected text not null default '[]'`,
    `changed_at ${text} not null default ''`,
    `customer_id ${text}`,
    `customer_name text`,
    `site_id ${text}`,
    `type text`,
    `container_type_id ${text}`,
    `container_type_name text`,
    `material text`,
    `placed_container_id ${text}`,
    `collected_container_id ${text}`,
    `flags text not null default '[]'`,
  ]),
  ...addColumns('orders', [
    `plan_version integer not null default 0`,
    `date_version integer not null default 0`,
    `expected_container_id ${text} references containers`,
    `report_id ${text}`,
    `attention_reasons text`,
  ]),
  ...addColumns('photos', [
    `source text`,
    `file_taken_at text`,
    `by_office integer not null default 0`,
    `missing text`,
  ]),
  ...addColumns('containers', [
    `on_site_since ${text}`,
    `added_by_report integer not null default 0`,
  ]),
  ...addColumns('container_moves', [`site_address text`, `customer_name text`]),
  ...addColumns('action_outcomes', [`result text`]),
  `create table first_entries (
    container_id ${text} primary key references containers, state text not null,
    site_id ${text} references sites, site_address text, customer_name text,
    since text, entered_at text not null, by_user ${text} references users)`,
  `create table reported_numbers (
    company_id ${text} not null, order_id ${text} not null references orders,
    container_id ${text}, search_key ${text} not null)`,
  `create index container_moves_by_report on container_moves (report_id)`,
];

const isApplied = `reports.kind = 'completion' and reports.refusal is null`;
const ownMoves = `container_moves where container_moves.report_id = reports.id`;
const numbered = (slot: string): string =>
  `(select id from containers
    where company_id = reports.company_id and number = reports.${slot}_number)`;
const flagIf = (test: string, reason: string): string =>
  `case when ${test} then ',{"reason":"${reason}"}' else '' end`;

const oldReports = [
  `update orders set report_id =
    (select id from reports where order_id = orders.id and ${isApplied} order by arrival desc limit 1)
    where status = 'completed'`,
  // Most reports are the completion that their order shows, and a completed order can't be edited.
  `update reports set
    original_id = reports.id, completion_id = action_id, entered_by = by_user,
    changed_at = coalesce(handled_at, received_at),
    customer_id = orders.customer_id, customer_name = customers.name, site_id = orders.site_id,
    site_address = coalesce(site_address, sites.address), type = orders.type,
    container_type_id = orders.container_type_id, container_type_name = container_types.name,
    material = orders.material, placed_container_id = orders.placed_container_id,
    collected_container_id = orders.collected_container_id
    from orders
    join customers on customers.id = orders.customer_id
    join sites on sites.id = orders.site_id
    join container_types on container_types.id = orders.container_type_id
    where orders.id = reports.order_id and orders.report_id = reports.id`,

  // The others take their order's work only if that has not changed since they were made.
  `create index reports_to_fill on reports (arrival) where entered_by = ''`,
  `update reports set site_id = orders.site_id, type = orders.type,
    container_type_id = orders.container_type_id, material = orders.material
    from orders where entered_by = '' and orders.id = reports.order_id
    and (orders.work_version = 1 or (reports.kind = 'attempt' and orders.failed_attempt = reports.problem))`,
  `update reports set site_id = (select min(sites.id) from orders
      join sites on sites.customer_id = orders.customer_id
      where orders.id = reports.order_id and sites.address = reports.site_address)
    where entered_by = '' and site_id is null`,
  `update reports set placed_container_id = ${numbered('placed')},
    collected_container_id = ${numbered('collected')}
    where entered_by = ''`,
  // A completion whose order was reopened stands for good, and its moves tell what it was.
  `update reports set site_id = (select min(site_id) from ${ownMoves}),
    type = case
      when (select count(*) from ${ownMoves}) = 2 then 'exchange'
      when (select min(state) from ${ownMoves}) = 'in_yard' then 'pickup'
      when placed_number is null then 'empty_return'
      else 'delivery' end
    where entered_by = '' and ${isApplied}`,
  `update reports set
    placed_container_id = (select container_id from ${ownMoves}
      and state = 'at_customer' and reports.type <> 'empty_return'),
    collected_container_id = (select container_id from ${ownMoves}
      and (state = 'in_yard' or reports.type = 'empty_return')),
    container_type_id = (select min(type_id) from containers
      where id in (select container_id from ${ownMoves}))
    where entered_by = '' and ${isApplied}`,
  ...['placed', 'collected'].map(
    (slot) => `insert into reported_numbers (company_id, order_id, container_id, search_key)
      select company_id, order_id, ${slot}_container_id, coalesce(
        (select search_key from containers where id = ${slot}_container_id),
        replace(replace(replace(replace(replace(
          ${slot}_number, '-', ''), ' ', ''), '_', ''), '.', ''), '/', ''))
      from reports where entered_by = '' and ${slot}_number is not null`,
  ),
  `update reports set original_id = id, entered_by = by_user,
    completion_id = case when kind = 'completion' then action_id end,
    state = case when refusal is null then 'standing' else 'refused' end,
    changed_at = coalesce(handled_at, received_at),
    site_address = coalesce(site_address, (select address from sites where id = reports.site_id)),
    customer_id = (select customer_id from sites where id = reports.site_id),
    customer_name = (select name from customers
      where id = (select customer_id from sites where id = reports.site_id)),
    container_type_name = (select name from container_types where id = reports.container_type_id)
    where entered_by = ''`,
  `drop index reports_to_fill`,

  `update reports set flags = '[' || substr(
    ${flagIf('refusal is not null', 'refused')} ||
    ${flagIf(`kind = 'attempt'`, 'not_done')} ||
    ${flagIf(`kind = 'completion' and problem is not null`, 'problem')} ||
    case when warnings = '[]' then '' else ',' || replace(
      substr(warnings, 2, length(warnings) - 2),
      '{"number":', '{"reason":"container_warning","number":') end ||
    ${flagIf('time_adjusted = 1', 'time_adjusted')}, 2) || ']'
    where flagged = 1 or refusal is not null`,
  // The one cause of a flag that had no column of its own.
  `update reports set flags = '[{"reason":"address_changed"}]' where flagged = 1 and flags = '[]'`,
  `alter table reports drop column warnings`,
  `alter table reports drop column time_adjusted`,
];

const OLD_REASONS = [
  'refused',
  'not_done',
  'problem',
  'container_warning',
  'address_changed',
  'time_adjusted',
];

const reasonIfOpen = (reason: string): string =>
  `case when exists (select 1 from reports where order_id = orders.id and flagged = 1
    and handled_at is null and flags like '%"reason":"${reason}"%') then ',"${reason}"' else '' end`;

const oldOrders = [
  `update orders set attention_reasons =
    '[' || substr(${OLD_REASONS.map(reasonIfOpen).join(' || ')}, 2) || ']'
    where needs_attention = 1`,
  `update photos set by_office = 1
    where by_user in (select id from users where role <> 'driver') and not exists
      (select 1 from assignments where order_id = photos.order_id and driver_id = photos.by_user)`,
];

const oldContainers = [
  `update container_moves set site_address = sites.address, customer_name = customers.name
    from sites join customers on customers.id = sites.customer_id
    where report_id is null and sites.id = container_moves.site_id`,
  // Where a container was before its first move was not stored.
  `insert into first_entries (container_id, state, site_id, site_address, customer_name, entered_at)
    select containers.id, state, current_site_id, address, name, updated_at from containers
    left join sites on sites.id = current_site_id
    left join customers on customers.id = sites.customer_id
    where moved_at is null`,
  `update containers set added_by_report = 1 where id in
    (select containers.id from reports
      join container_moves on container_moves.report_id = reports.id
      join containers on containers.id = container_moves.container_id
      where flagged = 1 and flags <> replace(flags, '"' || number || '","warning":"unknown"', ''))`,
  // A stay begins with its delivery, or else with the first move after the container was elsewhere.
  `update containers set on_site_since = coalesce(
    (select min(stay.at) from container_moves as stay
      where stay.container_id = containers.id and stay.state = 'at_customer'
      and stay.site_id = containers.current_site_id
      and not exists (select 1 from container_moves as later
        left join reports on reports.id = later.report_id
        where later.container_id = containers.id and (later.at, later.arrival) > (stay.at, stay.arrival)
        and (later.state <> 'at_customer' or later.site_id <> stay.site_id
          or reports.type <> 'empty_return'))),
    updated_at)
    where state = 'at_customer'`,
];

const indexes = [
  `create index reports_by_time on reports (company_id, at)`,
  `create index reports_by_change on reports (company_id, changed_at)`,
  `create index reports_by_sender on reports (entered_by, received_at)`,
  `create index orders_by_expected on orders (expected_container_id, company_id, list_key)
    where expected_container_id is not null`,
  `create index orders_by_completion on orders (driver_id, completed_at, date)
    where completed_at is not null`,
  `create index photos_awaited on photos (by_user) where storage_path is null and missing is null`,
  `create index containers_by_key on containers (company_id, search_key)`,
  `create index first_entries_by_site on first_entries (site_id)`,
  `create index reported_numbers_by_company on reported_numbers (company_id)`,
  `create index reported_numbers_by_order on reported_numbers (order_id)`,
  `create index reported_numbers_by_container on reported_numbers (container_id)`,
];
