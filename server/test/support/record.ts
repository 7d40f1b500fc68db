import {
  HOUR,
  isoTime,
  type Container,
  type Order,
  type OrderDetail,
  type Report,
  type TimelineEntry,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { succeeded, type Client } from './client';
import { MORNING, type Yard } from './yard';

export const hour = (count: number) => isoTime(Date.parse(MORNING) + count * HOUR);

export const cancellation = { status: 'cancelled', cancel_reason: 'Not needed' } as const;

/** What drivers and the office do to the record, and what they see of it. */
export function recordKeeping(yard: Yard) {
  const now = () => isoTime(yard.server.now());
  const photo = (fields = {}) => ({ id: randomUUID(), taken_at: now(), ...fields });
  const read = (order: { id: string }): Promise<OrderDetail> => yard.company.readOrder(order);

  /** As a phone sends it: with the work that it showed. */
  const shown = ({ version, site_id, site_address, type, container_type_id }: Order) => ({
    version,
    site_id,
    site_address,
    type,
    container_type_id,
  });
  const completionOf = (job: Order, fields = {}) =>
    yard.company.completionOf(job, { ...shown(job), ...fields });
  const send = (job: { id: string }, action: string, body: object, driver = yard.driver) =>
    driver.call('POST', `/orders/${job.id}/${action}`, {
      action_id: randomUUID(),
      at: now(),
      ...body,
    });

  async function tryRecord(order: { id: string }, fields: object, path = 'record') {
    const { version } = await read(order);
    const body = { action_id: randomUUID(), version, ...fields };
    return yard.admin.call('POST', `/orders/${order.id}/${path}`, body);
  }
  const record = async (order: { id: string }, fields: object): Promise<Order> =>
    succeeded(await tryRecord(order, fields)).order;
  const lastReport = async (order: { id: string }): Promise<Report> =>
    (await read(order)).reports.at(-1)!;

  const inventory = async (): Promise<Container[]> => (await yard.admin.get('/containers')).items;
  const container = async (number: string) =>
    (await inventory()).find((each) => each.number === number)!;

  return {
    photo,
    read,
    completionOf,
    send,
    tryRecord,
    record,
    lastReport,
    container,
    at: (count: number) => yard.server.clock.set(hour(count)),
    complete: (job: Order, fields = {}, driver?: Client) =>
      send(job, 'complete', completionOf(job, fields), driver),
    attempt: (job: Order, fields = {}) =>
      send(job, 'attempt', { ...shown(job), problem: 'Blocked', ...fields }),
    correct: (order: Order, fields: object) => record(order, { reason: 'A slip', ...fields }),
    accept: async (order: Order, fields = {}) =>
      record(order, { report_id: (await lastReport(order)).id, ...fields }),
    preview: async (order: Order, fields: object) =>
      succeeded(await tryRecord(order, fields, 'record/preview')).containers,
    reopen: (order: Order, fields = {}) =>
      yard.company.editOrder(order, { status: 'scheduled', ...fields }),
    /** Another site of the order's customer. */
    nextDoor: ({ customer_id }: Order, address = '2 Next Door') =>
      yard.admin.post('/sites', { customer_id, address }),
    /** Each container's address, or else its state. */
    places: async () =>
      Object.fromEntries(
        (await inventory()).map(({ number, site_address, state }) => [
          number,
          site_address ?? state,
        ]),
      ),
    timeline: async (number: string): Promise<TimelineEntry[]> =>
      (await yard.admin.get(`/containers/${(await container(number)).id}/timeline`)).items,
    search: async (q: string): Promise<number[]> =>
      (await yard.admin.get(`/orders?q=${q}`)).items.map(({ number }: Order) => number),
  };
}

/** The address of the site that orders get unless they name another. */
export const USUAL = '1 Sample Street, Exampleton';
