import { DAY } from '@dispatch/domain';
import { Zip, ZipDeflate } from 'fflate';
import { markAsText } from '../text-mark';
import type { Column, ColumnType, Listing, Value } from './listing';
import { NAMESPACE, partsAround, SHEET_PATH, STYLES, XML_DECLARATION } from './xlsx-parts';

/** A spreadsheet counts days from here. */
const DAY_ZERO = Date.UTC(1899, 11, 30);

/**
 * Packs each batch as the download asks for it. Libraries that write workbooks keep an object for
 * each cell, which takes a year of work past the server's memory target.
 */
export async function* writeXlsx<Item>(listing: Listing<Item>): AsyncGenerator<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  const parts = { ...partsAround(listing.title), [SHEET_PATH]: sheetXml(listing) };
  for (const [path, content] of Object.entries<string | AsyncIterable<string>>(parts)) {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    part.push(Buffer.from(XML_DECLARATION));
    for await (const xml of typeof content === 'string' ? [content] : content) {
      part.push(Buffer.from(xml));
      yield* packed.splice(0);
    }
    part.push(new Uint8Array(), true);
  }
  zip.end();
  yield* packed;
}

async function* sheetXml<Item>({ columns, batches }: Listing<Item>): AsyncGenerator<string> {
  let row = 0;
  const rowXml = (cellAt: (place: string, column: Column<Item>) => string): string => {
    row++;
    const cells = columns.map((column, index) => cellAt(`${columnName(index)}${row}`, column));
    return `<row r="${row}">${cells.join('')}</row>`;
  };
  // A column's style also keeps what is typed into it later as text.
  const widths = columns.map(
    ({ width, type = 'text' }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${STYLES[type]}" customWidth="1"/>`,
  );
  yield `<worksheet ${NAMESPACE}><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>`;
  yield rowXml((place, { heading }) => cellXml(place, heading, 'heading'));
  for await (const batch of batches) {
    yield batch
      .map((item) => rowXml((place, { value, type }) => cellXml(place, value(item), type)))
      .join('');
  }
  yield '</sheetData></worksheet>';
}

function columnName(index: number): string {
  const before = index < 26 ? '' : columnName(Math.floor(index / 26) - 1);
  return before + String.fromCharCode(65 + (index % 26));
}

function cellXml(place: string, value: Value, type: ColumnType | 'heading' = 'text'): string {
  const text = String(value ?? '');
  if (!text) return '';
  const start = `<c r="${place}" s="${STYLES[type]}"`;
  if (type === 'number') return `${start}><v>${text}</v></c>`;
  if (type === 'day' || type === 'time') {
    const time = Date.parse(type === 'day' ? text : `${text.replace(' ', 'T')}Z`);
    return `${start}><v>${(time - DAY_ZERO) / DAY}</v></c>`;
  }
  // Only an apostrophe that the import would take for a mark needs one here.
  const kept = text.startsWith("'") ? markAsText(text) : text;
  return `${start} t="inlineStr"><is><t>${escaped(kept)}</t></is></c>`;
}

/** One character that XML forbids would make the whole workbook unreadable. */
function escaped(text: string): string {
  return text
    .replace(/[^\t\n -\uFFFD]/g, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}
