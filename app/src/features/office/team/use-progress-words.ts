import { driverProgress, type DayPlan } from '@dispatch/domain';
import { useCompanyTime } from '../common/use-company-time';

/** "5 of 8 done, last at 10:46". */
export function useProgressWords(): (plan: DayPlan, driverId: string) => string {
  const { showInstant } = useCompanyTime();
  return ({ orders }, driverId) => {
    const { done, total, lastAt } = driverProgress(orders, driverId);
    if (total === 0) return 'No stops';
    const timeOfDay = lastAt && showInstant(lastAt).slice(-'HH:MM'.length);
    return `${done} of ${total} done${timeOfDay ? `, last at ${timeOfDay}` : ''}`;
  };
}
