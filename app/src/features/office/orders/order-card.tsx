import { isClosed, isEmpty, scheduleErrors, type Order } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, Fact } from '../../../components/card';
import { WriteDialog } from '../../../components/write-dialog';
import { useOfficeNavigation } from '../common/routes';
import { useDialogs } from '../common/use-dialogs';
import { AssignDialog } from './assign-dialog';
import { OrderPills } from './order-row';
import { orderFacts } from './order-words';
import { useDeleteOrderMutation } from './orders-api';
import { CancelDialog, ReopenDialog } from './status-dialogs';

/** An order's fields, and all that its status lets the office do with it. */
export function OrderCard({ order }: { order: Order }): ReactElement {
  const { id, number, status } = order;
  const navigation = useOfficeNavigation();
  const [deleteOrder] = useDeleteOrderMutation();
  const { open, dialog } = useDialogs((close) => ({
    assign: <AssignDialog order={order} onClose={close} />,
    cancel: <CancelDialog order={order} onClose={close} />,
    reopen: <ReopenDialog order={order} onClose={close} />,
    delete: (
      <WriteDialog
        title={`Delete draft #${number}?`}
        message="This can't be undone, and its number is not used again."
        confirmLabel="Delete"
        destructive
        write={() =>
          deleteOrder(id)
            .unwrap()
            .then(() => navigation.goBack())
        }
        doneMessage={`Draft #${number} deleted`}
        onClose={close}
      />
    ),
  }));

  const edit = (): void => navigation.push('EditOrder', { id });
  // A draft that was cancelled may lack more than the date that the dialog asks for.
  const reopen = isEmpty(scheduleErrors(order)) ? () => open('reopen') : edit;
  const isDraft = status === 'draft';
  const actions = isClosed(status) ? (
    <ActionButton label="Reopen" icon="restore" onPress={reopen} />
  ) : (
    <ButtonRow>
      {!isDraft && (
        <ActionButton
          label={order.driver_id ? 'Reassign' : 'Assign'}
          icon="account-outline"
          look={order.driver_id ? 'outlined' : 'accent'}
          onPress={() => open('assign')}
        />
      )}
      <ActionButton
        label="Edit"
        icon="pencil-outline"
        look={isDraft ? 'accent' : 'outlined'}
        onPress={edit}
      />
      <ActionButton label="Cancel order" look="danger" onPress={() => open('cancel')} />
      {isDraft && (
        <ActionButton label="Delete draft" look="danger" onPress={() => open('delete')} />
      )}
    </ButtonRow>
  );

  return (
    <Card actions={actions} testID="order-facts">
      <ButtonRow>
        <OrderPills order={order} />
      </ButtonRow>
      {Object.entries(orderFacts(order)).map(([label, value]) => (
        <Fact key={label} label={label}>
          {value}
        </Fact>
      ))}
      {dialog}
    </Card>
  );
}
