import { inBatches } from '../batches';

/**
 * A day is `YYYY-MM-DD`. A time is `YYYY-MM-DD HH:MM` on the company's clock, since a spreadsheet
 * knows no time zones.
 */
export type ColumnType = 'text' | 'number' | 'day' | 'time';

export type Value = string | number | null | undefined;

export interface Column<Item> {
  heading: string;
  /** In characters. */
  width: number;
  type?: ColumnType;
  value: (item: Item) => Value;
}

/** What an export holds. It is read a batch at a time, so that its size costs no memory. */
export interface Listing<Item> {
  title: string;
  columns: Column<Item>[];
  batches: AsyncIterable<Item[]>;
}

/** Few enough to be freed as short-lived memory. */
const BATCH_ROWS = 100;

export const yesOrNo = (value: boolean | number | null): string => (value ? 'Yes' : 'No');

/**
 * Reads the records that were chosen and sorted beforehand. Unlike paging, this lists none twice
 * and skips none that is edited meanwhile, and it holds no transaction open for a slow download.
 */
export async function* readInOrder<Item extends { id: string }>(
  sorted: { id: string }[],
  read: (ids: string[]) => Promise<Item[]>,
): AsyncGenerator<Item[]> {
  for await (const batch of inBatches(sorted, BATCH_ROWS)) {
    const places = new Map(batch.map(({ id }, place) => [id, place]));
    const placeOf = ({ id }: Item): number => places.get(id) ?? 0;
    yield (await read([...places.keys()])).sort((a, b) => placeOf(a) - placeOf(b));
  }
}
