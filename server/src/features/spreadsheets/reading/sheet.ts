import { importLimits } from '@dispatch/domain';
import { invalid, Refusal } from '../../../services/refusal';
import { withoutTextMark } from '../text-mark';

export type Cell = string | number | boolean | Date | null;

/** A file's cells, with no row left out, so that rows keep their numbers. */
export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: Cell[][];
}

export const unreadable = (message: string): Refusal => invalid({ file: message });

export function tooManyRows(): Refusal {
  const most = importLimits.rows.toLocaleString('en');
  return new Refusal('too_large', `A file can have at most ${most} rows. Split it in two.`);
}

export function tooManyColumns(): Refusal {
  const most = importLimits.columns;
  return new Refusal('too_large', `A file can have at most ${most} columns. Delete some.`);
}

export function cellText(cell: Cell | undefined): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  return withoutTextMark(String(cell ?? '').trim());
}

export const isFilled = (cell: Cell | undefined): boolean => cellText(cell) !== '';
