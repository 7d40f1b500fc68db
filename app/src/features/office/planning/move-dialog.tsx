import { takesJobs, type DayPlan, type Order, type PlanMoves, type User } from '@dispatch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { ChoiceRow } from '../../../components/choices';
import { DayPicker } from '../../../components/date-pickers';
import { ConfirmDialog, Dialog } from '../../../components/dialog';
import { toast } from '../../../components/toasts';
import { useWrite } from '../../../components/use-write';
import { failureOf } from '../../../services/failure';
import { formatDay, joinParts } from '../../../utils/format';
import { useCompanyTime } from '../common/use-company-time';
import { useLastInTouch } from '../team/use-last-in-touch';
import { useProgressWords } from '../team/use-progress-words';
import { useMoveOrdersMutation } from './planning-api';

interface Move {
  target: Omit<PlanMoves, 'orders'>;
  /** "assigned to Dana". */
  outcome: string;
}

interface Props {
  plan: DayPlan;
  orders: Order[];
  /** About the orders. */
  summary?: string;
  actions?: ReactNode;
  onMoved: () => void;
  onClose: () => void;
}

/** Gives orders to a driver or another day, or takes them back. A started job asks first. */
export function MoveDialog({
  plan,
  summary,
  actions,
  onMoved,
  onClose,
  ...props
}: Props): ReactElement {
  // As they were when the dialog opened, so that a colleague's change meanwhile is a conflict.
  const [orders, setOrders] = useState(props.orders);
  const [toConfirm, setToConfirm] = useState<Move>();
  const [picksDay, setPicksDay] = useState(false);
  const [moveOrders] = useMoveOrdersMutation();
  const { run, busy, complaint } = useWrite();
  const { today } = useCompanyTime();
  const lastInTouch = useLastInTouch();
  const progress = useProgressWords();
  const name = orders.length === 1 ? `Order #${orders[0]?.number}` : `${orders.length} orders`;

  /** Says what a colleague made of an order. Choosing again then goes on from there. */
  function showConflict(error: unknown): never {
    const { code, message, order: current } = failureOf(error);
    if (code !== 'stale' || !current) throw error;
    setOrders(orders.map((order) => (order.id === current.id ? current : order)));
    setToConfirm(undefined);
    const { number, driver_name, date } = current;
    const plannedFor = joinParts(driver_name ?? 'no driver', date && formatDay(date));
    throw new Error(`${message}. #${number} is now with ${plannedFor}.`);
  }

  const save = ({ target, outcome }: Move): Promise<void> =>
    run(async () => {
      const versions = orders.map(({ id, version }) => ({ id, version }));
      await moveOrders({ ...target, orders: versions })
        .unwrap()
        .catch(showConflict);
      toast.done(`${name} ${outcome}`);
      onMoved();
    });

  const startedJobsIn = ({ target }: Move): Order[] =>
    orders.filter(
      ({ status, driver_id, date }) =>
        status === 'in_progress' &&
        (target.driver_id === undefined ? target.date !== date : target.driver_id !== driver_id),
    );
  const choose = (move: Move): unknown =>
    startedJobsIn(move).length > 0 ? setToConfirm(move) : save(move);

  // An overdue order becomes a stop of the day on show.
  const date = plan.date >= today ? plan.date : undefined;
  const giveTo = ({ id, name }: User): unknown =>
    choose({ target: { driver_id: id, date }, outcome: `assigned to ${name}` });

  if (toConfirm) {
    const started = startedJobsIn(toConfirm).map((job) => `#${job.number} (${job.driver_name})`);
    return (
      <ConfirmDialog
        title="Move work that is under way?"
        message={`The driver has already started ${started.join(', ')}, and without signal will not hear of this. If they complete it anyway, you get their report under Needs attention.`}
        confirmLabel="Move anyway"
        destructive
        busy={busy}
        onConfirm={() => save(toConfirm)}
        onClose={onClose}
      >
        {complaint}
      </ConfirmDialog>
    );
  }
  const drivers = plan.drivers.filter(takesJobs);
  return (
    <Dialog
      title={`Driver for ${name.toLowerCase()}`}
      onClose={onClose}
      pinned={
        <>
          {!!summary && <QuietText>{summary}</QuietText>}
          {complaint}
        </>
      }
      actions={
        <>
          <ActionButton label="Close" onPress={onClose} />
          {actions}
          <ActionButton label="Other day" onPress={() => setPicksDay(true)} />
          {orders.some(({ driver_id }) => driver_id) && (
            <ActionButton
              label="Unassign"
              look="danger"
              onPress={() => choose({ target: { driver_id: null }, outcome: 'unassigned' })}
            />
          )}
        </>
      }
    >
      {drivers.length === 0 && <QuietText>No drivers yet. Invite one in Team.</QuietText>}
      <View>
        {drivers.map((driver) => (
          <ChoiceRow
            key={driver.id}
            label={driver.name}
            detail={joinParts(progress(plan, driver.id), lastInTouch(driver))}
            selected={orders.every(({ driver_id }) => driver_id === driver.id)}
            onPress={() => giveTo(driver)}
          />
        ))}
      </View>
      {picksDay && (
        <DayPicker
          day={plan.date}
          onPick={(day) => choose({ target: { date: day }, outcome: `moved to ${formatDay(day)}` })}
          onClose={() => setPicksDay(false)}
        />
      )}
    </Dialog>
  );
}
