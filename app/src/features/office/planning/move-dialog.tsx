import {
  changedFields,
  isEmpty,
  isOverdue,
  takesJobs,
  type DayPlan,
  type Order,
  type User,
} from '@dispatch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { ChoiceRow } from '../../../components/choices';
import { DayPicker } from '../../../components/date-pickers';
import { ConfirmDialog, Dialog } from '../../../components/dialog';
import { toast } from '../../../components/toasts';
import { useWrite } from '../../../components/use-write';
import { formatDay, joinParts } from '../../../utils/format';
import { useCompanyTime } from '../common/use-company-time';
import { useLastInTouch } from '../team/use-last-in-touch';
import { useProgressWords } from '../team/use-progress-words';
import { useMove, type Target } from './use-move';

interface Move {
  target: Target;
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
  const { orders, move } = useMove(plan, props.orders);
  const [toConfirm, setToConfirm] = useState<Move>();
  const [picksDay, setPicksDay] = useState(false);
  const { run, busy, complaint } = useWrite();
  const { today } = useCompanyTime();
  const lastInTouch = useLastInTouch();
  const progress = useProgressWords();
  const name = orders.length === 1 ? `Order #${orders[0]?.number}` : `${orders.length} orders`;

  const save = ({ target, outcome }: Move): Promise<void> =>
    run(async () => {
      await move(target).finally(() => setToConfirm(undefined));
      toast.done(`${name} ${outcome}`);
      onMoved();
    });

  const movedBy = ({ target }: Move): Order[] =>
    orders.filter((order) => !isEmpty(changedFields(order, target)));
  const startedJobsIn = (choice: Move): Order[] =>
    movedBy(choice).filter(({ status }) => status === 'in_progress');

  function choose(choice: Move): unknown {
    const isBoardAsSeen = orders.every((order) =>
      plan.orders.some(({ id, version }) => id === order.id && version === order.version),
    );
    // Sent to where they are, they would lose their place in the round.
    if (isBoardAsSeen && movedBy(choice).length === 0) return onMoved();
    return startedJobsIn(choice).length > 0 ? setToConfirm(choice) : save(choice);
  }

  // An overdue order becomes a stop of the day on show.
  const date =
    plan.date >= today && orders.some((order) => isOverdue(order, today)) ? plan.date : undefined;
  const giveTo = ({ id, name }: User): unknown =>
    choose({ target: { driver_id: id, date }, outcome: `assigned to ${name}` });

  if (orders.length === 0) {
    return (
      <Dialog title="Nothing was moved" onClose={onClose}>
        {complaint}
      </Dialog>
    );
  }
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
      />
    );
  }
  const drivers = plan.drivers.filter(takesJobs);
  return (
    <Dialog
      title={`Driver for ${name.toLowerCase()}`}
      wide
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
