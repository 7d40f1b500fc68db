import {
  dayPlanSchema,
  limits,
  newOrderSchema,
  orderChangesSchema,
  orderQuerySchema,
  orderSchema,
  pageOf,
  planQuerySchema,
  stopOrderSchema,
} from '@dispatch/domain';
import { byId, noContent, route, type Routes } from '../../http/api';
import { wholeList } from '../../services/paging';
import { inSnapshot, inWrite } from '../../services/scope';
import { addOrder, deleteDraft, editOrder } from './order-edits';
import { listOrders } from './order-list';
import { orderStops, readDayPlan } from './planning';

export const orderRoutes: Routes = async (api) => {
  api.get(
    '/orders',
    route('signed-in', 'List or search orders. A driver gets all of their own in one page', {
      querystring: orderQuerySchema.extend({
        limit: orderQuerySchema.shape.limit.unwrap().optional(),
      }),
      response: { 200: pageOf(orderSchema) },
    }),
    ({ scope, query }) =>
      listOrders(
        scope,
        scope.user.role === 'driver' ? query : { limit: limits.pageSize, ...query },
      ),
  );

  api.post(
    '/orders',
    route('office', 'Add an order', { body: newOrderSchema, response: { 201: orderSchema } }),
    ({ scope, body }) => inWrite(scope, (write) => addOrder(write, body)),
  );

  api.patch(
    '/orders/:id',
    route('office', 'Edit, schedule, assign, cancel or reopen an order', {
      params: byId,
      body: orderChangesSchema,
      response: { 200: orderSchema },
    }),
    ({ scope, params, body }) => inWrite(scope, (write) => editOrder(write, params.id, body)),
  );

  api.delete(
    '/orders/:id',
    route('office', 'Delete a draft', { params: byId, response: noContent }),
    ({ scope, params }) => deleteDraft(scope, params.id),
  );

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
};
