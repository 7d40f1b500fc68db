import { encodingLabels, importLimits, type Encoding } from '@dispatch/domain';
import Papa from 'papaparse';
import { invalid } from '../../../services/refusal';
import { isFilled, tooManyRows, unreadable, type Cell, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];

/**
 * Papa's own choice of separator is misled by a title, and by commas in addresses. So `rate` says
 * which separator makes the best headings.
 */
export function readCsv(
  bytes: Buffer,
  encoding: Encoding,
  rate: (rows: Cell[][]) => number,
): Sheet {
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
  const ratings = SEPARATORS.map((delimiter) =>
    rate(
      Papa.parse<string[]>(text, { delimiter, preview: importLimits.headingRow, fastMode: false })
        .data,
    ),
  );
  const separator = SEPARATORS[ratings.indexOf(Math.max(...ratings))] ?? ',';
  return { name: null, rows: parse(text, separator) };
}

function decode(bytes: Buffer, encoding: Encoding): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // Unless it streams, Node 20 reads windows-1252 as Latin-1, which has no € and no ’.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw invalid({
      encoding: `This file's encoding is not ${encodingLabels[encoding]}. Choose the encoding that it was saved with, or save it as xlsx or “CSV UTF-8”.`,
    });
  }
}

function parse(text: string, delimiter: string): string[][] {
  // Papa takes a quote for text if a space stands before it.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const rows: string[][] = [];
  Papa.parse<string[]>(text.replace(quotedCell, '$1$2'), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) {
        throw unreadable(`Row ${rows.length + 1} has a quotation mark (") too many or too few`);
      }
      if (rows.length < importLimits.rows + importLimits.headingRow) rows.push(data);
      else if (data.some(isFilled)) throw tooManyRows();
    },
  });
  return rows;
}
