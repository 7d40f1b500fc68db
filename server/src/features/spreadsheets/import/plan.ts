import type { FieldErrors, ImportField } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Scope, Write } from '../../../services/scope';
import type { Note, TableRow } from '../reading/rows';

export type Outcome = 'created' | 'updated' | 'unchanged';

/** What some rows would do to the records as they are now. */
export interface Plan {
  /** By the record's id. */
  outcomes: Map<string, Outcome>;
  siteOutcomes: Map<string, Outcome>;
  errors: Note[];
  changes: Note[];
  differences: Note[];
}

export interface ReadyPlan extends Plan {
  /** Only within the write that made the plan. */
  store: (write: Write) => Promise<void>;
}

export type Planner = (scope: Scope, rows: TableRow[]) => Promise<ReadyPlan>;

export function emptyPlan(): Plan {
  return { outcomes: new Map(), siteOutcomes: new Map(), errors: [], changes: [], differences: [] };
}

/** A record that several rows name counts once, for the most that any of them did to it. */
export function count(outcomes: Map<string, Outcome>, id: string, outcome: Outcome): void {
  if ((outcomes.get(id) ?? 'unchanged') === 'unchanged') outcomes.set(id, outcome);
}

export function notesOf(row: number, messages: FieldErrors): Note[] {
  return Object.entries(messages).map(([field, message]) => ({
    row,
    field: field as ImportField,
    message,
  }));
}

/** Ids that begin alike lie together in an index, so that a batch writes a few pages, not hundreds. */
export function neighbouringIds(): () => string {
  const start = randomUUID().slice(0, 8);
  return () => start + randomUUID().slice(8);
}
