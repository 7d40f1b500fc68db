import { tidyText, type Page } from '@dispatch/domain';
import { z } from 'zod';
import { invalid } from './refusal';

/** A cursor holds the sort key of a page's last row, so a deep page costs no more than the first. */
export type SortKey = readonly (string | number | SortKey)[];

export const textKey = z.string().overwrite(tidyText);

/** `rows` were read with a limit one above the page's, which tells whether more follow. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  sortKey: (row: Item) => SortKey,
): Page<Item> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const next_cursor = last
    ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url')
    : null;
  return { items, next_cursor };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

export function readCursor<Key extends SortKey>(cursor: string, sortKey: z.ZodType<Key>): Key {
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'Use the next_cursor of the previous page' });
  }
}
