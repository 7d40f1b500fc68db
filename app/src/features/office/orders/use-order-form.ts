import {
  changedFields,
  isEmpty,
  orderFieldsSchema,
  pastDateErrors,
  scheduleErrors,
  type Order,
  type OrderFields,
  type Schedule,
} from '@dispatch/domain';
import { Refusal } from '@dispatch/sync';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { useCheckedForm, type CheckedForm } from '../../../components/form';
import { device } from '../../../services/device';
import { failureOf } from '../../../services/failure';
import { useCompanyTime } from '../common/use-company-time';
import { useSaveOrderMutation } from './orders-api';

const VERSION_AS_CREATED = 1;

type Typed = z.input<typeof orderFieldsSchema>;

export type Intent = 'save' | 'schedule';

export type SaveResult =
  { kind: 'kept as draft'; order: Order } | { kind: 'stale'; order: Order; before: Order };

interface OrderForm {
  form: CheckedForm<Typed, OrderFields>;
  /** The order as the server last gave it to this form. */
  saved: Order | undefined;
  notice: SaveResult | undefined;
  submit: (intent: Intent) => Promise<void>;
}

function typedValues(order: Partial<Order>): Typed {
  return {
    customer_id: order.customer_id ?? null,
    site_id: order.site_id ?? null,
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

export function useOrderForm(
  start: { order?: Order; customerId?: string },
  onDone: (order: Order) => void,
): OrderForm {
  const [saved, setSaved] = useState(start.order);
  const [id] = useState(() => start.order?.id ?? device.newId());
  const firstSent = useRef<OrderFields>(undefined);
  const [notice, setNotice] = useState<SaveResult>();
  const form = useCheckedForm(
    orderFieldsSchema,
    typedValues(saved ?? { customer_id: start.customerId }),
  );
  const [saveOrder] = useSaveOrderMutation();
  const { today } = useCompanyTime();

  /** Puts the other person's changes into the form, except where this user has typed. */
  function reload(before: Order, order: Order): void {
    const typed = changedFields(typedValues(before), form.getValues());
    form.reset(typedValues(order));
    form.reset({ ...typedValues(order), ...typed }, { keepDefaultValues: true });
    setSaved(order);
    setNotice({ kind: 'stale', order, before });
  }

  /** Resolves with nothing if the order had changed meanwhile. */
  async function change(
    order: Order,
    values: OrderFields,
    status?: 'scheduled',
  ): Promise<Order | undefined> {
    const body = { ...changedFields(order, values), status, version: order.version };
    try {
      return await saveOrder({ id, body }).unwrap();
    } catch (error) {
      const { code, order: current } = failureOf(error);
      if (code !== 'stale' || !current) throw error;
      reload(order, current);
    }
  }

  async function write(values: OrderFields, status?: 'scheduled'): Promise<Order | undefined> {
    if (saved) return change(saved, values, status);
    firstSent.current ??= values;
    const order = await saveOrder({ body: { ...values, id, status: status ?? 'draft' } }).unwrap();
    // After a lost reply this is what an earlier try created, and the form may have moved on since.
    const isAsWanted =
      isEmpty(changedFields(order, values)) && !(status && order.status === 'draft');
    if (isAsWanted) return order;
    if (order.version === VERSION_AS_CREATED) return change(order, values, status);
    reload({ ...order, ...firstSent.current }, order);
  }

  async function schedule(values: OrderFields): Promise<Order | undefined> {
    const fields = {
      ...pastDateErrors(values.date ?? null, today),
      ...scheduleErrors(values as Schedule),
    };
    if (isEmpty(fields)) return write(values, 'scheduled');
    // What was typed is worth a draft, but an empty form is not worth an order number.
    const isWorthKeeping = saved?.status !== 'cancelled' && Object.values(values).some(Boolean);
    const draft = isWorthKeeping && (await write(values));
    if (draft) {
      form.reset(typedValues(draft), { keepValues: true, keepIsSubmitted: true });
      setSaved(draft);
      setNotice({ kind: 'kept as draft', order: draft });
    }
    throw new Refusal({ code: 'invalid', message: 'Not scheduled', fields });
  }

  const submit: OrderForm['submit'] = (intent) =>
    form.save(async (values) => {
      setNotice(undefined);
      const order = await (intent === 'schedule' ? schedule(values) : write(values));
      if (order) onDone(order);
    });

  return { form, saved, notice, submit };
}
