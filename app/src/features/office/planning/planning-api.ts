import { dayPlanSchema, type DayPlan, type StopOrder } from '@dispatch/domain';
import { api } from '../../../services/api';
import { useLive, type Live } from '../common/use-live';

const planApi = api.injectEndpoints({
  endpoints: (build) => ({
    plan: build.query<DayPlan, string>({
      query: (date) => ({ url: '/planning', params: { date }, expect: dayPlanSchema }),
    }),
  }),
});

export const { useOrderStopsMutation } = planApi.injectEndpoints({
  endpoints: (build) => ({
    orderStops: build.mutation<unknown, { date: string; stops: StopOrder }>({
      query: ({ stops }) => ({ method: 'POST', url: '/planning/stops', body: stops }),
      // Shown at once, so that a second tap moves the stop on from its new place.
      async onQueryStarted({ date, stops }, { dispatch, queryFulfilled }) {
        const shown = dispatch(
          planApi.util.updateQueryData('plan', date, ({ orders }) => {
            for (const order of orders) {
              const index = stops.order_ids.indexOf(order.id);
              if (index >= 0) order.sequence = index + 1;
            }
          }),
        );
        await queryFulfilled.catch(shown.undo);
      },
    }),
  }),
});

export function usePlan(date: string): Live<DayPlan> {
  const query = planApi.usePlanQuery(date);
  // One day's orders must never stand under another day's date.
  return useLive({ ...query, data: query.currentData });
}
