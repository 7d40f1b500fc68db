import type { ExportFormat } from '@dispatch/domain';
import { PassThrough, Readable } from 'node:stream';
import Papa from 'papaparse';
import { markAsText } from '../text-mark';
import type { ColumnType, Listing, Value } from './listing';

/** Without it, Excel does not take a CSV file for UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const NUMBER_FORMATS: Record<ColumnType, string> = {
  text: '@',
  number: '0',
  day: 'yyyy-mm-dd',
  time: 'yyyy-mm-dd hh:mm',
};

export function writeListing<Item>(listing: Listing<Item>, format: ExportFormat): Readable {
  if (format === 'csv') return Readable.from(csvLines(listing), { objectMode: false });
  const stream = new PassThrough();
  writeWorkbook(listing, stream).catch((error: Error) => stream.destroy(error));
  return stream;
}

async function* csvLines<Item>({ columns, batches }: Listing<Item>): AsyncGenerator<string> {
  const lines = (rows: Value[][]): string => (rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '');
  yield BYTE_ORDER_MARK + lines([columns.map(({ heading }) => heading)]);
  for await (const batch of batches) {
    yield lines(batch.map((item) => columns.map(({ value, type }) => csvCell(value(item), type))));
  }
}

function csvCell(value: Value, type: ColumnType = 'text'): Value {
  return type === 'text' && typeof value === 'string' ? markAsText(value) : value;
}

async function writeWorkbook<Item>(listing: Listing<Item>, stream: PassThrough): Promise<void> {
  const { title, columns, batches } = listing;
  // It takes 25 MB to load, which a server that exports nothing is spared.
  const { default: excel } = await import('exceljs');
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  const sheet = workbook.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ heading, width, type = 'text' }) => ({
    header: heading,
    width,
    style: { numFmt: NUMBER_FORMATS[type] },
  }));
  sheet.getRow(1).font = { bold: true };
  for await (const batch of batches) {
    if (stream.destroyed) return;
    for (const item of batch) {
      const row = sheet.addRow(columns.map(({ value, type }) => workbookCell(value(item), type)));
      // The writer knows a style by its identity, and would work out each cell's copy anew.
      row.eachCell({ includeEmpty: true }, (cell, column) => {
        cell.style = sheet.getColumn(column).style;
      });
      row.commit();
    }
  }
  await workbook.commit();
}

function workbookCell(value: Value, type: ColumnType = 'text'): Value | Date {
  if (!value || type === 'text' || type === 'number') return value;
  return new Date(type === 'day' ? value : `${String(value).replace(' ', 'T')}Z`);
}
