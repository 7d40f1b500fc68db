import { dayPlanSchema, type DayPlan } from '@dispatch/domain';
import { api } from '../../../services/api';
import { useLive, type Live } from '../common/use-live';

export const dayPlanApi = api.injectEndpoints({
  endpoints: (build) => ({
    plan: build.query<DayPlan, string>({
      query: (date) => ({ url: '/planning', params: { date }, expect: dayPlanSchema }),
    }),
  }),
});

/** The drivers' work on one day. */
export function usePlan(date: string): Live<DayPlan> {
  const query = dayPlanApi.usePlanQuery(date);
  // One day's orders must never stand under another day's date.
  return useLive({ ...query, data: query.currentData });
}
