import {
  attentionSchema,
  orderDetailSchema,
  orderSchema,
  type Attention,
  type NewOrder,
  type Order,
  type OrderEdit,
  type OrderDetail,
  type OrderListQuery,
} from '@dispatch/domain';
import { api } from '../../../services/api';
import { deleteCall, recordUrl, saveCall, type Saving } from '../common/calls';
import { pagedList, usePagedList } from '../common/paged-list';
import { useLive, type Live, type LiveList } from '../common/use-live';
import { useSaveFrom } from '../common/use-save-once';

export type OrderFilter = Partial<Omit<OrderListQuery, 'cursor' | 'limit'>>;

/** A new order, or the changes to one. The version is that of the order as it was seen. */
type OrderBody = Partial<NewOrder> | Omit<OrderEdit, 'version'>;

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: build.query(
      pagedList(orderSchema, (params: OrderFilter) => ({ url: '/orders', params })),
    ),
    order: build.query<OrderDetail, string>({
      query: (id) => ({ url: recordUrl('orders', id), expect: orderDetailSchema }),
    }),
    attention: build.query<Attention, void>({
      query: () => ({ url: '/attention', expect: attentionSchema }),
    }),
    saveOrder: build.mutation<Order, Saving<OrderBody>>({
      query: (saving) => ({ ...saveCall('orders')(saving), expect: orderSchema }),
    }),
    deleteOrder: build.mutation<unknown, string>({ query: deleteCall('orders') }),
  }),
});

export const { useDeleteOrderMutation } = ordersApi;

export function useOrders(filter: OrderFilter): LiveList<Order> {
  return usePagedList(ordersApi.endpoints.orders, filter);
}

export function useOrder(id: string): Live<OrderDetail> {
  return useLive(ordersApi.useOrderQuery(id));
}

export function useSaveOrder(): (seen: Order | undefined, body: OrderBody) => Promise<Order> {
  return useSaveFrom<OrderBody, Order>(ordersApi.useSaveOrderMutation()[0]);
}

/** Keeps the count up to date. The tabs do this once, for all who show it. */
export function useFollowAttention(): void {
  useLive(ordersApi.useAttentionQuery());
}

/** How many orders need attention. */
export function useAttentionCount(): number {
  return ordersApi.endpoints.attention.useQueryState().data?.count ?? 0;
}
