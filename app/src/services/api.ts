import type { Call } from '@dispatch/sync';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { currentConnection } from './account';
import { failureOf, type Failure } from './failure';

const AN_HOUR_IN_SECONDS = 3600;

const callServer: BaseQueryFn<Call, unknown, Failure> = async (call, { signal }) => {
  try {
    return { data: await currentConnection().call({ ...call, signal }) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** Features add their endpoints to this. A cached reply shows at once, and while the server is away. */
export const api = createApi({
  baseQuery: callServer,
  keepUnusedDataFor: 12 * AN_HOUR_IN_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
