import { useRef } from 'react';
import { failureOf } from '../../services/failure';
import type { Saving } from '../office/calls';

/**
 * Saves one record however often a form is submitted. After a save that got no answer, it looks for
 * what was sent before creating it again, since only the reply may have been lost.
 */
export function useSaveOnce<Body, Saved extends { id: string }>(
  existingId: string | undefined,
  save: (saving: Saving<NoInfer<Body>>) => { unwrap(): Promise<Saved> },
  find: (sent: Body) => Promise<Saved | undefined>,
): (body: Body) => Promise<Saved> {
  const id = useRef(existingId);
  const unanswered = useRef<Body>(undefined);

  return async (body) => {
    if (unanswered.current) id.current ??= (await find(unanswered.current))?.id;
    try {
      const saved = await save({ id: id.current, body }).unwrap();
      id.current = saved.id;
      return saved;
    } catch (error) {
      if (!failureOf(error).code) unanswered.current = body;
      throw error;
    }
  };
}
