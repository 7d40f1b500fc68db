// CSV has no types, so a spreadsheet runs "=1+1", and makes a number of "007" and a date of "1-23".
// An apostrophe in front keeps them text.

const FORMULA = /^[=+\-@\t\r]/;
const FIGURE = /^\(?\d[\d.,:/-]*(e\+?\d+|%|\))?$/i;
const SHORT_WHOLE_NUMBER = /^(0|[1-9]\d{0,10})$/;

function needsMark(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || (FIGURE.test(bare) && !SHORT_WHOLE_NUMBER.test(bare));
}

export function markAsText(text: string): string {
  return needsMark(text) ? `'${text}` : text;
}

export function withoutTextMark(text: string): string {
  return text.startsWith("'") && needsMark(text) ? text.slice(1) : text;
}
