import { limits, pageOf, type Page } from '@dispatch/domain';
import type { Call } from '@dispatch/sync';
import { useIsFocused } from '@react-navigation/native';
import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import type { z } from 'zod';
import {
  itemsOf,
  nextRead,
  pagesInView,
  readOf,
  withPage,
  type ListView,
  type PageRead,
  type StoredPage,
} from './list-pages';
import { useLive, type LiveList, type Query } from './use-live';

interface Request<Filter> {
  filter: Filter;
  /** Left out, the list is being opened. */
  read?: PageRead;
}

const OPENING: PageRead = { index: 0, count: 1, cursor: null, isRefresh: true };

interface Definition<Item, Filter> {
  query: (request: Request<Filter>) => Call<Page<Item>>;
  transformResponse: (page: unknown, meta: unknown, request: Request<Filter>) => StoredPage<Item>[];
  serializeQueryArgs: (context: { queryArgs: Request<Filter> }) => object;
  merge: (
    stored: StoredPage<Item>[],
    fresh: StoredPage<Item>[],
    context: { arg: Request<Filter> },
  ) => StoredPage<Item>[];
}

/** The endpoint of a list that the server hands out a page at a time. Each filter has its pages. */
export function pagedList<Item, Filter = void>(
  item: z.ZodType<Item>,
  call: (filter: Filter) => { url: string; params?: object },
  pageSize: number = limits.pageSize,
): Definition<Item, Filter> {
  const expect = pageOf(item);
  return {
    query({ filter, read: { cursor, limit = pageSize } = OPENING }) {
      const { url, params } = call(filter);
      return { url, params: { ...params, cursor, limit }, expect };
    },
    transformResponse: (page, _, { read: { cursor, limit = pageSize } = OPENING }) => [
      { ...(page as Page<Item>), cursor, limit, isOutdated: false },
    ],
    serializeQueryArgs: ({ queryArgs: { filter } }) => ({ filter }),
    merge: (stored, fresh, { arg }) => withPage(stored, fresh, arg.read ?? OPENING),
  };
}

interface Endpoint<Item, Filter> {
  Types: { ResultType: StoredPage<Item>[]; QueryArg: Request<Filter> };
  useQuery(request: Request<NoInfer<Filter>>): Query<StoredPage<NoInfer<Item>>[]>;
  initiate(
    request: Request<Filter>,
    options: { subscribe: false; forceRefetch: true },
  ): ThunkAction<PromiseLike<unknown>, never, unknown, UnknownAction>;
}

/**
 * Keeps a list up to date. A change costs one request however far it was scrolled: the pages in view
 * are read again at once, and the others when they come into view.
 */
export function usePagedList<Item extends { id: string }, Filter>(
  endpoint: Endpoint<Item, Filter>,
  filter: NoInfer<Filter>,
): LiveList<Item> {
  const dispatch = useDispatch<ThunkDispatch<never, unknown, UnknownAction>>();
  const query = endpoint.useQuery({ filter });
  const pages = query.currentData;
  const [view, setView] = useState<ListView>();
  const [wantedCursor, setWantedCursor] = useState<string>();

  const latest = useRef({ filter, pages, view });
  useEffect(() => {
    latest.current = { filter, pages, view };
  });
  const send = useCallback(
    (read?: PageRead) =>
      dispatch(
        endpoint.initiate(
          { filter: latest.current.filter, read },
          { subscribe: false, forceRefetch: true },
        ),
      ),
    [dispatch, endpoint],
  );
  const refetch = useCallback(() => {
    const { pages, view } = latest.current;
    return send(pages && { ...readOf(pages, pagesInView(pages, view)), isRefresh: true });
  }, [send]);

  const mayRead = useIsFocused() && !query.isFetching && !query.error;
  const { data, ...live } = useLive({ ...query, refetch });
  useEffect(() => {
    const read = mayRead && pages && nextRead(pages, view, wantedCursor);
    if (read) void send(read);
  }, [mayRead, pages, view, wantedCursor, send]);

  const items = useMemo(() => data && itemsOf(data), [data]);
  const nextCursor = pages?.at(-1)?.next_cursor;
  return {
    ...live,
    // The last filter's rows may stand in while the next loads, but its emptiness says nothing.
    data: pages || items?.length ? items : undefined,
    total: data?.[0]?.total,
    loadMore: nextCursor ? () => setWantedCursor(nextCursor) : undefined,
    filterKey: JSON.stringify(filter),
    setView,
  };
}
