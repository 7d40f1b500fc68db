import {
  dayPlanSchema,
  orderSchema,
  pageOf,
  planMovesSchema,
  planQuerySchema,
  stopOrderSchema,
} from '@dispatch/domain';
import { route, type Routes } from '../../http/api';
import { wholeList } from '../../services/paging';
import { inSnapshot, inWrite } from '../../services/scope';
import { readDayPlan } from './day-plan';
import { moveOrders, orderStops } from './moves';

export const planningRoutes: Routes = async (api) => {
  api.get(
    '/planning',
    route('office', "Read a day's drivers and orders", {
      querystring: planQuerySchema,
      response: { 200: dayPlanSchema },
    }),
    ({ scope, query }) => inSnapshot(scope, (snapshot) => readDayPlan(snapshot, query.date)),
  );

  api.post(
    '/planning/stops',
    route('office', "Put a driver's stops in order", {
      body: stopOrderSchema,
      response: { 200: pageOf(orderSchema) },
    }),
    async ({ scope, body }) => wholeList(await inWrite(scope, (write) => orderStops(write, body))),
  );

  api.post(
    '/planning/moves',
    route('office', 'Give several orders to a driver or a day', {
      body: planMovesSchema,
      response: { 200: pageOf(orderSchema) },
    }),
    async ({ scope, body }) => wholeList(await inWrite(scope, (write) => moveOrders(write, body))),
  );
};
