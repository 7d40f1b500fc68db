import type { ContainerDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, Fact } from '../../../components/card';
import { WriteDialog } from '../../../components/write-dialog';
import { useOfficeNavigation } from '../common/routes';
import { useCompanyTime } from '../common/use-company-time';
import { useDialogs } from '../common/use-dialogs';
import { ContainerDialog } from './container-dialog';
import { useDeleteContainerMutation, useSaveContainerMutation } from './containers-api';
import { StatePill } from './state-pill';

export function ContainerCard({ container }: { container: ContainerDetail }): ReactElement {
  const { id, number, state } = container;
  const navigation = useOfficeNavigation();
  const { showInstant } = useCompanyTime();
  const [saveContainer] = useSaveContainerMutation();
  const [deleteContainer] = useDeleteContainerMutation();
  const { open, dialog } = useDialogs((close) => ({
    edit: <ContainerDialog container={container} onClose={close} />,
    retire: (
      <WriteDialog
        title={`Retire ${number}?`}
        message="It is no longer suggested to drivers. Its history is kept, and Edit brings it back."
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
        message="It has no history. This can't be undone."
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
        <ButtonRow>
          <ActionButton label="Edit" icon="pencil-outline" onPress={() => open('edit')} />
          {state !== 'retired' && <ActionButton label="Retire" onPress={() => open('retire')} />}
          {!container.has_history && (
            <ActionButton label="Delete" look="danger" onPress={() => open('delete')} />
          )}
        </ButtonRow>
      }
    >
      <Fact label="Type">{container.type_name}</Fact>
      <Fact label="Customer">{container.customer_name}</Fact>
      <Fact label="Current site">{container.site_address}</Fact>
      <Fact label="Last changed">{showInstant(container.updated_at)}</Fact>
      {dialog}
    </Card>
  );
}
