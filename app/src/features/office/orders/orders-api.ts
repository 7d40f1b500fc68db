import {
  isoTime,
  orderDetailSchema,
  orderSchema,
  type NewOrder,
  type Order,
  type OrderChanges,
  type OrderDetail,
  type OrderQuery,
  type Page,
  type Photo,
} from '@dispatch/domain';
import { photoUploadCall } from '@dispatch/sync';
import { currentConnection } from '../../../services/account';
import { api, outcomeOf } from '../../../services/api';
import { camera } from '../../../services/camera';
import { device } from '../../../services/device';
import { deleteCall, paged, recordUrl, saveCall, type Cursor, type Saving } from '../common/calls';
import { useLive, useLiveList, type Live, type LiveList } from '../common/use-live';

export type OrderFilter = Omit<OrderQuery, 'cursor' | 'limit'>;

function uploadPhoto(orderId: string, pickedUri: string): Promise<Photo> {
  return camera.withJpeg(pickedUri, (jpeg) => {
    const connection = currentConnection();
    const photo = { id: device.newId(), taken_at: isoTime(connection.now()) };
    return connection.call(photoUploadCall(orderId, photo, jpeg));
  });
}

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<Page<Order>, OrderFilter, Cursor>(
      paged(orderSchema, (params) => ({ url: '/orders', params })),
    ),
    order: build.query<OrderDetail, string>({
      query: (id) => ({ url: recordUrl('orders', id), expect: orderDetailSchema }),
    }),
    saveOrder: build.mutation<Order, Saving<NewOrder | OrderChanges>>({
      query: (saving) => ({ ...saveCall('orders')(saving), expect: orderSchema }),
    }),
    deleteOrder: build.mutation<unknown, string>({ query: deleteCall('orders') }),
    changeReport: build.mutation<unknown, Required<Saving<{ handled: boolean }>>>({
      query: saveCall('reports'),
    }),
    addPhoto: build.mutation<Photo, { orderId: string; pickedUri: string }>({
      queryFn: ({ orderId, pickedUri }) => outcomeOf(uploadPhoto(orderId, pickedUri)),
    }),
  }),
});

export const {
  useSaveOrderMutation,
  useDeleteOrderMutation,
  useChangeReportMutation,
  useAddPhotoMutation,
} = ordersApi;

export function useOrders(filter: OrderFilter): LiveList<Order> {
  return useLiveList(ordersApi.useOrdersInfiniteQuery(filter));
}

export function useOrder(id: string): Live<OrderDetail> {
  return useLive(ordersApi.useOrderQuery(id));
}

/** Changes an order as it stands on screen. The server refuses if it has moved on since. */
export function useChangeOrder(
  order: Order,
): (changes: Omit<OrderChanges, 'version'>) => Promise<Order> {
  const [saveOrder] = useSaveOrderMutation();
  return (changes) =>
    saveOrder({ id: order.id, body: { ...changes, version: order.version } }).unwrap();
}
