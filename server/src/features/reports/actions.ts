import {
  ERROR_STATUS,
  isoTime,
  isToldToDriver,
  type ActionReply,
  type ErrorReply,
  type ReportFlag,
} from '@dispatch/domain';
import type { Row } from '../../db/schema';
import { requireRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { maySee, readOrder, type OrderRow } from '../orders/order-views';

type Action = Pick<Row<'action_outcomes'>, 'kind' | 'action_id' | 'order_id'>;

/** What became of an action, as a repeat of it is told too. */
export interface Outcome {
  /** It is returned and not thrown where it must be committed, with its report. */
  refusal?: ErrorReply;
  flags?: ReportFlag[];
  /** The order to answer with, if not the action's own. Null for none. */
  order_id?: string | null;
}

type Decide = (write: Write, order: OrderRow) => Promise<Outcome>;

/** Runs an action exactly once. A repeat gets the first outcome. */
export async function performOnce(write: Write, action: Action, decide: Decide): Promise<Outcome> {
  const { db, user } = write;
  const earlier = await db
    .selectFrom('action_outcomes')
    .selectAll()
    .where('driver_id', '=', user.id)
    .where('action_id', '=', action.action_id)
    .executeTakeFirst();
  if (earlier) {
    if (earlier.order_id !== action.order_id || earlier.kind !== action.kind) {
      throw invalid({ action_id: 'This id was already used for another action' });
    }
    const refusal = earlier.refusal ? (JSON.parse(earlier.refusal) as ErrorReply) : undefined;
    return { ...(JSON.parse(earlier.result ?? '{}') as Outcome), refusal };
  }

  const outcome = await decide(write, await requireRecord(write, 'orders', action.order_id));
  const { refusal, flags, order_id } = outcome;
  await db
    .insertInto('action_outcomes')
    .values({
      ...action,
      driver_id: user.id,
      refusal: refusal ? JSON.stringify(refusal) : null,
      result: flags?.length || order_id !== undefined ? JSON.stringify({ flags, order_id }) : null,
    })
    .execute();
  return outcome;
}

/** Runs a driver's action once, and answers with its outcome and the order as it is now. */
export async function answerDriver(
  scope: Scope,
  action: Action,
  decide: Decide,
): Promise<ActionReply> {
  const { outcome, current, now } = await inWrite(scope, async (write) => ({
    outcome: await performOnce(write, action, decide),
    current: await readOrder(write, action.order_id),
    now: write.now,
  }));
  const { refusal, flags = [] } = outcome;
  const order = outcome.order_id !== null && maySee(scope, current) ? current : null;
  if (!refusal) {
    const told = flags.filter(isToldToDriver);
    return { action_id: action.action_id, order, server_time: isoTime(now), flags: told };
  }

  const { code, message, fields } = refusal;
  const isGivenBack = code === 'reassigned' && current.driver_id === scope.user.id;
  throw new Refusal(
    code,
    message,
    ERROR_STATUS[code] === 409 || isGivenBack ? { order } : { fields },
  );
}
