import { companyDay, fields, type DateOrder } from '@dispatch/domain';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { invalid } from '../../../services/refusal';

const TIME_OF_DAY = /[T,\s]+\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** 26-11-23 may as well begin with its year. */
const THREE_PAIRS = /^\d\d-\d\d-\d\d$/;

const PLAIN_FORMS = ['yyyy M d', 'yyyyMMdd', 'do MMMM yy', 'do MMMM y', 'MMMM do yy', 'MMMM do y'];
const FORMS: Record<DateOrder, string[]> = {
  day_first: ['d M yy', 'd M y'],
  month_first: ['M d yy', 'M d y'],
};

interface Setting {
  now: number;
  timeZone: string;
  order?: DateOrder;
}

/** The `YYYY-MM-DD` of each text that is a date. One column spells all its dates in one order. */
export function readDays(texts: string[], setting: Setting): Map<string, string> {
  const readings = [...new Set(texts)].map((text) => {
    const plain = fields.instant.safeParse(text).success
      ? companyDay(Date.parse(text), setting.timeZone)
      : readDay(text, PLAIN_FORMS, setting);
    return {
      text,
      day_first: plain ?? readDay(text, FORMS.day_first, setting),
      month_first: plain ?? readDay(text, FORMS.month_first, setting),
    };
  });
  const order = setting.order ?? provenOrder(readings);
  return new Map(readings.flatMap(({ text, [order]: day }) => (day ? [[text, day]] : [])));
}

function provenOrder(
  readings: ({ text: string } & Record<DateOrder, string | undefined>)[],
): DateOrder {
  const differing = readings.filter(({ day_first, month_first }) => day_first !== month_first);
  const [example] = differing;
  if (!example) return 'day_first';
  const [order, other] = (['day_first', 'month_first'] as const).filter((order) =>
    differing.every((reading) => reading[order]),
  );
  if (order && !other) return order;
  throw invalid({
    date_order: `In dates like ${example.text}, does the day or the month come first?`,
  });
}

function readDay(text: string, forms: string[], { now }: Setting): string | undefined {
  if (THREE_PAIRS.test(text)) return undefined;
  const words = text
    .normalize('NFKC')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s.,/\p{Pd}]+/gu, ' ')
    .trim();
  const date = forms
    .map((form) => parse(words, form, now))
    .find((date) => isValid(date) && date.getFullYear() >= 1970 && date.getFullYear() < 2200);
  return date && lightFormat(date, 'yyyy-MM-dd');
}
