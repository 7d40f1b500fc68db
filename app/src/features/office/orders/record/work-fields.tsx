import {
  companyInstant,
  fields,
  isoTime,
  SLOTS_OF,
  type OrderType,
  type Slot,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { z } from 'zod';
import { FormTime } from '../../../../components/date-pickers';
import { inputKinds } from '../../../../components/input-kinds';
import { FormText } from '../../../../components/text-field';
import { useSignedIn } from '../../../account/use-account';
import { DateField } from '../../common/date-field';

/** Which numbers an order needs is the server's to say, at the field. */
export const numbersSchema = z.object({
  placed_number: fields.blankable(fields.containerNumber),
  collected_number: fields.blankable(fields.containerNumber),
});

/** The time is named `at`, as in the request, so that the server's complaint about it shows there. */
export const workSchema = numbersSchema.extend({
  weight_note: fields.optionalLine,
  day: z.string().min(1, 'Choose the day of the work').pipe(fields.day),
  at: z.string().trim().min(1, 'Enter the time of the work').pipe(fields.timeOfDay),
});

const slotLabels: Record<Slot, string> = {
  placed: 'Container placed',
  collected: 'Container collected',
};

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
}

export function NumberFields<Values extends FieldValues>({
  control,
  type,
  expected,
}: Props<Values> & {
  type: OrderType | null | undefined;
  expected?: string | null;
}): ReactElement[] {
  return (type ? SLOTS_OF[type] : []).map((slot) => (
    <FormText
      key={slot}
      {...inputKinds.containerNumber}
      control={control}
      name={`${slot}_number` as Path<Values>}
      label={slotLabels[slot]}
      hint={slot === 'collected' && expected ? `${expected} was expected` : undefined}
      selectTextOnFocus
    />
  ));
}

export function TimeFields<Values extends FieldValues>({ control }: Props<Values>): ReactElement {
  return (
    <>
      <DateField control={control} name={'day' as Path<Values>} looking="back" />
      <FormTime control={control} name={'at' as Path<Values>} label="Time" />
    </>
  );
}

/** A day and a time on the company's clock, as a request names them. */
export function useInstantOf(): (day: string, time: string) => string {
  const { time_zone } = useSignedIn().company;
  return (day, time) => isoTime(companyInstant(day, time, time_zone));
}
