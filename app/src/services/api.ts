import type { Call } from '@dispatch/sync';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { currentConnection } from './account';
import { failureOf, type Failure } from './failure';

const AN_HOUR_IN_SECONDS = 3600;

/** Rejects like any call without an answer if the user has just signed out. */
async function send<Reply>(call: Call<Reply>): Promise<Reply> {
  return currentConnection().call(call);
}

/** How the query cache wants to hear of a call's end. */
export function outcomeOf<Data>(call: Promise<Data>): Promise<{ data: Data } | { error: Failure }> {
  return call.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: failureOf(error) }),
  );
}

const callServer: BaseQueryFn<Call, unknown, Failure> = (call, { signal }) =>
  outcomeOf(send({ ...call, signal }));

/** Features add their endpoints to this. A cached reply shows at once, and while the server is away. */
export const api = createApi({
  baseQuery: callServer,
  keepUnusedDataFor: 12 * AN_HOUR_IN_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
