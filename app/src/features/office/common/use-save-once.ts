import { changedFields, isEmpty } from '@dispatch/domain';
import { useRef, useState } from 'react';
import { device } from '../../../services/device';
import type { Saving } from './calls';

/**
 * Saves one record however often a form is submitted, and changes only what was changed in that
 * form. A new record's id is made here, so that after a lost reply the server finds the record.
 */
export function useSaveOnce<Body extends object, Saved extends { id: string }>(
  existing: Saved | undefined,
  save: (saving: Saving<Body>) => { unwrap(): Promise<Saved> },
): (body: Body) => Promise<Saved> {
  const [opened] = useState(existing);
  const [id] = useState(() => existing?.id ?? device.newId());
  const earlierTries = useRef<Body[]>([]);

  return async (body) => {
    // Any earlier try may have arrived, so whatever differs from one of them is sent again.
    const known: object[] = [...(opened ? [opened] : []), ...earlierTries.current];
    const changes = known.reduce<Body>(
      (all, each) => ({ ...all, ...changedFields(each, body) }),
      {} as Body,
    );
    earlierTries.current.push(body);
    const record = opened ?? (await save({ body: { ...body, id } }).unwrap());
    return isEmpty(changes) ? record : save({ id, body: changes }).unwrap();
  };
}
