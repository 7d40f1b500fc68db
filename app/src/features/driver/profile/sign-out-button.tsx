import { countUnsent } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { ConfirmedButton } from '../../../components/confirmed-button';
import { account } from '../../../services/account';
import { describeNothingUnsent, describeUnsent } from '../jobs/job-words';
import { useShift, useWorkday } from '../workday/use-workday';

export function SignOutButton(): ReactElement {
  const { alerts } = useShift();
  const { jobs, trouble } = useWorkday();
  const unsent = countUnsent(jobs);
  const leftBehind =
    unsent.jobs > 0
      ? `Not sent yet: ${describeUnsent(unsent)}. Your work stays on this device, and goes to the office when you next sign in here.`
      : describeNothingUnsent(trouble);

  return (
    <ConfirmedButton
      label="Sign out"
      icon="logout"
      question="Sign out?"
      consequence={`${leftBehind} You need a signal to sign in again.`}
      onConfirm={() => account.signOut(alerts.withdraw())}
    />
  );
}
