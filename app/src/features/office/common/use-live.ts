import { MINUTE, SECOND, type ListTotal } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { failureOf, type Failure } from '../../../services/failure';
import type { ListView } from './list-pages';

const RETRY_DELAY = 5 * SECOND;
/** Photo links and "last in touch" grow old without any change that the server announces. */
const FRESH_FOR = MINUTE;

export interface Live<Data> {
  /** The latest that has loaded. Beside a failure it is out of date. */
  data?: Data;
  failure?: Failure;
  refresh: () => PromiseLike<unknown>;
}

export interface LiveList<Item> extends Live<Item[]> {
  /** Left out at the end of the list. */
  loadMore?: () => void;
  total?: ListTotal;
  /** Changes when the rows are those of another filter. */
  filterKey?: string;
  /** Says which rows are on screen, so that only those are kept fresh. */
  setView?: (view: ListView) => void;
}

export interface Query<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

/** Keeps a query up to date while its screen is in front, and catches up when it comes back. */
export function useLive<Data>(query: Query<Data>): Live<Data> {
  const { data, currentData, error, isFetching, isUninitialized, refetch } = query;
  const revision = useSelector((state: { revision: number }) => state.revision);
  const readAt = useRef(revision);
  // A change during a read may have missed it, so it waits for that read to end.
  const mayRead = useIsFocused() && !isFetching && !isUninitialized;

  useEffect(() => {
    if (!mayRead) return;
    const read = (): void => {
      readAt.current = revision;
      void refetch();
    };
    if (readAt.current !== revision) read();
    const timer = setInterval(read, error ? RETRY_DELAY : FRESH_FOR);
    return () => clearInterval(timer);
  }, [mayRead, revision, error, refetch]);

  if (!error) return { data: currentData ?? data, refresh: refetch };
  const failure = failureOf(error);
  const gone = failure.code === 'not_found' || failure.code === 'forbidden';
  return { data: gone ? undefined : currentData, failure, refresh: refetch };
}
