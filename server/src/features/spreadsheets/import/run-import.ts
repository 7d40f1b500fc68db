import {
  importFieldLabels,
  type ImportCounts,
  type ImportKind,
  type ImportQuery,
  type ImportResult,
  type RowNote,
} from '@dispatch/domain';
import { setTimeout as sleep } from 'node:timers/promises';
import { inWrite, type Scope } from '../../../services/scope';
import { inBatches } from '../batches';
import type { Note, TableRow } from '../reading/rows';
import { readTable, type Table } from '../reading/table';
import { planContainers } from './containers';
import { planCustomers } from './customers';
import { count, emptyPlan, type Outcome, type Plan, type Planner } from './plan';
import { noteProgress } from './progress';

const PLANNERS: Record<ImportKind, Planner> = {
  customers: planCustomers,
  containers: planContainers,
};

/** Long enough for a driver's request, in this process or another, to take the write lock. */
const PAUSE_BETWEEN_BATCHES = 20;

export interface ImportFile {
  name: string;
  bytes: Buffer;
}

/** Checks the whole file before it stores any of it. */
export async function runImport(
  scope: Scope,
  kind: ImportKind,
  file: ImportFile,
  query: ImportQuery,
): Promise<ImportResult> {
  const table = await readTable(scope, kind, file.bytes, query);
  const { store, ...check } = await PLANNERS[kind](scope, table.rows);
  const errors = table.errors.concat(check.errors);
  if (query.dry_run) return describe(kind, table, { ...check, errors }, false);
  if (errors.length > 0 && !query.skip_errors) {
    return describe(kind, table, { ...emptyPlan(), errors }, false);
  }
  const badRows = new Set(errors.map(({ row }) => row));
  const goodRows = table.rows.filter(({ row }) => !badRows.has(row));
  const done = await storeRows(scope, kind, file.name, goodRows);
  const plan = { ...done, errors: errors.concat(done.errors) };
  return describe(kind, table, plan, goodRows.length > 0);
}

/** Each batch is planned anew under the write lock, so two imports at once double nothing. */
async function storeRows(
  scope: Scope,
  kind: ImportKind,
  file_name: string,
  rows: TableRow[],
): Promise<Plan> {
  const total = emptyPlan();
  let stored_rows = 0;
  for await (const batch of inBatches(rows)) {
    if (stored_rows > 0) await sleep(PAUSE_BETWEEN_BATCHES);
    stored_rows += batch.length;
    await inWrite(scope, async (write) => {
      const plan = await PLANNERS[kind](write, batch);
      await plan.store(write);
      await noteProgress(write, { kind, file_name, stored_rows, total_rows: rows.length });
      addUp(total, plan);
    });
  }
  return total;
}

function addUp(total: Plan, batch: Plan): void {
  for (const records of ['outcomes', 'siteOutcomes'] as const) {
    for (const [id, outcome] of batch[records]) count(total[records], id, outcome);
  }
  for (const notes of ['errors', 'changes', 'differences'] as const) {
    total[notes].push(...batch[notes]);
  }
}

function describe(kind: ImportKind, table: Table, plan: Plan, stored: boolean): ImportResult {
  const { heading_row, columns, sheets, sheet } = table;
  const byRow = (notes: Note[]): RowNote[] =>
    notes
      .map(({ row, field, message }) => {
        const heading = columns.find((column) => column.field === field)?.heading;
        return { row, column: heading ?? importFieldLabels[field], message };
      })
      .sort((a, b) => a.row - b.row);
  return {
    ...countsOf(plan.outcomes),
    stored,
    sites: kind === 'customers' ? countsOf(plan.siteOutcomes) : undefined,
    errors: byRow(plan.errors),
    changes: byRow(plan.changes),
    differences: byRow(plan.differences),
    heading_row,
    columns,
    sheets,
    sheet,
  };
}

function countsOf(outcomes: Map<string, Outcome>): ImportCounts {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  for (const outcome of outcomes.values()) counts[outcome]++;
  return counts;
}
