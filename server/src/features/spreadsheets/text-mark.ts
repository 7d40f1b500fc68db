// CSV has no types, so a spreadsheet runs "=1+1", and makes a number of "007" and a date of "1-23".
// An apostrophe in front keeps them text.

const FORMULA = /^[=+\-@\t\r]/;
const FIGURE = /^\(?\d[\d.,:/-]*(e\+?\d+|%|\))?$/i;
const MONTH_AND_FIGURE =
  /^(?=.*\d)[\d ./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[\d ./-]*$/i;
const SHORT_WHOLE_NUMBER = /^(0|[1-9]\d{0,10})$/;

function needsMark(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  if (SHORT_WHOLE_NUMBER.test(bare)) return false;
  return [FORMULA, FIGURE, MONTH_AND_FIGURE].some((form) => form.test(bare));
}

export function markAsText(text: string): string {
  return needsMark(text) ? `'${text}` : text;
}

/** A CSV file keeps its marks when it is saved as a workbook, so both are read through this. */
export function withoutTextMark(text: string): string {
  return text.startsWith("'") && needsMark(text) ? text.slice(1) : text;
}
