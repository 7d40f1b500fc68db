import { useRef, useState } from 'react';
import { device } from '../../services/device';
import type { Saving } from './calls';

/**
 * Saves one record however often a form is submitted. A new record's id is made here, so after a
 * lost reply the server finds the record, and whatever was typed since follows as a change.
 */
export function useSaveOnce<Body extends object, Saved>(
  existingId: string | undefined,
  save: (saving: Saving<Body>) => { unwrap(): Promise<Saved> },
): (body: Body) => Promise<Saved> {
  const [id] = useState(() => existingId ?? device.newId());
  const mayExist = useRef(false);

  return async (body) => {
    const change = (): Promise<Saved> => save({ id, body }).unwrap();
    if (existingId) return change();
    const isRepeat = mayExist.current;
    mayExist.current = true;
    const created = await save({ body: { ...body, id } }).unwrap();
    return isRepeat ? change() : created;
  };
}
