import {
  importLimits,
  tidyText,
  type DateOrder,
  type ImportColumn,
  type ImportField,
} from '@dispatch/domain';
import type { Scope } from '../../../services/scope';
import { readDays } from './days';
import { cellText, isFilled, tooManyRows, type Cell, type Sheet } from './sheet';

/** Something to say about one cell. */
export interface Note {
  row: number;
  field: ImportField;
  message: string;
}

/** A row's filled cells, by what they are taken as. */
export type TableRow = { row: number } & Partial<Record<ImportField, string>>;

export interface Rows {
  /** Leaves out blank rows, and those that `errors` names. */
  rows: TableRow[];
  errors: Note[];
}

export function readRows(
  sheet: Sheet,
  headerIndex: number,
  columns: ImportColumn[],
  firstField: ImportField,
): Rows {
  const headings = sheet.rows[headerIndex] ?? [];
  const repeatsHeadings = (cells: Cell[]): boolean =>
    headerIndex >= 0 &&
    headings.every((heading, column) => cellText(heading) === cellText(cells[column]));
  const rows: TableRow[] = [];
  const errors: Note[] = [];
  let filledRows = 0;

  for (const [index, cells] of sheet.rows.entries()) {
    if (index <= headerIndex || !cells.some(isFilled) || repeatsHeadings(cells)) continue;
    if (++filledRows > importLimits.rows) throw tooManyRows();
    const row: TableRow = { row: index + 1 };
    const errorsBefore = errors.length;
    if (cells.slice(columns.length).some(isFilled)) {
      const message = 'This row has more cells than headings. Put text with a separator in quotes.';
      errors.push({ row: row.row, field: firstField, message });
    }
    for (const [column, { field }] of columns.entries()) {
      const cell = cells[column] ?? null;
      const text = field && tidyText(cellText(cell));
      if (!text) continue;
      const message = damageOf(cell, text, field);
      if (message) errors.push({ row: row.row, field, message });
      row[field] = row[field] ? `${row[field]} ${text}` : text;
    }
    const saysSomething = columns.some(({ field }) => field && row[field]);
    if (saysSomething && errors.length === errorsBefore) rows.push(row);
  }
  return { rows, errors };
}

/** What spreadsheets do to a value, so that it is no longer the one that was typed or is shown. */
function damageOf(cell: Cell, text: string, field: ImportField): string | undefined {
  const asText = 'Format the column as text, and enter it again.';
  if (/^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/.test(text)) return `The cell holds the error ${text}`;
  if (text.includes('\uFFFD')) return `A letter of “${text}” was lost when the file was saved`;
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) return `${text} has lost its digits. ${asText}`;
  if (cell instanceof Date && field !== 'on_site_since') {
    return `The spreadsheet has made a date of this. ${asText}`;
  }
  return undefined;
}

/** Spells every date as `YYYY-MM-DD`. */
export function withDays({ now, company }: Scope, read: Rows, order?: DateOrder): Rows {
  const texts = read.rows.flatMap(({ on_site_since }) => on_site_since ?? []);
  const days = readDays(texts, { now, timeZone: company.time_zone, order });
  const errors = [...read.errors];
  const rows = read.rows.flatMap((row) => {
    const text = row.on_site_since;
    if (!text) return row;
    if (days.has(text)) return { ...row, on_site_since: days.get(text) };
    const message = /^\d{5}([.,]\d+)?$/.test(text)
      ? `${text} is a number, not a date. Format the column as dates.`
      : `“${text}” is not a date that can be read. Write it as YYYY-MM-DD.`;
    errors.push({ row: row.row, field: 'on_site_since', message });
    return [];
  });
  return { rows, errors };
}
