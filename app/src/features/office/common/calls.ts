import { pageOf, type Page } from '@dispatch/domain';
import type { Call } from '@dispatch/sync';
import type { z } from 'zod';

/** An id may come from the address bar, so it must not be able to name another path. */
export function recordUrl(collection: string, id: string): string {
  return `/${collection}/${encodeURIComponent(id)}`;
}

/** A record to change, or without an id, one to create. */
export interface Saving<Body> {
  id?: string;
  body: Body;
}

export function saveCall(collection: string): (saving: Saving<object>) => Call {
  return ({ id, body }) =>
    id
      ? { method: 'PATCH', url: recordUrl(collection, id), body }
      : { method: 'POST', url: `/${collection}`, body };
}

export function deleteCall(collection: string): (id: string) => Call {
  return (id) => ({ method: 'DELETE', url: recordUrl(collection, id) });
}

export type Cursor = string | null;

interface PagedEndpoint<Item, Filter> {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam: (page: Page<Item>) => Cursor;
  };
  query: (request: { queryArg: Filter; pageParam: Cursor }) => Call<Page<Item>>;
}

/** The definition of a list that the server hands out a page at a time. */
export function paged<Item, Filter>(
  item: z.ZodType<Item>,
  request: (filter: Filter) => { url: string; params?: object },
): PagedEndpoint<Item, Filter> {
  const expect = pageOf(item);
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next_cursor },
    query({ queryArg, pageParam }) {
      const { url, params } = request(queryArg);
      return { url, params: { ...params, cursor: pageParam }, expect };
    },
  };
}
