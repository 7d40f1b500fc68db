import type { Call } from '@dispatch/sync';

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
