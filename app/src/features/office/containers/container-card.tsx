import { companyDay, type ContainerDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, Fact } from '../../../components/card';
import { WriteDialog } from '../../../components/write-dialog';
import { countOf, formatDay } from '../../../utils/format';
import { useSignedIn } from '../../account/use-account';
import { LinkedFact } from '../common/linked-fact';
import { useOfficeNavigation } from '../common/routes';
import { useCompanyTime } from '../common/use-company-time';
import { useDialogs } from '../common/use-dialogs';
import { CollectButtons, useOrderWork } from './collect-buttons';
import { ContainerDialog } from './container-dialog';
import { deletingMessage, retiringMessage, useDaysOnSite } from './container-words';
import { useDeleteContainerMutation, useSaveContainerMutation } from './containers-api';
import { StatePill } from './state-pill';

export function ContainerCard({ container }: { container: ContainerDetail }): ReactElement {
  const { id, number, state, customer_id, customer_name, site_address, on_site_since } = container;
  const orderWork = useOrderWork();
  const navigation = useOfficeNavigation();
  const { showInstant } = useCompanyTime();
  const { time_zone } = useSignedIn().company;
  const days = useDaysOnSite(container);
  const [saveContainer] = useSaveContainerMutation();
  const [deleteContainer] = useDeleteContainerMutation();
  const { open, dialog } = useDialogs((close) => ({
    edit: <ContainerDialog container={container} onClose={close} />,
    retire: (
      <WriteDialog
        title={`Retire ${number}?`}
        message={retiringMessage(container)}
        confirmLabel="Retire"
        destructive
        write={() => saveContainer({ id, body: { state: 'retired' } }).unwrap()}
        doneMessage={`${number} retired`}
        onClose={close}
      />
    ),
    delete: (
      <WriteDialog
        title={`Delete ${number}?`}
        message={deletingMessage(container)}
        confirmLabel="Delete"
        destructive
        write={() =>
          deleteContainer(id)
            .unwrap()
            .then(() => navigation.goBack())
        }
        doneMessage={`${number} deleted`}
        onClose={close}
      />
    ),
  }));
  return (
    <Card
      title={number}
      corner={<StatePill state={state} />}
      actions={
        <>
          {state === 'at_customer' && <CollectButtons container={container} onChoose={orderWork} />}
          <ButtonRow>
            <ActionButton label="Edit" icon="pencil-outline" onPress={() => open('edit')} />
            {state !== 'retired' && <ActionButton label="Retire" onPress={() => open('retire')} />}
            {!container.has_history && (
              <ActionButton label="Delete" look="danger" onPress={() => open('delete')} />
            )}
          </ButtonRow>
        </>
      }
    >
      <Fact label="Type">{container.type_name}</Fact>
      {!!customer_id && (
        <LinkedFact
          label="Customer"
          text={customer_name}
          onPress={() => navigation.push('Customer', { id: customer_id })}
        />
      )}
      <Fact label="Current site">{site_address}</Fact>
      <Fact label="Standing since">
        {on_site_since &&
          days !== null &&
          `${formatDay(companyDay(Date.parse(on_site_since), time_zone))} (${countOf(days, 'day')})`}
      </Fact>
      <Fact label="Last changed">{showInstant(container.updated_at)}</Fact>
      {dialog}
    </Card>
  );
}
