import { companyChangesSchema, type Company, type CompanyChanges } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { Card, Fact } from '../../../components/card';
import { useCheckedForm } from '../../../components/form';
import { FormDialog } from '../../../components/form-dialog';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { currentConnection } from '../../../services/account';
import { TimeZoneField } from '../../account/time-zone-field';
import { useDialogs } from '../common/use-dialogs';
import { useSaveOnce } from '../common/use-save-once';
import { useChangeCompanyMutation } from './company-api';

export function CompanyCard({ company }: { company: Omit<Company, 'created_at'> }): ReactElement {
  const { open, dialog } = useDialogs((close) => ({
    edit: <CompanyDialog company={company} onClose={close} />,
  }));
  return (
    <Card
      title="Company"
      actions={
        <ActionButton label="Edit company" icon="pencil-outline" onPress={() => open('edit')} />
      }
    >
      <Fact label="Name">{company.name}</Fact>
      <Fact label="Time zone">{company.time_zone}</Fact>
      {dialog}
    </Card>
  );
}

function CompanyDialog(props: {
  company: Omit<Company, 'created_at'>;
  onClose: () => void;
}): ReactElement {
  const { name, time_zone } = props.company;
  const form = useCheckedForm(companyChangesSchema, { name, time_zone });
  const saveCompany = useSaveOnce(props.company, useChangeCompanyMutation()[0]);

  async function save(changes: CompanyChanges): Promise<void> {
    await saveCompany(changes);
    await currentConnection().checkIn();
    toast.done('Company saved');
  }

  return (
    <FormDialog title="Edit company" form={form} onSave={save} onClose={props.onClose}>
      {(field) => (
        <>
          <FormText {...field} name="name" label="Company name" />
          <TimeZoneField {...field} name="time_zone" />
        </>
      )}
    </FormDialog>
  );
}
