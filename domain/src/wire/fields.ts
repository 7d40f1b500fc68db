import { z } from 'zod';
import { isTimeZone } from '../calendar';
import { limits } from '../limits';
import { tidyContainerNumber, tidyLine, tidyText } from '../text';

type Typed<Output> = z.ZodType<Output, string>;
type Blankable<Output> = z.ZodOptional<z.ZodType<Output | null, string | null>>;

const atMost = (length: number): string => `Use at most ${length} characters`;

/** One line of required text. */
export function line(missing: string, length: number = limits.nameLength): Typed<string> {
  return z.string(missing).overwrite(tidyLine).min(1, missing).max(length, atMost(length));
}

/** Required text that may run over several lines. */
export function paragraph(missing: string): Typed<string> {
  const length = limits.noteLength;
  return z.string(missing).overwrite(tidyText).min(1, missing).max(length, atMost(length));
}

/** Left out means unchanged; null, or a field left blank, means none. */
export function blankable<Output>(field: Typed<Output>): Blankable<Output> {
  return z
    .string()
    .nullable()
    .transform((typed) => (typed && tidyText(typed) ? typed : null))
    .pipe(field.nullable())
    .optional();
}

export const id = z.guid('Choose one from the list').toLowerCase();

/** An id that the client makes for a new record, so that sending it again adds no second one. */
export const ownId = z.guid('Send a UUID').toLowerCase().optional();

export const optionalLine = blankable(line('Enter some text'));

export const optionalNote = blankable(paragraph('Enter some text'));

export const email = line('Enter an e-mail address', 254).pipe(
  z
    .string()
    .toLowerCase()
    .regex(
      /^[^\s@<>,;:"()[\]\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u,
      'Enter a valid e-mail address',
    ),
);

export const phone = blankable(line('Enter a phone number', 40));

/** Not trimmed, but one spelling of each accent, since keyboards differ in how they compose them. */
export const password = z
  .string('Enter a password')
  .normalize('NFKC')
  .min(1, 'Enter a password')
  .max(limits.passwordMaxLength, atMost(limits.passwordMaxLength));

export const newPassword = password.min(
  limits.passwordMinLength,
  `Use at least ${limits.passwordMinLength} characters`,
);

export const secretToken = z.string('The link is incomplete').trim().min(1).max(500);

export const containerNumber = z
  .string('Enter a container number')
  .overwrite(tidyContainerNumber)
  .min(1, 'Enter a container number')
  .max(limits.containerNumberLength, atMost(limits.containerNumberLength));

export const day = z.string('Choose a date').trim().pipe(z.iso.date('Enter a date as YYYY-MM-DD'));

const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2}))? ?(am|pm)?$/i;

/** "8", "0800", "8.30" and "2pm" as HH:MM. Anything else is left for the check to refuse. */
function tidyTime(typed: string): string {
  const [, hours, minutes = '00', half] = TYPED_TIME.exec(tidyLine(typed.normalize('NFKC'))) ?? [];
  if (!hours || (half && (Number(hours) < 1 || Number(hours) > 12))) return typed;
  const hour = half ? (Number(hours) % 12) + (/pm/i.test(half) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export const timeOfDay = z
  .string()
  .overwrite(tidyTime)
  .pipe(z.iso.time({ precision: -1, error: 'Enter a time as HH:MM' }));

/** A client's time, in any offset. Times in replies are always UTC. */
export const instant = z.iso.datetime({ offset: true, error: 'Enter a time in ISO 8601 form' });

export const timeZone = line('Choose a time zone').refine(
  isTimeZone,
  'Choose a time zone such as Europe/Berlin',
);

/** A JSON number, or one as typed with a decimal point or comma. */
export function decimal(invalid: string): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()], invalid)
    .transform((typed) => String(typed).trim().replace(',', '.'))
    .pipe(z.string().regex(/^-?\d+(\.\d+)?$/, invalid))
    .transform(Number);
}

export const counter = z.int32().nonnegative();

export const searchText = z.string().overwrite(tidyLine).max(limits.nameLength);
