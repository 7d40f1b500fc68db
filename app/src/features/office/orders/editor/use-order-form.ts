import {
  changedFields,
  isEmpty,
  orderFieldsSchema,
  pastDateErrors,
  scheduleErrors,
  type FieldErrors,
  type Order,
  type OrderFields,
  type Schedule,
} from '@dispatch/domain';
import { Refusal } from '@dispatch/sync';
import { useState } from 'react';
import { useCheckedForm, type CheckedForm } from '../../../../components/form';
import { useCompanyTime } from '../../common/use-company-time';
import { Conflict } from '../../common/use-save-once';
import { newsOf } from '../order-words';
import { useSaveOrder } from '../orders-api';
import { questionBefore, type Question } from './editor-questions';
import {
  differIn,
  mergeEdits,
  partLabels,
  typedValues,
  type Clashes,
  type Part,
  type TypedOrder,
} from './typed-order';

export type Intent = 'save' | 'schedule';

type SaveResult = { kind: 'kept as draft'; order: Order } | { kind: 'stale'; news: string[] };

export interface OrderForm {
  form: CheckedForm<TypedOrder, OrderFields>;
  /** The order as the server last gave it to this form. */
  saved: Order | undefined;
  notice: SaveResult | undefined;
  clashes: Clashes;
  /** Ends a clash, with these values in place of the colleague's. */
  settle: (part: Part, values?: TypedOrder) => void;
  fillIn: (values: TypedOrder) => void;
  /** What has to be confirmed before the last `submit` goes on. */
  question: (Question & { onConfirm: () => Promise<void>; onClose: () => void }) | undefined;
  submit: (intent: Intent) => Promise<void>;
}

export interface EditorStart {
  /** The order to edit. Without one, a new order is made. */
  order?: Order;
  /** What a new order's form opens with. */
  filledIn?: Partial<Order>;
  /** Called when an order that could not be scheduled is kept as a draft. */
  onDraftKept?: (draft: Order) => void;
}

export function useOrderForm(start: EditorStart, onDone: (order: Order) => void): OrderForm {
  const [saved, setSaved] = useState(start.order);
  const [notice, setNotice] = useState<SaveResult>();
  const [clashes, setClashes] = useState<Clashes>({});
  const [asking, setAsking] = useState<{ question: Question; intent: Intent }>();
  const form = useCheckedForm(orderFieldsSchema, typedValues(saved ?? start.filledIn ?? {}));
  const saveOrder = useSaveOrder();
  const { today } = useCompanyTime();

  function fillIn(values: TypedOrder): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof TypedOrder, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  function settle(part: Part, values: TypedOrder = {}): void {
    fillIn(values);
    setClashes(({ [part]: settled, ...others }) => others);
    form.clearErrors('root');
  }

  function reload({ seen, current }: Conflict<Order>): void {
    const theirs = typedValues(current);
    const merged = mergeEdits(typedValues(seen), form.getValues(), theirs);
    form.reset(theirs);
    form.reset(merged.values, { keepDefaultValues: true });
    setSaved(current);
    setClashes(merged.clashes);
    setNotice({ kind: 'stale', news: newsOf(seen, current) });
  }

  /** A clash is also ended by editing its field. Saving past any other would drop what was typed. */
  function requireClashesSettled(): void {
    const open = (Object.keys(clashes) as Part[]).filter(
      (part) => !differIn(part, typedValues(saved ?? {}), form.getValues()),
    );
    if (open.length === 0) return;
    const names = open.map((part) => partLabels[part]).join(', ');
    throw new Error(`Not saved. Choose between their change and yours at: ${names}.`);
  }

  const faultsOf = (values: OrderFields): FieldErrors => ({
    ...pastDateErrors(values.date ?? null, today),
    ...scheduleErrors(values as Schedule),
  });

  async function refuseToSchedule(values: OrderFields, fields: FieldErrors): Promise<never> {
    const isWorthKeeping = saved?.status !== 'cancelled' && !isBlank(values);
    if (isWorthKeeping) keepDraft(await saveOrder(saved, values));
    throw new Refusal({ code: 'invalid', message: 'Not scheduled', fields });
  }

  function keepDraft(draft: Order): void {
    form.reset(typedValues(draft), { keepValues: true, keepIsSubmitted: true });
    setSaved(draft);
    setClashes({});
    setNotice({ kind: 'kept as draft', order: draft });
    start.onDraftKept?.(draft);
  }

  async function write(values: OrderFields, intent: Intent, isConfirmed: boolean): Promise<void> {
    requireClashesSettled();
    setNotice(undefined);
    const faults = intent === 'schedule' ? faultsOf(values) : {};
    if (!isEmpty(faults)) return refuseToSchedule(values, faults);
    // An empty form is not worth an order number.
    if (!saved && isBlank(values)) throw new Error('There is nothing to save yet.');
    const question = saved && questionBefore(saved, changedFields(saved, values));
    if (question && !isConfirmed) return setAsking({ question, intent });
    onDone(
      await saveOrder(saved, intent === 'schedule' ? { ...values, status: 'scheduled' } : values),
    );
  }

  const submit = (intent: Intent, isConfirmed = false): Promise<void> =>
    form.save(async (typed) => {
      const values = typed.type === 'delivery' ? { ...typed, expected_container_id: null } : typed;
      await write(values, intent, isConfirmed).catch((error: unknown) => {
        if (!(error instanceof Conflict)) throw error;
        reload(error as Conflict<Order>);
      });
    });

  const onClose = (): void => setAsking(undefined);
  const question = asking && {
    ...asking.question,
    onClose,
    onConfirm() {
      onClose();
      return submit(asking.intent, true);
    },
  };

  return { form, saved, notice, clashes, settle, fillIn, question, submit };
}

function isBlank(values: OrderFields): boolean {
  return !Object.values(values).some(Boolean);
}
