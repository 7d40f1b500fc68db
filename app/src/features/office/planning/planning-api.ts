import type { PlanMoves, StopOrder } from '@dispatch/domain';
import { dayPlanApi } from '../team/day-plan-api';

export const { useMoveOrdersMutation, useOrderStopsMutation } = dayPlanApi.injectEndpoints({
  endpoints: (build) => ({
    moveOrders: build.mutation<unknown, PlanMoves>({
      query: (body) => ({ method: 'POST', url: '/planning/moves', body }),
    }),
    orderStops: build.mutation<unknown, { date: string; stops: StopOrder }>({
      query: ({ stops }) => ({ method: 'POST', url: '/planning/stops', body: stops }),
      // Shown at once, so that a second tap moves the stop on from its new place.
      async onQueryStarted({ date, stops }, { dispatch, queryFulfilled }) {
        const shown = dispatch(
          dayPlanApi.util.updateQueryData('plan', date, ({ orders }) => {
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
