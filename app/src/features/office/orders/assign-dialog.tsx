import { isClosed, type Order, type User } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { toast } from '../../../components/toasts';
import { useWrite } from '../../../components/use-write';
import { WriteDialog } from '../../../components/write-dialog';
import { joinParts } from '../../../utils/format';
import { RecordPicker } from '../common/pickers';
import { useDrivers } from '../team/team-api';
import { useLastInTouch } from '../team/use-last-in-touch';
import { useSeenOrder, type OrderDialogProps } from './use-seen-order';

/** Gives an order to a driver, or takes it back. A started job asks first. */
export function AssignDialog(props: OrderDialogProps): ReactElement {
  const { onClose } = props;
  const { order, change, overtaken } = useSeenOrder(props, ({ status }) => !isClosed(status));
  const drivers = useDrivers('active');
  const lastInTouch = useLastInTouch();
  const { run, complaint } = useWrite();
  const [toConfirm, setToConfirm] = useState<User | null>();

  const assign = (driver: User | null): Promise<Order> => change({ driver_id: driver?.id ?? null });
  const doneMessage = (driver: User | null): string =>
    `Order #${order.number} ${driver ? `assigned to ${driver.name}` : 'unassigned'}`;

  function pick(driver: User | null): void {
    const staysWithDriver = driver?.id === order.driver_id;
    if (order.status === 'in_progress' && !staysWithDriver) return setToConfirm(driver);
    void run(async () => {
      await assign(driver);
      if (!staysWithDriver) toast.done(doneMessage(driver));
      onClose();
    });
  }

  if (overtaken) return overtaken;
  if (toConfirm !== undefined) {
    return (
      <WriteDialog
        title={`Take this job from ${order.driver_name ?? 'its driver'}?`}
        message="They have already started it, and without signal they will not hear of this. If they complete it anyway, you get their report under Needs attention."
        confirmLabel={toConfirm ? `Reassign to ${toConfirm.name}` : 'Unassign'}
        destructive
        write={() => assign(toConfirm)}
        doneMessage={doneMessage(toConfirm)}
        onClose={onClose}
      />
    );
  }
  return (
    <RecordPicker
      title={`Driver for order #${order.number}`}
      source={drivers}
      empty="No drivers yet. Invite one in Team."
      selectedId={order.driver_id}
      describe={(driver) => ({ label: driver.name, detail: lastInTouch(driver) })}
      pinned={
        <>
          <QuietText>{joinParts(order.customer_name, order.site_address)}</QuietText>
          {complaint}
        </>
      }
      actions={
        order.driver_id !== null && (
          <ActionButton label="Unassign" look="danger" onPress={() => pick(null)} />
        )
      }
      onPick={pick}
      onClose={onClose}
    />
  );
}
