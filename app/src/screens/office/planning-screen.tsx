import { useState, type ReactElement } from 'react';
import { Loaded } from '../../features/office/common/loaded';
import { OfficeScreen } from '../../features/office/common/office-screen';
import { useCompanyTime } from '../../features/office/common/use-company-time';
import { DayStepper } from '../../features/office/planning/day-stepper';
import { PlanBoard } from '../../features/office/planning/plan-board';
import { usePlan } from '../../features/office/team/day-plan-api';

export function PlanningScreen(): ReactElement {
  const { today } = useCompanyTime();
  // Left unset on today, so that a tablet that stays open overnight moves on to the new day.
  const [otherDay, setOtherDay] = useState<string>();
  const day = otherDay ?? today;
  const source = usePlan(day);
  return (
    <OfficeScreen title="Planning" source={source}>
      <DayStepper
        day={day}
        today={today}
        onChange={(chosen) => setOtherDay(chosen === today ? undefined : chosen)}
      />
      <Loaded source={source}>{(plan) => <PlanBoard plan={plan} />}</Loaded>
    </OfficeScreen>
  );
}
