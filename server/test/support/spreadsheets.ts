import type { ImportKind, ImportResult } from '@dispatch/domain';
import excel from 'exceljs';
import Papa from 'papaparse';
import { succeeded, type Call, type Client } from './client';

export function importCall(kind: ImportKind, file: string | Buffer, query = ''): Call {
  const boundary = 'boundary-of-the-test-form';
  const head = `--${boundary}\r\ncontent-disposition: form-data; name="file"; filename="list.csv"\r\n\r\n`;
  return {
    method: 'POST',
    url: `/imports/${kind}?${query}`,
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    payload: Buffer.concat(
      [head, file, `\r\n--${boundary}--\r\n`].map((part) => Buffer.from(part)),
    ),
  };
}

export async function importFile(
  client: Client,
  kind: ImportKind,
  file: string | Buffer,
  query = '',
): Promise<ImportResult> {
  return succeeded(await client.send(importCall(kind, file, query)));
}

export async function exported(client: Client, name: string): Promise<Buffer> {
  const reply = await client.call('GET', `/exports/${name}`);
  if (reply.status !== 200) throw new Error(`The export failed: ${reply.status} ${reply.bytes}`);
  return reply.bytes;
}

export function csvRows(file: Buffer): Record<string, string>[] {
  const options = { header: true, delimiter: ',', skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(file.toString(), options).data;
}

/** The company's customers or containers, each as a line of its CSV export's cells. */
export async function recordsOf(client: Client, kind: ImportKind): Promise<string[]> {
  return csvRows(await exported(client, `${kind}.csv`)).map((row) => Object.values(row).join('|'));
}

export async function workbookOf(
  sheets: Record<string, unknown[][]>,
  adjust?: (workbook: excel.Workbook) => void,
): Promise<Buffer> {
  const workbook = new excel.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  adjust?.(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export const placesOf = ({ errors }: ImportResult): string[] =>
  errors.map(({ row, column }) => `${row} ${column}`);
