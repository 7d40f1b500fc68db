import { roleLabels } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/buttons';
import { Card, Fact, QuietText } from '../../components/card';
import { TwoColumns } from '../../components/layout';
import { useWrite } from '../../components/use-write';
import { useSignedIn } from '../../features/account/use-account';
import { CompanyCard } from '../../features/office/company/company-card';
import { ContainerTypesCard } from '../../features/office/company/container-types-card';
import { OfficeScreen } from '../../features/office/common/office-screen';
import { account } from '../../services/account';

export function OfficeSettingsScreen(): ReactElement {
  const { user, company } = useSignedIn();
  const { run, complaint } = useWrite();
  const ownAccount = (
    <Card
      title="Your account"
      actions={
        <ActionButton label="Sign out" icon="logout" onPress={() => run(() => account.signOut())} />
      }
    >
      <Fact label="Name">{user.name}</Fact>
      <Fact label="E-mail">{user.email}</Fact>
      <Fact label="Role">{roleLabels[user.role]}</Fact>
      {complaint}
    </Card>
  );
  if (user.role !== 'admin') {
    return (
      <OfficeScreen title="Settings" width="form">
        {ownAccount}
        <QuietText>An admin of {company.name} can change its name and container types.</QuietText>
      </OfficeScreen>
    );
  }
  return (
    <OfficeScreen title="Settings">
      <TwoColumns
        left={
          <>
            {ownAccount}
            <CompanyCard company={company} />
          </>
        }
        right={<ContainerTypesCard />}
      />
    </OfficeScreen>
  );
}
