import {
  isClosed,
  isEmpty,
  isWithDriver,
  scheduleErrors,
  type OrderDetail,
} from '@dispatch/domain';
import { Fragment, type ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, Fact } from '../../../components/card';
import { OrderStatusPill } from '../../../components/pill';
import { LinkedFact, PhoneFact } from '../common/linked-fact';
import { useOfficeNavigation } from '../common/routes';
import { useCompanyTime } from '../common/use-company-time';
import { useDialogs } from '../common/use-dialogs';
import { ProofButton } from '../spreadsheets/proof-button';
import { AssignDialog } from './assign-dialog';
import { DriverFacts } from './driver-facts';
import { CancelDialog, DeleteDraftDialog, PriceNoteDialog } from './order-dialogs';
import { TroublePills } from './order-flags';
import { OrderTypeMark } from './order-type-mark';
import { orderFacts } from './order-words';
import { RecordAsDoneDialog } from './record/record-as-done-dialog';
import { ReopenDialog } from './record/reopen-dialog';

interface Props {
  order: OrderDetail;
}

/** An order's fields, and all that its status lets the office do with it. */
export function OrderCard({ order }: Props): ReactElement {
  return (
    <Card actions={<OrderActions order={order} />} testID="order-facts">
      <ButtonRow>
        <OrderTypeMark type={order.type} decorative />
        <OrderStatusPill status={order.status} />
        <TroublePills order={order} />
      </ButtonRow>
      <OrderFacts order={order} />
    </Card>
  );
}

function OrderFacts({ order }: Props): ReactElement[] {
  const { status, driver_id, date } = order;
  const navigation = useOfficeNavigation();
  const { today } = useCompanyTime();
  const links: Record<string, ['Customer' | 'Container', string | null]> = {
    Customer: ['Customer', order.customer_id],
    'Container expected': ['Container', order.expected_container_id],
  };

  return Object.entries(orderFacts(order)).map(([label, text]) => {
    const [screen, id] = links[label] ?? [];
    if (screen && id) {
      const open = (): void => navigation.push(screen, { id });
      return <LinkedFact key={label} label={label} text={text} onPress={open} />;
    }
    if (label === 'Phone') return <PhoneFact key={label} label={label} phone={text} />;
    return (
      <Fragment key={label}>
        <Fact label={label}>{text}</Fact>
        {label === 'Driver' && isWithDriver(status) && !!driver_id && (
          <DriverFacts driverId={driver_id} day={date && date > today ? date : today} />
        )}
      </Fragment>
    );
  });
}

function OrderActions({ order }: Props): ReactElement {
  const { id, status } = order;
  const navigation = useOfficeNavigation();
  const { open, dialog } = useDialogs((close) => ({
    assign: <AssignDialog order={order} onClose={close} />,
    cancel: <CancelDialog order={order} onClose={close} />,
    delete: <DeleteDraftDialog order={order} onClose={close} />,
    done: <RecordAsDoneDialog order={order} onClose={close} />,
    price: <PriceNoteDialog order={order} onClose={close} />,
    reopen: <ReopenDialog order={order} onClose={close} />,
  }));

  const edit = (): void => navigation.push('EditOrder', { id });
  // A draft that was cancelled may lack more than the date that the dialog asks for.
  const reopen = isEmpty(scheduleErrors(order)) ? () => open('reopen') : edit;
  const isDraft = status === 'draft';
  const isOpen = !isDraft && !isClosed(status);
  // A report that waits has the brightest button of the page.
  const needsDriver = !order.driver_id && !order.needs_attention;
  return (
    <ButtonRow>
      {isOpen && (
        <ActionButton
          label={order.driver_id ? 'Reassign' : 'Assign'}
          icon="account-outline"
          look={needsDriver ? 'accent' : 'outlined'}
          onPress={() => open('assign')}
        />
      )}
      {!!order.proof_url && <ProofButton path={order.proof_url} />}
      {isClosed(status) ? (
        <>
          <ActionButton
            label="Edit price note"
            icon="pencil-outline"
            onPress={() => open('price')}
          />
          <ActionButton label="Reopen" icon="restore" onPress={reopen} />
        </>
      ) : (
        <ActionButton
          label="Edit"
          icon="pencil-outline"
          look={isDraft ? 'accent' : 'outlined'}
          onPress={edit}
        />
      )}
      <ActionButton
        label="Repeat"
        icon="content-copy"
        onPress={() => navigation.push('NewOrder', { repeat: id })}
      />
      {isOpen && <ActionButton label="Record as done" icon="check" onPress={() => open('done')} />}
      {!isClosed(status) && (
        <ActionButton label="Cancel order" look="danger" onPress={() => open('cancel')} />
      )}
      {isDraft && (
        <ActionButton label="Delete draft" look="danger" onPress={() => open('delete')} />
      )}
      {dialog}
    </ButtonRow>
  );
}
