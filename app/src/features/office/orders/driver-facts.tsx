import type { ReactElement } from 'react';
import { Fact } from '../../../components/card';
import { PhoneFact } from '../common/linked-fact';
import { usePlan } from '../team/day-plan-api';
import { useProgressWords } from '../team/use-progress-words';

/** What a caller who asks "when will they be here?" needs: how far the driver is, and their phone. */
export function DriverFacts({
  driverId,
  day,
}: {
  driverId: string;
  day: string;
}): ReactElement | null {
  const plan = usePlan(day).data;
  const progressWords = useProgressWords();
  if (!plan) return null;
  const driver = plan.drivers.find(({ id }) => id === driverId);
  return (
    <>
      <Fact label="Driver's day">{progressWords(plan, driverId)}</Fact>
      <PhoneFact label="Driver's phone" phone={driver?.phone} />
    </>
  );
}
