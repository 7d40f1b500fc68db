import type { Order } from '@dispatch/domain';
import { useRef } from 'react';
import { device } from '../../../../services/device';
import { recordApi, type Entry } from './record-api';

/** Adds to an order's record, once however often the same entry is sent. */
export function useRecord(): (order: Order, entry: Entry) => Promise<Order> {
  const [record] = recordApi.useRecordMutation();
  const actionIds = useRef(new Map<string, string>());

  return async ({ id, version }, entry) => {
    // A repeated id gets its first outcome, so an entry that was edited since needs its own.
    const content = JSON.stringify(entry);
    const action_id = actionIds.current.get(content) ?? device.newId();
    actionIds.current.set(content, action_id);
    const { order } = await record({ id, body: { ...entry, action_id, version } }).unwrap();
    return order;
  };
}
