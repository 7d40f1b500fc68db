import { importLimits } from '@dispatch/domain';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { megabytes } from '../../../http/errors';
import { Refusal } from '../../../services/refusal';
import { digitMasks, withDigitsAsShown, type DigitMasks } from './digit-masks';
import { tooManyColumns, tooManyRows, unreadable, type Sheet } from './sheet';

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*?\bt=")e"/g;

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    const masks = digitMasks(asText(parts['xl/styles.xml'] ?? new Uint8Array()));
    for (const [path, part] of Object.entries(parts)) {
      if (path.includes('worksheets/')) parts[path] = prepareSheet(asText(part), masks);
    }
    const sheets = await readWorkbook(new Blob([zipSync(parts, { level: 0 })]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('This file is damaged, or is no xlsx workbook. Save it as xlsx or CSV.');
  }
}

/** A part is never unpacked past the size that it declares, so the declared sizes can be trusted. */
function unpack(bytes: Buffer): Unzipped {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked <= importLimits.unpackedBytes) return true;
      const most = megabytes(importLimits.unpackedBytes);
      throw new Refusal('too_large', `A workbook can unpack to at most ${most}. Save it as CSV.`);
    },
  });
}

const asText = (part: Uint8Array): string =>
  Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1');

/**
 * The reader fills every gap up to the farthest cell, so the limits are checked before it runs. It
 * would also read an error such as #N/A as a blank, so those become text.
 */
function prepareSheet(xml: string, masks: DigitMasks): Uint8Array<ArrayBuffer> {
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    if (Number(row) > importLimits.rows + importLimits.headingRow) throw tooManyRows();
    if (columnNumber(letters) > importLimits.columns) throw tooManyColumns();
  }
  return Buffer.from(withDigitsAsShown(xml, masks).replace(ERROR_CELL, '$1str"'), 'latin1');
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}
