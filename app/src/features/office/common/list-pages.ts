import { limits, type Page } from '@dispatch/domain';

type Cursor = string | null;

export interface StoredPage<Item> extends Page<Item> {
  /** What it was asked for with. */
  cursor: Cursor;
  limit: number;
  /** The records may have changed since it was read. */
  isOutdated: boolean;
}

/** One request, whose reply takes the place of `count` pages from `index`. */
export interface PageRead {
  index: number;
  count: number;
  cursor: Cursor;
  limit?: number;
  /** The records may have changed, so all other pages are outdated by it. */
  isRefresh?: boolean;
}

/** The positions of the first and last rows on screen. */
export interface ListView {
  first: number;
  last: number;
}

/** A row that has moved stands in two pages until both are read again. The fresher one has it. */
export function itemsOf<Item extends { id: string }>(pages: StoredPage<Item>[]): Item[] {
  const shown = new Map<string, Item>();
  for (const { items, isOutdated } of pages) {
    for (const item of items) if (!isOutdated || !shown.has(item.id)) shown.set(item.id, item);
  }
  return pages.flatMap(({ items }) => items.filter((item) => shown.get(item.id) === item));
}

export function withPage<Item>(
  stored: StoredPage<Item>[],
  fresh: StoredPage<Item>[],
  { index, count, isRefresh }: PageRead,
): StoredPage<Item>[] {
  const others = isRefresh ? stored.map((page) => ({ ...page, isOutdated: true })) : stored;
  const after = fresh.at(-1)?.next_cursor ? others.slice(index + count) : [];
  return [...others.slice(0, index), ...fresh, ...after];
}

/** The positions of the pages on screen. A list that does not say what it shows, shows all. */
export function pagesInView(pages: StoredPage<unknown>[], view: ListView | undefined): number[] {
  let end = 0;
  return pages.flatMap(({ items }, index) => {
    const start = end;
    end += items.length;
    const isLast = index === pages.length - 1;
    return !view || (start <= view.last && (view.first < end || isLast)) ? index : [];
  });
}

/** Reads as many of these neighbouring pages again as one request can hold. */
export function readOf(pages: StoredPage<unknown>[], positions: number[]): PageRead {
  const [index = 0] = positions;
  let [count, limit] = [0, 0];
  for (const page of pages.slice(index, index + Math.max(1, positions.length))) {
    if (limit + page.limit > limits.maxPageSize) break;
    count++;
    limit += page.limit;
  }
  return { index, count, limit, cursor: pages[index - 1]?.next_cursor ?? null };
}

/** What is still to be read: a page in view that is out of date, or else the one that is wanted. */
export function nextRead(
  pages: StoredPage<unknown>[],
  view: ListView | undefined,
  wantedCursor: string | undefined,
): PageRead | undefined {
  const inView = pagesInView(pages, view);
  const firstDue = inView.findIndex(
    (index) =>
      pages[index]?.isOutdated || pages[index]?.cursor !== (pages[index - 1]?.next_cursor ?? null),
  );
  if (firstDue >= 0) return readOf(pages, inView.slice(firstDue));
  const isWanted = wantedCursor && wantedCursor === pages.at(-1)?.next_cursor;
  return isWanted ? { index: pages.length, count: 0, cursor: wantedCursor } : undefined;
}
