import {
  addDays,
  companyDay,
  companyInstant,
  DAY,
  isoTime,
  type WorkQuery,
} from '@dispatch/domain';
import type { Row } from '../../../db/schema';
import type { Scope } from '../../../services/scope';
import { readHistories, stayBefore } from '../../containers/stays';
import { readInOrder } from './listing';

export type WorkStatus = 'done' | 'unsettled' | 'void';

/** A completion or a wasted trip, as its present report has it. */
export type WorkRow = Awaited<ReturnType<typeof readReports>>[number] & {
  days_on_site?: number;
};

export async function readWork(scope: Scope, query: WorkQuery): Promise<AsyncIterable<WorkRow[]>> {
  const chosen = await chooseReports(scope, query);
  // One that changes during the download is listed as it was when the export began.
  const asChosen = new Map(chosen.map((report) => [report.id, report]));
  // What no longer counts matters only to somebody who may have billed it.
  const listed = query.changed_since ? chosen : chosen.filter((each) => statusOf(each) !== 'void');
  return readInOrder(listed, async (ids) => {
    const reports = await readReports(scope, ids);
    const rows = reports.map((row) => Object.assign(row, asChosen.get(row.id)));
    return withDaysOnSite(scope, rows);
  });
}

const STATUS_COLUMNS = ['kind', 'state', 'refusal', 'flagged', 'handled_at'] as const;

export function statusOf(
  report: Pick<Row<'reports'>, (typeof STATUS_COLUMNS)[number]>,
): WorkStatus {
  if (report.state !== 'refused') return report.state === 'standing' ? 'done' : 'void';
  if (report.flagged && !report.handled_at) return 'unsettled';
  // A wasted trip was made, whatever became of its order. An invalid report of one is sent anew.
  return report.kind === 'attempt' && report.refusal !== 'invalid' ? 'done' : 'void';
}

/** Scripts write 0001-01-01 and 9999-12-31 for an open end, which no time zone can place. */
function withinCalendar(day: string): string {
  if (day < '1970') return '1970-01-01';
  return day > '9000' ? '9000-01-01' : day;
}

function chooseReports({ db, company }: Scope, { from, to, changed_since }: WorkQuery) {
  const startOf = (day: string, daysLater = 0): string =>
    isoTime(companyInstant(addDays(withinCalendar(day), daysLater), '00:00', company.time_zone));
  const all = db.selectFrom('reports').where('company_id', '=', company.id);
  let reports = all;
  if (from) reports = reports.where('at', '>=', startOf(from));
  if (to) reports = reports.where('at', '<', startOf(to, 1));
  if (changed_since) {
    // A job that was corrected to another day is a change to the days that it left.
    if (reports !== all) reports = all.where('original_id', 'in', reports.select('original_id'));
    const isTime = changed_since.includes('T');
    const since = isTime ? isoTime(Date.parse(changed_since)) : startOf(changed_since);
    reports = reports.where('changed_at', '>=', since);
  }
  return reports
    .select(['id', 'changed_at', ...STATUS_COLUMNS])
    .where('state', '<>', 'superseded')
    .orderBy('at')
    .orderBy('arrival')
    .execute();
}

const COLUMNS = [
  ...STATUS_COLUMNS,
  'id',
  'at',
  'changed_at',
  'customer_name',
  'site_id',
  'site_address',
  'type',
  'container_type_name',
  'material',
  'collected_container_id',
  'weight_note',
  'problem',
  'corrected',
  'by_office',
] as const;

function readReports({ db }: Scope, ids: string[]) {
  return db
    .selectFrom('reports')
    .innerJoin('reports as original', 'original.id', 'reports.original_id')
    .innerJoin('orders', 'orders.id', 'reports.order_id')
    .innerJoin('users', 'users.id', 'reports.by_user')
    .leftJoin('containers as placed', 'placed.id', 'reports.placed_container_id')
    .leftJoin('containers as collected', 'collected.id', 'reports.collected_container_id')
    .select(({ fn }) => [
      ...COLUMNS.map((column) => `reports.${column}` as const),
      'original.entered_by as first_entered_by',
      'original.action_id as first_action_id',
      'price_note',
      'orders.number as order_number',
      'users.name as driver_name',
      fn.coalesce('placed.number', 'reports.placed_number').as('placed_number'),
      fn.coalesce('collected.number', 'reports.collected_number').as('collected_number'),
    ])
    .where('reports.id', 'in', ids)
    .execute();
}

/** The container that a job took away for good. After an empty-and-return, the stay goes on. */
function takenAway({ state, type, collected_container_id }: WorkRow): string | null {
  return state === 'standing' && type !== 'empty_return' ? collected_container_id : null;
}

async function withDaysOnSite(scope: Scope, rows: WorkRow[]): Promise<WorkRow[]> {
  const dayOf = (time: string): number =>
    Date.parse(companyDay(Date.parse(time), scope.company.time_zone)) / DAY;
  const histories = await readHistories(
    scope,
    rows.flatMap((row) => takenAway(row) ?? []),
  );
  return rows.map((row) => {
    const history = histories.get(takenAway(row) ?? '');
    const stay = history && stayBefore(history, row.id);
    if (!stay || stay.site_id !== row.site_id) return row;
    return { ...row, days_on_site: dayOf(row.at) - dayOf(stay.since) };
  });
}
