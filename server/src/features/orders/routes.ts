import {
  limits,
  newOrderSchema,
  orderListQuerySchema,
  orderSchema,
  pageOf,
} from '@dispatch/domain';
import { byId, noContent, route, type Routes } from '../../http/api';
import { inWrite } from '../../services/scope';
import { addOrder, deleteDraft } from './order-edits';
import { listOrders } from './order-list';

export const orderRoutes: Routes = async (api) => {
  api.get(
    '/orders',
    route('signed-in', 'List or search orders. A driver gets all of their own in one page', {
      querystring: orderListQuerySchema.extend({
        limit: orderListQuerySchema.shape.limit.unwrap().optional(),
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

  api.delete(
    '/orders/:id',
    route('office', 'Delete a draft', { params: byId, response: noContent }),
    ({ scope, params }) => deleteDraft(scope, params.id),
  );
};
