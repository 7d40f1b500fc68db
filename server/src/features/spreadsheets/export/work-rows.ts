import {
  addDays,
  companyDay,
  companyInstant,
  DAY,
  isoTime,
  type WorkQuery,
} from '@dispatch/domain';
import type { Scope } from '../../../services/scope';
import { readHistories, stayBefore } from '../../containers/stays';
import { readInOrder } from './listing';

/** A completion or a wasted trip, as its present report has it. */
export type WorkRow = Awaited<ReturnType<typeof readReports>>[number] & { days_on_site?: number };

export async function readWork(scope: Scope, query: WorkQuery): Promise<AsyncIterable<WorkRow[]>> {
  const chosen = await chooseReports(scope, query);
  // One that is superseded during the download is listed as it was when the export began.
  const states = new Map(chosen.map(({ id, state }) => [id, state]));
  return readInOrder(chosen, async (ids) => {
    const reports = await readReports(scope, ids);
    const rows = reports.map((row) => ({ ...row, state: states.get(row.id) ?? row.state }));
    return withDaysOnSite(scope, rows);
  });
}

/** Scripts write 0001-01-01 and 9999-12-31 for an open end, which no time zone can place. */
function withinCalendar(day: string): string {
  if (day < '1970') return '1970-01-01';
  return day > '9000' ? '9000-01-01' : day;
}

function chooseReports({ db, company }: Scope, { from, to, changed_since }: WorkQuery) {
  const startOf = (day: string): string => isoTime(companyInstant(day, '00:00', company.time_zone));
  let reports = db
    .selectFrom('reports')
    .select(['id', 'state'])
    .where('company_id', '=', company.id)
    .where('state', '<>', 'superseded');
  if (from) reports = reports.where('at', '>=', startOf(withinCalendar(from)));
  if (to) reports = reports.where('at', '<', startOf(addDays(withinCalendar(to), 1)));
  if (changed_since) {
    const isTime = changed_since.includes('T');
    const since = isTime
      ? isoTime(Date.parse(changed_since))
      : startOf(withinCalendar(changed_since));
    reports = reports.where('changed_at', '>=', since);
  } else {
    // What no longer counts matters only to somebody who may have billed it.
    reports = reports.where((eb) =>
      eb('state', '=', 'standing').or(
        eb.and({ state: 'refused', flagged: 1 }).and('handled_at', 'is', null),
      ),
    );
  }
  return reports.orderBy('at').orderBy('arrival').execute();
}

function readReports({ db }: Scope, ids: string[]) {
  return db
    .selectFrom('reports')
    .innerJoin('orders', 'orders.id', 'reports.order_id')
    .innerJoin('users', 'users.id', 'reports.by_user')
    .leftJoin('containers as placed', 'placed.id', 'reports.placed_container_id')
    .leftJoin('containers as collected', 'collected.id', 'reports.collected_container_id')
    .select(({ fn }) => [
      'reports.id',
      'original_id',
      'kind',
      'reports.state',
      'at',
      'changed_at',
      'customer_name',
      'reports.site_id',
      'site_address',
      'reports.type',
      'container_type_name',
      'reports.material',
      'reports.collected_container_id',
      'reports.weight_note',
      'reports.problem',
      'corrected',
      'by_office',
      'flagged',
      'handled_at',
      'price_note',
      'orders.number as order_number',
      'users.name as driver_name',
      fn.coalesce('placed.number', 'placed_number').as('placed_number'),
      fn.coalesce('collected.number', 'collected_number').as('collected_number'),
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
    const stay = history && stayBefore(history, row.at);
    if (!stay || stay.site_id !== row.site_id) return row;
    return { ...row, days_on_site: dayOf(row.at) - dayOf(stay.since) };
  });
}
