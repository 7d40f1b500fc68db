import Papa from 'papaparse';
import { markAsText } from '../text-mark';
import type { ColumnType, Listing, Value } from './listing';

/** Without it, Excel does not take a CSV file for UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export async function* writeCsv<Item>({ columns, batches }: Listing<Item>): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + lines([columns.map(({ heading }) => heading)]);
  for await (const batch of batches) {
    yield lines(batch.map((item) => columns.map(({ value, type }) => cell(value(item), type))));
  }
}

function lines(rows: Value[][]): string {
  // A spreadsheet may split at semicolons and tabs as well as at commas.
  const quotes = (value: Value): boolean => /[;\t]/.test(String(value));
  return rows.length > 0 ? `${Papa.unparse(rows, { quotes })}\r\n` : '';
}

function cell(value: Value, type: ColumnType = 'text'): Value {
  return type === 'text' && typeof value === 'string' ? markAsText(value) : value;
}
