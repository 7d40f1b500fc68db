import {
  ERROR_STATUS,
  isoTime,
  messages,
  type ActionReply,
  type ErrorReply,
} from '@dispatch/domain';
import type { Row } from '../../db/schema';
import { requireRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { holdStamp, type Stamp } from '../../services/stamps';
import {
  maySee,
  readOrder,
  reassigned,
  requireAssignment,
  type OrderRow,
} from '../orders/order-views';

type Action = Pick<Row<'action_outcomes'>, 'kind' | 'action_id' | 'order_id'>;

/** Why an action was refused, or null if it was applied. */
export type Outcome = Refusal | null;

/** A driver's first try at an action, on an order that they have or once had. */
export interface ActionWrite extends Write {
  order: OrderRow;
  /** Holds a time from the phone between the driver's first assignment and now. */
  stamp: (claimed: string) => Stamp;
}

/**
 * Runs a driver's action exactly once. `decide` returns its refusal instead of throwing it, since a
 * refusal is committed too, with its report. A repeat gets the first outcome and the current order.
 */
export async function performOnce(
  scope: Scope,
  action: Action,
  decide: (write: ActionWrite) => Promise<Outcome>,
): Promise<ActionReply> {
  const { refusal, current, now } = await inWrite(scope, async (write) => {
    const outcome = (await earlierOutcome(write, action)) ?? (await perform(write, action, decide));
    return { ...outcome, current: await readOrder(write, action.order_id), now: write.now };
  });
  const order = maySee(scope, current) ? current : null;
  if (refusal === null) return { action_id: action.action_id, order, server_time: isoTime(now) };

  const { code, message, fields } = JSON.parse(refusal) as ErrorReply;
  const isGivenBack = code === 'reassigned' && current.driver_id === scope.user.id;
  throw new Refusal(
    code,
    message,
    ERROR_STATUS[code] === 409 || isGivenBack ? { order } : { fields },
  );
}

/** The refusals that come before any look at what the driver sent. */
export function refuseIfWithdrawn({ order, user }: ActionWrite): Outcome {
  if (order.driver_id !== user.id) return reassigned();
  if (order.status === 'cancelled') return new Refusal('cancelled', messages.orderCancelled);
  return null;
}

async function earlierOutcome(
  { db, user }: Write,
  action: Action,
): Promise<Row<'action_outcomes'> | undefined> {
  const earlier = await db
    .selectFrom('action_outcomes')
    .selectAll()
    .where('driver_id', '=', user.id)
    .where('action_id', '=', action.action_id)
    .executeTakeFirst();
  if (earlier && (earlier.order_id !== action.order_id || earlier.kind !== action.kind)) {
    throw invalid({ action_id: 'This id was already used for another action' });
  }
  return earlier;
}

async function perform(
  write: Write,
  action: Action,
  decide: (write: ActionWrite) => Promise<Outcome>,
): Promise<Row<'action_outcomes'>> {
  const order = await requireRecord(write, 'orders', action.order_id);
  const assignedAt = await requireAssignment(write, order.id);
  const stamp = (claimed: string): Stamp => holdStamp(claimed, assignedAt, write.now);
  const refusal = await decide({ ...write, order, stamp });
  const outcome = {
    ...action,
    driver_id: write.user.id,
    refusal: refusal && JSON.stringify(refusal.reply),
  };
  await write.db.insertInto('action_outcomes').values(outcome).execute();
  return outcome;
}
