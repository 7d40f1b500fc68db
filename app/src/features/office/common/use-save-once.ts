import { changedFields, isEmpty, messages } from '@dispatch/domain';
import { useRef, useState } from 'react';
import { device } from '../../../services/device';
import { failureOf } from '../../../services/failure';
import type { Saving } from './calls';

const VERSION_AS_CREATED = 1;

interface Stored {
  id: string;
  /** A record that has one is changed only at the version that the user saw. */
  version?: number;
}

type Save<Body, Saved> = (saving: Saving<Body>) => { unwrap(): Promise<Saved> };

/** Someone else changed a record after this user saw it. */
export class Conflict<Saved> extends Error {
  constructor(
    readonly seen: Saved,
    readonly current: Saved,
  ) {
    super(messages.staleOrder);
  }
}

/**
 * Saves one record however often a form is submitted, and changes only what was changed in that
 * form. A try whose reply was lost may have arrived. So a new record's id is made here, and the
 * user's own change is never taken for a `Conflict`.
 */
export function useSaveFrom<Body extends object, Saved extends Stored>(
  save: Save<Body, Saved>,
): (seen: Saved | undefined, body: Body) => Promise<Saved> {
  const [newId] = useState(() => device.newId());
  /** Those that were not refused. */
  const tries = useRef<Body[]>([]);

  async function send(seen: Saved | undefined, body: Body, earlier: Body[]): Promise<Saved> {
    const changes = changesSince(seen ? [seen, ...earlier] : earlier, body);
    const record = seen ?? (await save({ body: { ...body, id: newId } }).unwrap());
    // With a version, even saving no change tells the user that the record has moved on.
    if (isEmpty(changes) && !seen?.version) return record;

    const version = seen ? seen.version : record.version && VERSION_AS_CREATED;
    try {
      return await save({ id: record.id, body: { ...changes, version } }).unwrap();
    } catch (error) {
      const { code, order } = failureOf(error);
      const current = order as Saved | null | undefined;
      if (code !== 'stale' || !current || !version) throw error;

      const before = seen ?? { ...record, ...earlier[0] };
      const arrived = earlier.find((each) => shows(current, each) && !shows(before, each));
      // A browser resends a dropped request by itself, so even a first try can meet its own change.
      if (arrived ? shows(current, body) : isEmpty(changedFields(current, body))) return current;
      if (arrived && current.version === version + 1) return send(current, body, []);
      throw new Conflict({ ...before, ...arrived }, current);
    }
  }

  return async (seen, body) => {
    const earlier = tries.current;
    tries.current = [...earlier, body];
    try {
      return await send(seen, body, earlier);
    } catch (error) {
      const { code = 'server_error' } = failureOf(error);
      if (error instanceof Conflict) tries.current = [];
      else if (code !== 'server_error') tries.current = earlier;
      throw error;
    }
  };
}

/** The same, for a form that stays with the record as it was opened. */
export function useSaveOnce<Body extends object, Saved extends Stored>(
  existing: Saved | undefined,
  save: Save<Body, Saved>,
): (body: Body) => Promise<Saved> {
  const [opened] = useState(existing);
  const saveFrom = useSaveFrom(save);
  return (body) => saveFrom(opened, body);
}

/** The server may hold any of these, so whatever differs from one of them is sent. */
function changesSince<Body extends object>(known: object[], body: Body): Body {
  return known.reduce<Body>((all, each) => ({ ...all, ...changedFields(each, body) }), {} as Body);
}

/** Whether a record is as a body wants it, in every field that the record has. */
function shows(record: object, body: object): boolean {
  return Object.keys(changedFields(record, body)).every((field) => !(field in record));
}
