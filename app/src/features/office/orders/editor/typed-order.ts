import { changedFields, isEmpty, orderFieldsSchema, type Order } from '@dispatch/domain';
import type { z } from 'zod';

/** An order as the editor's fields hold it. */
export type TypedOrder = z.input<typeof orderFieldsSchema>;

export function typedValues(order: Partial<Order>): TypedOrder {
  return {
    customer_id: order.customer_id ?? null,
    site_id: order.site_id ?? null,
    expected_container_id: order.expected_container_id ?? null,
    type: order.type ?? null,
    container_type_id: order.container_type_id ?? null,
    date: order.date ?? null,
    material: order.material ?? '',
    window_start: order.window_start ?? '',
    window_end: order.window_end ?? '',
    notes: order.notes ?? '',
    price_note: order.price_note ?? '',
  };
}

/** The same work again. Its day and the container that it expects are chosen anew. */
export function repeatOf(order: Order): Partial<Order> {
  return { ...order, date: null, expected_container_id: null };
}

/** Fields that make sense only together, so that a merge takes each part whole from one person. */
const PARTS = {
  place: ['customer_id', 'site_id', 'expected_container_id'],
  type: ['type'],
  container_type_id: ['container_type_id'],
  material: ['material'],
  date: ['date'],
  window: ['window_start', 'window_end'],
  notes: ['notes'],
  price_note: ['price_note'],
} as const satisfies Record<string, (keyof TypedOrder)[]>;

export type Part = keyof typeof PARTS;

export const partLabels: Record<Part, string> = {
  place: 'Customer and site',
  type: 'Order type',
  container_type_id: 'Container type',
  material: 'Material',
  date: 'Date',
  window: 'Time window',
  notes: 'Notes for the driver',
  price_note: 'Price note',
};

export function partOf(values: TypedOrder, part: Part): TypedOrder {
  return Object.fromEntries(PARTS[part].map((field) => [field, values[field]]));
}

/** "8" and "08:00" are one time, and a trailing space is no change. */
export function differIn(part: Part, one: TypedOrder, other: TypedOrder): boolean {
  const tidy = (values: TypedOrder): object =>
    orderFieldsSchema.safeParse(partOf(values, part)).data ?? partOf(values, part);
  return !isEmpty(changedFields(tidy(one), tidy(other)));
}

/** What this user had typed in each part that a colleague has changed too. */
export type Clashes = Partial<Record<Part, TypedOrder>>;

/** Both people's changes. Where they clash the colleague's stand, and the user's are set aside. */
export function mergeEdits(
  before: TypedOrder,
  mine: TypedOrder,
  theirs: TypedOrder,
): { values: TypedOrder; clashes: Clashes } {
  const values = { ...theirs };
  const clashes: Clashes = {};
  for (const part of Object.keys(PARTS) as Part[]) {
    if (!differIn(part, before, mine) || !differIn(part, theirs, mine)) continue;
    if (differIn(part, before, theirs)) clashes[part] = partOf(mine, part);
    else Object.assign(values, partOf(mine, part));
  }
  return { values, clashes };
}
