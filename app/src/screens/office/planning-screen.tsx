import { fields } from '@dispatch/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { OfficeScreen } from '../../features/office/common/office-screen';
import type { OfficeTabs } from '../../features/office/common/routes';
import { useCompanyTime } from '../../features/office/common/use-company-time';
import { DayPlanner } from '../../features/office/planning/day-planner';
import { DayStepper } from '../../features/office/planning/day-stepper';
import { usePlan } from '../../features/office/team/day-plan-api';

type Props = BottomTabScreenProps<OfficeTabs, 'Planning'>;

export function PlanningScreen({ route, navigation }: Props): ReactElement {
  const { today } = useCompanyTime();
  const day = fields.day.safeParse(route.params?.day).data ?? today;
  // Left unset on today, so that a tablet that stays open overnight moves on to the new day.
  const show = (chosen: string): void =>
    navigation.setParams({ day: chosen === today ? undefined : chosen });
  const source = usePlan(day);
  return (
    <OfficeScreen title="Planning" source={source}>
      {({ refreshControl }) => (
        <DayPlanner
          source={source}
          stepper={<DayStepper day={day} today={today} onChange={show} />}
          refreshControl={refreshControl}
        />
      )}
    </OfficeScreen>
  );
}
