import {
  IMPORT_FIELDS,
  importFieldLabels,
  importLimits,
  limits,
  type ImportColumn,
  type ImportField,
  type ImportKind,
  type ImportQuery,
} from '@dispatch/domain';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { invalid } from '../../../services/refusal';
import type { Scope } from '../../../services/scope';
import { readCsv } from './csv';
import { findHeader, matchHeadings } from './headings';
import { readRows, withDays, type Rows } from './rows';
import { cellText, isFilled, tooManyColumns, unreadable, type Cell, type Sheet } from './sheet';
import { readXlsx } from './xlsx';

export interface Table extends Rows {
  sheets: string[];
  sheet: string | null;
  heading_row: number;
  columns: ImportColumn[];
}

const ZIP = 'PK\x03\x04';
const OLD_OFFICE_FILE = '\xd0\xcf\x11\xe0';

export async function readTable(
  scope: Scope,
  kind: ImportKind,
  bytes: Buffer,
  query: ImportQuery,
): Promise<Table> {
  const candidates = (await readSheets(kind, bytes, query))
    .filter(({ rows }) => rows.some((row) => row.some(isFilled)))
    .map((sheet) => ({ ...sheet, header: findHeader(kind, sheet.rows) }));
  if (candidates.length === 0) throw unreadable('This file is empty');

  const [sheet, rival] = candidates
    .filter(({ name }) => name === null || name === (query.sheet ?? name))
    .sort((a, b) => b.header.rating - a.header.rating);
  if (!sheet) throw invalid({ sheet: `The workbook has no sheet “${query.sheet}” with data` });

  const heading_row = query.heading_row ?? sheet.header.index + 1;
  const columns = describeColumns(kind, sheet, heading_row - 1, query.columns);
  const sheets = candidates.flatMap(({ name }) => name ?? []);
  const layout = { sheets, sheet: sheet.name, heading_row, columns };
  const [field] = IMPORT_FIELDS[kind];
  const stopWith = (message: string): Table => {
    return { ...layout, rows: [], errors: [{ row: heading_row || 1, field, message }] };
  };
  if (rival?.header.rating === sheet.header.rating) {
    const message = `The sheets “${sheet.name}” and “${rival.name}” look alike. Choose one.`;
    return { ...stopWith(message), sheet: null };
  }
  // To take a record for the headings would lose it.
  if (query.heading_row === undefined && !sheet.header.isKnown) {
    throw invalid({
      heading_row: `No heading like “${importFieldLabels[field]}” was found. Which row has the headings, if any?`,
    });
  }
  if (!columns.some((column) => column.field === field)) {
    return stopWith(
      `No column is headed “${importFieldLabels[field]}”. Choose the one that is it.`,
    );
  }
  // Opening a long file and reading its rows each take a while, so drivers get a turn between them.
  await nextTurn();
  const rows = withDays(scope, readRows(sheet, heading_row - 1, columns, field), query.date_order);
  return { ...layout, ...rows };
}

async function readSheets(kind: ImportKind, bytes: Buffer, query: ImportQuery): Promise<Sheet[]> {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === ZIP) return readXlsx(bytes);
  if (signature === OLD_OFFICE_FILE) {
    throw unreadable('This is an old xls file, or has a password. Save it as plain xlsx or CSV.');
  }
  return [readCsv(bytes, query.encoding, (rows) => findHeader(kind, rows).rating)];
}

function describeColumns(
  kind: ImportKind,
  { rows }: Sheet,
  headerIndex: number,
  chosen: ImportQuery['columns'],
): ImportColumn[] {
  const firstRows = rows.slice(headerIndex + 1, headerIndex + 200);
  const headings =
    rows[headerIndex] ?? Array<Cell>(Math.max(0, ...firstRows.map((row) => row.length))).fill(null);
  if (headings.length > importLimits.columns) throw tooManyColumns();
  const fields = chosen ?? matchHeadings(kind, headings);
  const allowed: readonly ImportField[] = IMPORT_FIELDS[kind];
  const stray = fields.find((field) => field && !allowed.includes(field));
  if (stray) throw invalid({ columns: `An import of ${kind} has no field “${stray}”` });

  return headings.map((heading, column) => {
    const texts = firstRows.map((row) => cellText(row[column])).filter(Boolean);
    // An accent shows whether the encoding is the right one.
    const example = texts.find((text) => /\P{ASCII}/u.test(text)) ?? texts[0] ?? '';
    return {
      heading: cellText(heading).slice(0, limits.nameLength) || `Column ${column + 1}`,
      field: fields[column] ?? null,
      example: example.slice(0, limits.nameLength),
    };
  });
}
