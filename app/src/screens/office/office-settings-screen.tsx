import type { ReactElement } from 'react';
import { QuietText } from '../../components/card';
import { TwoColumns } from '../../components/layout';
import { useSignedIn } from '../../features/account/use-account';
import { CompanyCard } from '../../features/office/company/company-card';
import { ContainerTypesCard } from '../../features/office/company/container-types-card';
import { OfficeScreen } from '../../features/office/common/office-screen';
import { OwnAccountCard } from '../../features/office/team/own-account-card';

export function OfficeSettingsScreen(): ReactElement {
  const { user, company } = useSignedIn();
  if (user.role !== 'admin') {
    return (
      <OfficeScreen title="Settings" width="form">
        <OwnAccountCard />
        <QuietText>An admin of {company.name} can change its name and container types.</QuietText>
      </OfficeScreen>
    );
  }
  return (
    <OfficeScreen title="Settings">
      <TwoColumns
        left={
          <>
            <OwnAccountCard />
            <CompanyCard company={company} />
          </>
        }
        right={<ContainerTypesCard />}
      />
    </OfficeScreen>
  );
}
