import {
  companyInstant,
  DAY,
  historyStart,
  isoTime,
  limits,
  type Decision,
  type Order,
  type Report,
} from '@dispatch/domain';
import { today, type Scope } from '../../services/scope';
import { orderWhere as where, selectOrders } from '../orders/order-views';
import { readLatestReport } from './report-log';

// What a phone needs in order to hold its own records against the server's.

/** A report arrives after its work, so this covers all that History shows, in any time zone. */
const sentLately = ({ db, user, now }: Scope) =>
  db
    .selectFrom('reports')
    .where('entered_by', '=', user.id)
    .where('received_at', '>=', isoTime(now - (limits.historyDays + 2) * DAY));

export async function knownActionIds(scope: Scope): Promise<string[]> {
  const reports = await sentLately(scope).select('action_id').orderBy('received_at').execute();
  return reports.map(({ action_id }) => action_id);
}

/** Of this driver's completions, the refused ones that are settled, and those taken back. */
export async function decisions(scope: Scope): Promise<Decision[]> {
  const questioned = await sentLately(scope)
    .select(['id', 'action_id'])
    .where('kind', '=', 'completion')
    .where('origin', 'in', ['driver', 'confirmation'])
    .where((eb) => {
      const retraction = eb
        .selectFrom('reports as latest')
        .select('latest.id')
        .whereRef('latest.order_id', '=', 'reports.order_id')
        .whereRef('latest.original_id', '=', 'reports.original_id')
        .where('latest.state', '=', 'retracted');
      const isTakenBack = eb('state', '=', 'superseded').and(eb.exists(retraction));
      return eb('refusal', 'is not', null).or(isTakenBack);
    })
    .execute();
  const decided: Decision[] = [];
  for (const { id, action_id } of questioned) {
    const outcome = outcomeOf(await readLatestReport(scope, id));
    if (outcome) decided.push({ action_id, outcome });
  }
  return decided;
}

function outcomeOf({ state, needs_attention }: Report): Decision['outcome'] | null {
  if (state === 'refused') return needs_attention ? null : 'handled';
  return state === 'retracted' ? 'retracted' : 'accepted';
}

/** This driver's photos that were declared, and have neither arrived nor been given up. */
export async function awaitedPhotoIds({ db, user }: Scope): Promise<string[]> {
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('by_user', '=', user.id)
    .where('storage_path', 'is', null)
    .where('missing', 'is', null)
    .execute();
  return photos.map(({ id }) => id);
}

/** History goes by the day of the work, so it includes jobs that were planned before it begins. */
export function jobsDoneLate(scope: Scope): Promise<Order[]> {
  const { db, user, company } = scope;
  const firstDay = historyStart(today(scope));
  const late = db
    .selectFrom('orders')
    .select('id')
    .where('driver_id', '=', user.id)
    .where('completed_at', '>=', isoTime(companyInstant(firstDay, '00:00', company.time_zone)))
    .where('date', '<', firstDay);
  return selectOrders(scope, where('orders.id', 'in', late));
}
